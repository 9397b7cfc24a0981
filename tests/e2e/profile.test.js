import {
  getButton,
  getTab,
  openApp,
  readDocument,
  signIn,
  TEST_PASSWORD,
  waitUntil,
} from "./support";
import { setPermission } from "./support/notifications";

const openProfile = async (username) => {
  const app = await openApp();
  await signIn(app.page, username);
  await getTab(app.page, "Profile").click();
  return app;
};

test("the chosen language outlasts a relaunch", async () => {
  const { page, relaunch } = await openProfile("leyla");
  await getTab(page, "Русский").click();
  await getTab(page, "Профиль").waitFor();
  await relaunch();
  await expect(getTab(page, "Главная")).toBeVisible();
});

test("the notification toggle is stored on the account", async () => {
  const app = await openApp();
  await setPermission(app, "granted");
  await signIn(app.page, "leyla");
  await getTab(app.page, "Profile").click();
  const toggle = app.page.getByRole("switch", { name: "Notifications" });

  await toggle.click();

  await waitUntil(async () => (await readDocument("users/leyla")).notificationsEnabled === false);
  await expect(toggle).not.toBeChecked();
});

test("a chosen photo replaces the initials", async () => {
  const { page } = await openProfile("anna");
  await getButton(page, "Change photo").click();
  const fileChooser = page.waitForEvent("filechooser");
  await getButton(page, "Choose a photo").click();
  await (await fileChooser).setFiles("dev/seed/photos/nigar.jpg");
  await expect(page.getByRole("img", { name: "Анна Каримова" }).first()).toBeVisible();
});

test("deleting the account signs out and removes the member", async () => {
  const { page } = await openProfile("leyla");
  await getButton(page, "Delete account").click();
  await page.getByRole("textbox", { name: "Password" }).fill(TEST_PASSWORD);
  await getButton(page, "Delete my account").click();
  await getButton(page, "Delete for good").click();
  await expect(getButton(page, "Sign in")).toBeVisible();
  expect(await readDocument("users/leyla")).toBeNull();
});
