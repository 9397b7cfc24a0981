import { signIn } from "../../automation/signIn.mjs";

const getButton = (page, name) => page.getByRole("button", { name, exact: true });

const openProfile = (page, t) => page.getByRole("tab", { name: t("common.tabs.profile") }).click();

export default [
  {
    name: "login",
    run: async ({ page, app, t, capture, callFunctionAs }) => {
      const signInButton = getButton(page, t("auth.signIn"));
      await getButton(page, t("common.callClub")).waitFor();
      await capture("login");

      await signInButton.click();
      await capture("login-field-errors");

      await page.getByRole("textbox", { name: t("auth.loginIdentifier") }).fill("050 123 45 67");
      await page.getByRole("textbox", { name: t("auth.password") }).fill("not-the-password");
      await signInButton.click();
      await page.getByRole("alert").waitFor();
      await capture("login-refused");

      await app.goOffline();
      await signInButton.click();
      await page.getByText(t("common.unreachable")).waitFor();
      await capture("login-offline");

      await app.goOnline();
      await signIn(page, "leyla");
      await callFunctionAs("manager", "setMemberDisabled", { userId: "leyla", disabled: true });
      await page.getByText(t("auth.sessionExpired")).waitFor();
      await capture("login-session-ended");
    },
  },
  {
    name: "temporaryPassword",
    username: "newcomer",
    run: async ({ page, t, capture }) => {
      await page.getByText(t("auth.choosePasswordTitle")).waitFor();
      await capture("password-choose");
    },
  },
  {
    name: "profile",
    username: "leyla",
    run: async ({ page, app, t, capture }) => {
      await openProfile(page, t);
      await capture("profile");

      await getButton(page, t("profile.changePhoto")).click();
      await capture("profile-photo");
      await getButton(page, t("ui.close")).click();

      await getButton(page, t("profile.logOut")).click();
      await capture("profile-log-out");
      await getButton(page, t("ui.cancel")).click();

      await app.evaluateFakes((fakes) => fakes.notifier.setPermission("denied"));
      await getButton(page, t("profile.changePassword")).click();
      await getButton(page, t("auth.savePassword")).click();
      await capture("password-change-errors");
      await getButton(page, t("ui.back")).click();

      await getButton(page, t("profile.deleteAccount")).click();
      await capture("profile-delete-account");
      await getButton(page, t("ui.back")).click();

      await app.goOffline();
      await capture("profile-offline-permission-denied");
    },
  },
];
