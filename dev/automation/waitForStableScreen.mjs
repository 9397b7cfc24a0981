/* eslint-env browser */

/** Longer than the app's debounce and animation delays. */
const QUIET_PERIOD_MS = 250;
/** A countdown or a looping animation never stops changing the page. */
const MAX_CHANGE_DURATION_MS = 2000;

/** Runs in the page. Resolves once the DOM and its finite CSS animations have stopped changing. */
const waitForQuietPeriod = async ({ quietPeriodMs, timeoutMs }) => {
  const startTime = performance.now();
  let changeTime = startTime;
  const observer = new MutationObserver(() => {
    changeTime = performance.now();
  });
  observer.observe(document.body, { subtree: true, childList: true, attributes: true });

  const isRunning = ({ playState, effect }) =>
    playState === "running" && effect.getTiming().iterations !== Infinity;
  const isChanging = () =>
    performance.now() - changeTime < quietPeriodMs || document.getAnimations().some(isRunning);
  while (isChanging() && performance.now() - startTime < timeoutMs) {
    await new Promise(requestAnimationFrame);
  }
  observer.disconnect();
};

const waitForChangesToEnd = (page) =>
  page.evaluate(waitForQuietPeriod, {
    quietPeriodMs: QUIET_PERIOD_MS,
    timeoutMs: MAX_CHANGE_DURATION_MS,
  });

/** Waits until the screen has stopped changing and, unless `isLoading`, shows no skeleton. */
export const waitForStableScreen = async ({ page, t }, { isLoading = false } = {}) => {
  await waitForChangesToEnd(page);
  const skeleton = page.getByRole("progressbar", { name: t("ui.loading"), exact: true }).first();
  if (!isLoading && (await skeleton.isVisible())) {
    await skeleton.waitFor({ state: "hidden" });
    await waitForChangesToEnd(page);
  }
};
