import { addReservation } from "../../dev/seed/seedHelpers";
import { getNightTime } from "../../dev/seed/seedTimes";
import { database, getTab, openApp, signIn, waitUntil } from "./support";
import { getTable, NIGHT_OFFSET, openMapNight } from "./support/wizard";

const POLL_INTERVAL_MS = 30000;

const openMap = async (options) => {
  const app = await openApp(options);
  await signIn(app.page, "anna");
  await openMapNight(app.page);
  return app;
};

/** Returns a growing list of the app's queries for one night's availability. */
const recordPollRequests = (page) => {
  const requests = [];
  page.on("request", (request) => {
    if (/tableAvailability.*%22EQUAL%22/.test(request.postData() ?? "")) {
      requests.push(request);
    }
  });
  return requests;
};

/** Returns a function that tells whether a spinner or a skeleton has appeared since this call. */
const watchForProgressIndicator = async (page) => {
  const result = await page.evaluateHandle(() => {
    const state = { hasAppeared: false };
    new window.MutationObserver(() => {
      state.hasAppeared ||= window.document.querySelector("[role=progressbar]") !== null;
    }).observe(window.document.body, { childList: true, subtree: true });
    return state;
  });
  return () => result.evaluate((state) => state.hasAppeared);
};

/** Moves two fingers from 40 to 240 points apart, around the centre of `locator`. */
const pinchOpen = async (page, locator) => {
  const { x, y, width, height } = await locator.boundingBox();
  const session = await page.context().newCDPSession(page);
  const sendTouches = (type, distance) =>
    session.send("Input.dispatchTouchEvent", {
      type,
      touchPoints: [-0.5, 0.5].map((side, id) => ({
        id,
        x: x + width / 2 + side * distance,
        y: y + height / 2,
      })),
    });
  await sendTouches("touchStart", 40);
  for (let distance = 50; distance <= 240; distance += 10) {
    await sendTouches("touchMove", distance);
  }
  await session.send("Input.dispatchTouchEvent", { type: "touchEnd", touchPoints: [] });
};

test("a table reserved on the server turns reserved within 30 seconds, with no spinner", async () => {
  const { page } = await openMap({ clockTime: Date.now() });
  const hasProgressAppeared = await watchForProgressIndicator(page);
  const startAt = getNightTime(Date.now(), NIGHT_OFFSET, "23:00");
  await addReservation({ database }, { userId: "ilqar", tableId: "T12", startAt });

  await page.clock.fastForward(POLL_INTERVAL_MS);

  await expect(getTable(page, "T12, reserved")).toBeVisible();
  expect(await hasProgressAppeared()).toBe(false);
});

test("the map does not poll while another tab is focused", async () => {
  const { page } = await openMap({ clockTime: Date.now() });
  await getTab(page, "Profile").click();
  await expect(getTable(page, "T12")).toBeHidden();
  const pollRequests = recordPollRequests(page);

  await page.clock.runFor(2 * POLL_INTERVAL_MS);
  const unfocusedRequestCount = pollRequests.length;
  await getTab(page, "Map").click();

  // The poll on return shows that requests are being recorded.
  await waitUntil(() => pollRequests.length > unfocusedRequestCount);
  expect(unfocusedRequestCount).toBe(0);
});

test("pinching enlarges the plan", async () => {
  const { page } = await openMap({ hasTouch: true });
  const table = getTable(page, "T11");
  const { width: fittedWidth } = await table.boundingBox();

  await pinchOpen(page, page.getByRole("img", { name: "Dance floor" }));

  await expect(page.getByRole("button", { name: "Show the whole hall" })).toBeVisible();
  expect((await table.boundingBox()).width).toBeGreaterThan(1.5 * fittedWidth);
});

test("dragging pans a zoomed plan", async () => {
  const { page } = await openMap({ hasTouch: true });
  await pinchOpen(page, page.getByRole("img", { name: "Dance floor" }));
  await expect(page.getByRole("button", { name: "Show the whole hall" })).toBeVisible();
  const table = getTable(page, "T11");
  const { x: initialX } = await table.boundingBox();

  await page.mouse.move(240, 350);
  await page.mouse.down();
  await page.mouse.move(140, 350, { steps: 10 });
  await page.mouse.up();

  await waitUntil(async () => (await table.boundingBox()).x < initialX - 50);
});

test("the reset button fits a zoomed plan to the screen again", async () => {
  const { page } = await openMap({ hasTouch: true });
  const table = getTable(page, "T11");
  const { width: fittedWidth } = await table.boundingBox();
  await pinchOpen(page, page.getByRole("img", { name: "Dance floor" }));

  await page.getByRole("button", { name: "Show the whole hall" }).click();

  await waitUntil(async () => Math.abs((await table.boundingBox()).width - fittedWidth) < 1);
});
