import {
  closeSheet,
  openAdminSection,
  openMember,
  pressButton,
} from "../../automation/adminNavigation.mjs";

const showSection = ({ page, t }, section) =>
  page.getByRole("tab", { name: t(`members.sections.${section}`) }).click();

const goBack = ({ page, t }) => pressButton(page, t("ui.back"));

const captureSheet = async (context, buttonName, captureName) => {
  await context.page.getByRole("button", { name: buttonName }).first().click();
  await context.captureScreenshot(captureName);
  await closeSheet(context);
};

export default [
  {
    name: "list",
    username: "manager",
    run: async (context) => {
      const { page, app, t, captureScreenshot } = context;
      await page.getByRole("button", { name: t("home.adminArea") }).click();
      await pressButton(page, t("night.bar.members"));
      await page.getByRole("button", { name: "@root" }).waitFor();
      await captureScreenshot("members");
      const searchField = page.getByRole("searchbox", { name: t("members.search") });
      await searchField.fill("zzz");
      await page.getByText(t("members.noMatchTitle")).waitFor();
      await captureScreenshot("members-no-match");

      await pressButton(page, t("members.newMember"));
      await page.getByLabel(t("members.fullName")).fill("Rəşad Hüseynov");
      await page.getByLabel(t("members.phone"), { exact: true }).fill("050 123 45 67");
      await pressButton(page, t("members.create"));
      await page.getByText(t("members.loginTaken")).waitFor();
      await captureScreenshot("members-form");
      await page.getByLabel(t("members.phone"), { exact: true }).fill("050 765 43 21");
      await pressButton(page, t("members.create"));
      await page.getByTestId("temporary-password").waitFor();
      await captureScreenshot("members-created");
      await pressButton(page, t("members.openMember"));
      await page.getByText(t("members.noCards")).waitFor();
      await captureScreenshot("members-no-card");
      await goBack(context);
      await app.goOffline();
      await searchField.fill("a");
      await page.getByText(t("common.offlineTitle")).waitFor();
      await captureScreenshot("members-offline");
    },
  },
  {
    name: "detail",
    username: "manager",
    run: async (context) => {
      const { page, t, captureScreenshot } = context;
      await openAdminSection(context, "members");
      await openMember(context, "Leyla Məmmədova");
      await page.getByText(t("members.correctionHint")).waitFor();
      await captureScreenshot("members-detail");
      await pressButton(page, t("members.topUp"));
      await pressButton(page, /^100\s₼/);
      await captureScreenshot("members-top-up");
      await closeSheet(context);
      await captureSheet(context, t("members.charge"), "members-charge");
      await captureSheet(context, t("members.block"), "members-block");
      await captureSheet(context, t("members.newCard"), "members-issue-card");
      await captureSheet(context, t("cards.transactionTypes.topup"), "members-reversal");
      await captureSheet(context, t("cards.table", { label: "T10" }), "members-refund");
      await showSection(context, "reservations");
      await captureScreenshot("members-reservations");
      await showSection(context, "account");
      await captureScreenshot("members-account");
      await captureSheet(context, t("members.changeRole"), "members-role");
      await pressButton(page, t("members.resetPassword"));
      await pressButton(page, t("members.confirmReset"));
      await page.getByTestId("temporary-password").waitFor();
      await captureScreenshot("members-password-reset");
    },
  },
  {
    name: "unconfirmed",
    username: "manager",
    run: async (context) => {
      const { page, app, t, captureScreenshot } = context;
      await openAdminSection(context, "members");
      await openMember(context, "Leyla Məmmədova");
      await pressButton(page, t("members.topUp"));
      await pressButton(page, /^100\s₼/);
      await app.dropNextResponse("topUpCard");
      await pressButton(page, new RegExp(`^${t("members.amountSheets.topup.confirm")}`));
      await page.getByRole("button", { name: t("members.unconfirmed.later") }).waitFor();
      await captureScreenshot("members-unconfirmed-sheet");
      await closeSheet(context);
      await captureScreenshot("members-unconfirmed");
      await pressButton(page, t("members.unconfirmed.check"));
      await page.getByText(t("members.unconfirmed.committed")).waitFor();
      await captureScreenshot("members-unconfirmed-checked");
    },
  },
  {
    name: "restricted",
    username: "door",
    run: async (context) => {
      await openAdminSection(context, "members");
      await openMember(context, "Kamran");
      await context.captureScreenshot("members-blocked-card");
      await captureSheet(context, context.t("members.replace"), "members-replace-card");
      await showSection(context, "account");
      await context.captureScreenshot("members-account-locked");
    },
  },
];
