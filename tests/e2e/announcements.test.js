import { randomUUID } from "node:crypto";
import {
  callFunctionAs,
  getButton,
  getTab,
  openApp,
  readDocument,
  signIn,
  waitUntil,
} from "./support";
import { getNotificationBanner, listDisplayedTitles, setPermission } from "./support/notifications";

const sendAnnouncement = (title) =>
  callFunctionAs("manager", "sendAnnouncement", {
    clientRequestId: randomUUID(),
    title,
    body: "Records only, all night.",
  });

const getBell = (page) => page.getByRole("button", { name: /^Announcements/ });

const waitForAnnouncement = (page, title) => page.getByRole("button", { name: title }).waitFor();

const openHome = async (permission = "granted") => {
  const app = await openApp();
  await setPermission(app, permission);
  await signIn(app.page, "leyla");
  await waitForAnnouncement(app.page, "Caspian Sessions");
  return app;
};

test("a new announcement notifies once, and the old ones not at all", async () => {
  const app = await openHome();

  await sendAnnouncement("Vinyl night");

  await expect(getNotificationBanner(app.page)).toContainText("Vinyl night");
  expect(await listDisplayedTitles(app)).toEqual(["Vinyl night"]);
});

test("a press on the notification opens the announcement", async () => {
  const { page } = await openHome();
  await sendAnnouncement("Vinyl night");

  await getNotificationBanner(page).click();

  await expect(page.getByRole("heading", { name: "Vinyl night" })).toBeVisible();
});

test("a relaunch does not replay a notification", async () => {
  const app = await openHome();
  await sendAnnouncement("Vinyl night");
  await getNotificationBanner(app.page).click();

  await app.relaunch();
  await getTab(app.page, "Map").click();
  await app.page.getByRole("button", { name: /T12/ }).waitFor();
  await sendAnnouncement("Jazz night");

  await expect(getNotificationBanner(app.page)).toContainText("Jazz night");
  expect(await listDisplayedTitles(app)).toEqual(["Jazz night"]);
});

test("opening the list clears the unread mark for the account", async () => {
  const { page } = await openHome("undetermined");
  await sendAnnouncement("Vinyl night");
  await waitForAnnouncement(page, "Vinyl night");

  await getBell(page).click();
  await getButton(page, "Back").click();

  await expect(getButton(page, "Announcements")).toBeVisible();
  await waitUntil(async () => (await readDocument("users/leyla")).announcementsReadAt);
});

test("with the permission denied, the list loads and a hint opens the settings", async () => {
  const { page } = await openHome("denied");

  await getBell(page).click();

  await expect(page.getByRole("button", { name: "Jazz mugham in the Lounge" })).toBeVisible();
  await getButton(page, "Open settings").click();
  await expect(getButton(page, "Open settings")).toBeHidden();
});
