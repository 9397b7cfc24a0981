import { RESERVATION_IDS } from "../../dev/seed/seedIds";
import { getButton, getTab, getVisibleText, openApp, readDocument, signIn } from "./support";
import { getNotificationBanner, setPermission } from "./support/notifications";

/** A browser cannot open a khazri:// link, so the link arrives as a notification press. */
const openLink = async (app, url) => {
  await setPermission(app, "granted");
  await app.evaluateFakes((fakes, notification) => fakes.notifier.show(notification), {
    id: "link",
    title: "Link",
    body: url,
    url,
  });
  await getNotificationBanner(app.page).click();
};

const openLogin = async () => {
  const app = await openApp();
  await getButton(app.page, "Sign in").waitFor();
  return app;
};

const getAnnouncementHeading = (page) => page.getByRole("heading", { name: "Caspian Sessions" });

const getSelectedTab = (page) => page.getByRole("tab", { selected: true });

test("a reservation link survives sign-in and has Home beneath it", async () => {
  const { id, entryCode } = await readDocument(`reservations/${RESERVATION_IDS.leylaUpcoming}`);
  const app = await openLogin();
  await openLink(app, `khazri://reservations/${id}`);

  await signIn(app.page, "leyla");

  await expect(getVisibleText(app.page, entryCode)).toBeVisible();
  await getButton(app.page, "Back").click();
  await expect(getSelectedTab(app.page)).toContainText("Home");
});

test("a link survives the forced password change", async () => {
  const app = await openLogin();
  const { page } = app;
  await openLink(app, "khazri://announcements/caspian-sessions");
  await signIn(page, "newcomer");

  await page.getByRole("textbox", { name: "New password", exact: true }).fill("north-wind-2027");
  await page.getByRole("textbox", { name: "Repeat the new password" }).fill("north-wind-2027");
  await getButton(page, "Save password").click();

  await expect(getAnnouncementHeading(page)).toBeVisible();
});

test("the queue link opens the Queue tab from a stacked screen", async () => {
  const app = await openLogin();
  await signIn(app.page, "leyla");
  await app.page.getByRole("button", { name: /^Announcements/ }).click();

  await openLink(app, "khazri://queue");

  await expect(getSelectedTab(app.page)).toContainText("Queue");
});

test("a relaunch opens Home, not the last link", async () => {
  const app = await openLogin();
  await openLink(app, "khazri://announcements/caspian-sessions");
  await signIn(app.page, "leyla");
  await getAnnouncementHeading(app.page).waitFor();

  await app.page.reload();

  await expect(getTab(app.page, "Home")).toBeVisible();
});
