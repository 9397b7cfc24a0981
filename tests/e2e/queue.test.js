import { addQueueEntry } from "../../dev/seed/seedHelpers";
import {
  callFunctionAs,
  database,
  findDocuments,
  getButton,
  getTab,
  getVisibleText,
  openApp,
  openClubAllDay,
  readDeviceStorage,
  signIn,
  waitUntil,
} from "./support";
import { listDisplayedTitles, setPermission } from "./support/notifications";

// The seed has three waiting parties: Tural's, a walk-in and Sevinc's.

const openQueue = async (appOptions) => {
  const app = await openApp(appOptions);
  await signIn(app.page, "leyla");
  await getTab(app.page, "Queue").click();
  return app;
};

const openQueueWhileWaiting = async () => {
  const { id: queueEntryId } = await addQueueEntry({ database }, { userId: "leyla" });
  const app = await openQueue();
  await expect(app.page.getByText("3 parties ahead")).toBeVisible();
  return { app, page: app.page, queueEntryId };
};

const getCallHeading = (page) => page.getByRole("heading", { name: "It’s your turn" });

beforeEach(() => openClubAllDay());

test("a guest joins at the back with their party size", async () => {
  const { page } = await openQueue();

  await getButton(page, "Increase: Guests").click();
  await getButton(page, "Join the queue").click();

  await expect(page.getByText("3 parties ahead")).toBeVisible();
  expect(await findDocuments("queueEntries", { userId: "leyla" })).toMatchObject([
    { state: "waiting", guestCount: 3 },
  ]);
});

test("the join button needs no scrolling on the smallest phone", async () => {
  const { page } = await openQueue({ viewport: { width: 320, height: 568 } });

  const button = await getButton(page, "Join the queue").boundingBox();

  const tab = await getTab(page, "Queue").boundingBox();
  expect(button.y + button.height).toBeLessThanOrEqual(tab.y);
});

test("the position advances when a party ahead leaves", async () => {
  const { page } = await openQueueWhileWaiting();

  await callFunctionAs("tural", "leaveQueue");

  await expect(page.getByText("2 parties ahead")).toBeVisible();
});

test("a call reaches a guest on another screen, with haptics and a notification", async () => {
  const { app, page, queueEntryId } = await openQueueWhileWaiting();
  await setPermission(app, "granted");
  await getTab(page, "Profile").click();

  await callFunctionAs("door", "callQueueEntry", { queueEntryId });

  await expect(getCallHeading(page)).toBeVisible();
  await page.waitForFunction(
    () => globalThis.khazriFakes.haptics.calls.filter((kind) => kind === "warning").length >= 2,
  );
  expect(await listDisplayedTitles(app)).toEqual(["It’s your turn"]);
});

test("admission ends the call alert and removes its notification", async () => {
  const { app, page, queueEntryId } = await openQueueWhileWaiting();
  await setPermission(app, "granted");
  await callFunctionAs("door", "callQueueEntry", { queueEntryId });
  await getCallHeading(page).waitFor();

  await callFunctionAs("door", "admitQueueEntry", { queueEntryId });

  await expect(page.getByRole("heading", { name: "Welcome in" })).toBeVisible();
  expect(await listDisplayedTitles(app)).toEqual([]);
});

test("a guest leaves after confirming", async () => {
  const { page } = await openQueueWhileWaiting();

  await getButton(page, "Leave the queue").click();
  await getButton(page, "Yes, leave").click();

  await expect(getButton(page, "Join the queue")).toBeVisible();
  expect(await findDocuments("queueEntries", { userId: "leyla" })).toMatchObject([
    { state: "left" },
  ]);
});

test("the position is hidden offline and is current again after reconnecting", async () => {
  const { app, page } = await openQueueWhileWaiting();

  await app.goOffline();
  await expect(page.getByText("parties ahead")).toBeHidden();
  await callFunctionAs("tural", "leaveQueue");
  await app.goOnline();

  await expect(page.getByText("2 parties ahead")).toBeVisible();
});

test("a declined permission prompt does not return after a relaunch", async () => {
  const { app, page } = await openQueueWhileWaiting();
  await getButton(page, "Not now").click();
  await waitUntil(async () => /isPromptDismissed\W+true/.test(await readDeviceStorage(page)));

  await app.relaunch();
  await getTab(page, "Queue").click();

  await expect(getVisibleText(page, "3 parties ahead")).toBeVisible();
  await expect(getButton(page, "Allow")).toBeHidden();
});
