import { pressButton } from "../../automation/adminNavigation.mjs";
import { signIn } from "../../automation/signIn.mjs";
import { addCard } from "../../seed/seedHelpers.js";

const openProfile = (page, t) => page.getByRole("tab", { name: t("common.tabs.profile") }).click();

export default [
  {
    name: "login",
    run: async ({ page, app, t, captureScreenshot, callFunctionAs }) => {
      await page.getByText(t("common.callClub")).waitFor();
      await captureScreenshot("login");

      await pressButton(page, t("auth.signIn"));
      await captureScreenshot("login-field-errors");

      await page.getByRole("textbox", { name: t("auth.loginIdentifier") }).fill("050 123 45 67");
      await page.getByRole("textbox", { name: t("auth.password") }).fill("not-the-password");
      await pressButton(page, t("auth.signIn"));
      await page.getByRole("alert").waitFor();
      await captureScreenshot("login-refused");

      await app.goOffline();
      await pressButton(page, t("auth.signIn"));
      await page.getByText(t("common.unreachable")).waitFor();
      await captureScreenshot("login-offline");

      await app.goOnline();
      await signIn(page, "leyla");
      await callFunctionAs("manager", "setMemberDisabled", { userId: "leyla", disabled: true });
      await page.getByText(t("auth.sessionExpired")).waitFor();
      await captureScreenshot("login-session-ended");
    },
  },
  {
    name: "newMember",
    run: async ({ page, app, t, captureScreenshot, database, callFunctionAs }) => {
      const { userId, temporaryPassword } = await callFunctionAs("manager", "createMember", {
        clientRequestId: "new-member",
        displayName: "Məhəmmədəli Hacıbəyov",
        phone: "+994504000000",
        username: "mahammadali",
      });
      await addCard({ database }, { userId, balance: 12345650 });
      await signIn(page, "mahammadali", { password: temporaryPassword });
      await page.getByText(t("auth.choosePasswordTitle")).waitFor();
      await captureScreenshot("password-choose");

      for (const name of [t("auth.newPassword"), t("auth.repeatedPassword")]) {
        await page.getByRole("textbox", { name, exact: true }).fill("my-own-password");
      }
      await pressButton(page, t("auth.savePassword"));
      await page.getByText(t("home.invitationTitle")).waitFor();
      await captureScreenshot("home-new-member");

      await page.getByText(t("cards.balance")).click();
      await app.goOffline();
      await captureScreenshot("home-new-member-card-back-offline");
    },
  },
  {
    name: "profile",
    username: "leyla",
    run: async ({ page, app, t, captureScreenshot }) => {
      await openProfile(page, t);
      await captureScreenshot("profile");

      await pressButton(page, t("profile.changePhoto"));
      await captureScreenshot("profile-photo");
      await pressButton(page, t("ui.close"));

      await pressButton(page, t("profile.logOut"));
      await captureScreenshot("profile-log-out");
      await pressButton(page, t("ui.cancel"));

      await app.evaluateFakes((fakes) => fakes.notifier.setPermission("denied"));
      await pressButton(page, t("profile.changePassword"));
      await pressButton(page, t("auth.savePassword"));
      await captureScreenshot("password-change-errors");
      await pressButton(page, t("ui.back"));

      await pressButton(page, t("profile.deleteAccount"));
      await captureScreenshot("profile-delete-account");
      await pressButton(page, t("ui.back"));

      await app.goOffline();
      await page.getByText("@leyla").scrollIntoViewIfNeeded();
      await captureScreenshot("profile-offline-permission-denied");
    },
  },
];
