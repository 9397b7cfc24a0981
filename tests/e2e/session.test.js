import {
  callFunctionAs,
  getButton,
  getTab,
  getVisibleText,
  logOut,
  openApp,
  readDeviceStorage,
  signIn,
  TEST_PASSWORD,
  waitUntil,
} from "./support";

const openSignedIn = async (username, options) => {
  const app = await openApp();
  await signIn(app.page, username, options);
  await getTab(app.page, "Home").waitFor();
  return app;
};

test("a remembered session opens Home without Login after a relaunch", async () => {
  const { page, relaunch } = await openSignedIn("leyla", { rememberMe: true });
  await relaunch();
  await expect(getVisibleText(page, "420.50")).toBeVisible();
  await expect(getButton(page, "Sign in")).toBeHidden();
});

test("a session that is not remembered opens Login after a relaunch", async () => {
  const { page, relaunch } = await openSignedIn("leyla", { rememberMe: false });
  await relaunch();
  await expect(getButton(page, "Sign in")).toBeVisible();
});

test("a phone number signs in as people type it", async () => {
  const { page } = await openSignedIn("050-123-45-67");
  await expect(getVisibleText(page, "Leyla")).toBeVisible();
});

test("a wrong password is refused inline", async () => {
  const { page } = await openApp();
  await page.getByRole("textbox", { name: "Phone or username" }).fill("leyla");
  await page.getByRole("textbox", { name: "Password" }).fill("not-the-password");
  await getButton(page, "Sign in").click();
  await expect(page.getByRole("alert")).toHaveText("Wrong phone, username or password.");
});

test("a revoked session returns to Login with a message", async () => {
  const { page } = await openSignedIn("leyla");
  await callFunctionAs("manager", "setMemberDisabled", { userId: "leyla", disabled: true });
  await expect(page.getByText("Your session has ended. Please sign in again.")).toBeVisible();
});

test("a temporary password must be replaced before Home opens", async () => {
  const { page } = await openApp();
  await signIn(page, "newcomer");
  await page.getByRole("textbox", { name: "New password", exact: true }).fill("my-own-password");
  await page.getByRole("textbox", { name: "Repeat the new password" }).fill("my-own-password");
  await getButton(page, "Save password").click();
  await expect(getVisibleText(page, "Fidan")).toBeVisible();
});

test("a changed password keeps this phone signed in and opens the next session", async () => {
  const { page } = await openSignedIn("leyla");
  await getTab(page, "Profile").click();
  await getButton(page, "Change password").click();
  await page.getByRole("textbox", { name: "Current password" }).fill(TEST_PASSWORD);
  await page.getByRole("textbox", { name: "New password", exact: true }).fill("my-own-password");
  await page.getByRole("textbox", { name: "Repeat the new password" }).fill("my-own-password");
  await getButton(page, "Save password").click();
  await logOut(page);
  await signIn(page, "leyla", { password: "my-own-password" });
  await expect(getVisibleText(page, "420.50")).toBeVisible();
});

test("logging out leaves nothing of the user on the device", async () => {
  const { page } = await openSignedIn("leyla");
  await waitUntil(async () => (await readDeviceStorage(page)).includes("9940120077334821"));
  await logOut(page);
  await waitUntil(async () => !(await readDeviceStorage(page)).includes("firebase:authUser"));
  expect(await readDeviceStorage(page)).not.toMatch(/leyla|9940120077334821|qrToken/i);
});

test("the next user sees nothing of the last", async () => {
  const { page } = await openSignedIn("leyla");
  await getVisibleText(page, "420.50").waitFor();
  await logOut(page);
  await signIn(page, "anna");
  await expect(getVisibleText(page, "No card yet")).toBeVisible();
  await expect(page.getByText(/Leyla|420\.50/)).toHaveCount(0);
});
