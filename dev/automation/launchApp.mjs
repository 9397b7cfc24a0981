import { getPreviewUrl } from "../stack/settings.mjs";
import { collectPageErrors } from "./collectPageErrors.mjs";
import * as pageScripts from "./pageScripts.mjs";
import { startNetworkProxy } from "./startNetworkProxy.mjs";
import { DEFAULT_TIMEOUT_MS } from "./waitUntil.mjs";

const LOCALES = { az: "az-AZ", en: "en-GB", ru: "ru-RU" };
const LOAD_TIMEOUT_MS = 60000;

/**
 * Opens the preview in a new browser context, which stands for one phone.
 *
 * @param {object} options
 * @param {string} [options.language] The phone's system language.
 * @param {number} [options.clockTime] Starts the phone's clock at these epoch milliseconds and
 *   enables `page.clock`. The server keeps the real time.
 */
export const launchApp = async (
  browser,
  ports,
  {
    language = "en",
    viewport = { width: 390, height: 844 },
    timezoneId = "Asia/Baku",
    clockTime,
    ...contextOptions
  } = {},
) => {
  const previewUrl = getPreviewUrl(ports);
  const proxy = await startNetworkProxy(ports);
  const context = await browser.newContext({
    locale: LOCALES[language],
    viewport,
    timezoneId,
    proxy: { server: proxy.url, bypass: "<-loopback>" },
    ...contextOptions,
  });
  context.setDefaultTimeout(DEFAULT_TIMEOUT_MS);
  await context.addInitScript(pageScripts.readOnlineStateFromCookie);
  await context.addInitScript(pageScripts.disableWindowOpen);
  if (clockTime !== undefined) {
    await context.clock.install({ time: clockTime });
  }
  const page = await context.newPage();
  const errors = collectPageErrors(page);

  const loadApp = async (urlPath = "/") => {
    await page.goto(previewUrl + urlPath, { timeout: LOAD_TIMEOUT_MS });
    await page.waitForFunction(pageScripts.readFakes).catch((error) => {
      throw new Error(`The app did not start. Page errors: ${errors.join("\n")}`, { cause: error });
    });
  };

  const setOnline = async (isOnline) => {
    proxy.setBackendState(isOnline ? "reachable" : "unreachable");
    await context.addCookies([{ name: "isOnline", value: String(isOnline), url: previewUrl }]);
    await page.evaluate(pageScripts.dispatchConnectivityEvents);
  };

  const close = () => context.close().finally(proxy.close);

  await loadApp().catch(async (error) => {
    await close();
    throw error;
  });
  return {
    page,
    errors,
    calledFunctions: proxy.calledFunctions,
    backendTraffic: proxy.backendTraffic,
    setBackendLatency: proxy.setLatency,
    relaunch: loadApp,
    goOffline: () => setOnline(false),
    goOnline: () => setOnline(true),
    disconnectBackend: () => proxy.setBackendState("unreachable"),
    stallBackend: () => proxy.setBackendState("stalled"),
    restoreBackend: () => proxy.setBackendState("reachable"),
    interceptListeners: proxy.interceptListeners,
    dropNextResponse: proxy.dropNextResponse,
    delayNextResponse: proxy.delayNextResponse,
    moveToBackground: () => page.evaluate(pageScripts.setVisibilityState, "hidden"),
    moveToForeground: () => page.evaluate(pageScripts.setVisibilityState, "visible"),
    /** Runs `callback(fakes, argument)` in the page; it cannot use outer variables. */
    evaluateFakes: async (callback, argument) =>
      (await page.evaluateHandle(pageScripts.readFakes)).evaluate(callback, argument),
    close,
  };
};
