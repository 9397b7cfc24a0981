import {
  closeSheet,
  openAdminSection,
  openClubTool,
  pressButton,
} from "../../automation/adminNavigation.mjs";
import { getNightDate } from "../../seed/seedTimes.js";

const goBack = ({ page, t }) => pressButton(page, t("ui.back"));

export default [
  {
    name: "tools",
    username: "manager",
    prepare: ({ updateSettings }) =>
      updateSettings({ closedDates: [3, 9].map((offset) => getNightDate(Date.now(), offset)) }),
    run: async (context) => {
      const { page, t, captureScreenshot } = context;
      await openAdminSection(context, "club");
      await captureScreenshot("club");
      await page.getByRole("switch", { name: t("club.booking") }).click();
      await captureScreenshot("club-switch-off");
      await closeSheet(context);

      await openClubTool(context, t("club.settings"));
      await captureScreenshot("club-settings");
      await pressButton(page, new RegExp(t("club.opens")));
      await captureScreenshot("club-settings-hours");
      await closeSheet(context);
      await page.getByText(t("club.closedDatesHint")).scrollIntoViewIfNeeded();
      await captureScreenshot("club-settings-closed-dates");
      await goBack(context);

      await openClubTool(context, t("club.tables"));
      await captureScreenshot("club-tables");
      await pressButton(page, /^T12,/);
      await captureScreenshot("club-table");
      await closeSheet(context);
      await goBack(context);

      await openClubTool(context, t("club.menu"));
      await captureScreenshot("club-menu");
      await pressButton(page, /^(Prosecco|Prosekko|Просекко)/);
      await captureScreenshot("club-menu-item");
      await page.getByRole("radio", { name: t("club.icons.shisha") }).scrollIntoViewIfNeeded();
      await captureScreenshot("club-menu-item-icons");
    },
  },
  {
    name: "announcement",
    username: "manager",
    run: async (context) => {
      const { page, t, captureScreenshot } = context;
      await openAdminSection(context, "club");
      await openClubTool(context, t("club.announcement"));
      await captureScreenshot("club-announcement-empty");
      await page.getByLabel(t("club.announcementFields.title")).fill("Sunrise Set");
      await page
        .getByLabel(t("club.announcementFields.body"), { exact: true })
        .fill("Terrace, 03:00");
      await captureScreenshot("club-announcement");
      await pressButton(page, t("club.reviewAndSend"));
      await captureScreenshot("club-announcement-review");
    },
  },
  {
    name: "summary",
    username: "manager",
    prepare: async ({ callFunctionAs }) => {
      await callFunctionAs("manager", "topUpCard", {
        clientRequestId: "top-up",
        memberCardId: "ilqar-blue",
        amount: 20000,
      });
      await callFunctionAs("door", "chargeCard", {
        clientRequestId: "charge",
        memberCardId: "ilqar-blue",
        amount: 6500,
      });
    },
    run: async (context) => {
      const { page, app, t, captureScreenshot } = context;
      await openAdminSection(context, "club");
      await openClubTool(context, t("summary.title"));
      await page.getByText(t("summary.billsByCard")).hover();
      await captureScreenshot("summary");
      await page.mouse.wheel(0, 720);
      await captureScreenshot("summary-activity");
      await pressButton(page, t("summary.previousNight"));
      await page.getByText(t("summary.billsByCard")).waitFor();
      await captureScreenshot("summary-empty");
      await app.goOffline();
      await pressButton(page, t("summary.previousNight"));
      await page.getByText(t("common.offlineTitle")).waitFor();
      await captureScreenshot("summary-offline");
    },
  },
  {
    name: "restricted",
    username: "door",
    prepare: ({ updateSettings }) => updateSettings({ mobileReservationEnabled: false }),
    run: async (context) => {
      await openAdminSection(context, "club");
      await context.captureScreenshot("club-restricted");
    },
  },
];
