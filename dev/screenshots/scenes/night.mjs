import { openAdminArea, pressTab } from "../../automation/adminNavigation.mjs";
import { addReservation } from "../../seed/seedHelpers.js";
import { RESERVATION_IDS } from "../../seed/seedIds.js";
import { getNightTime } from "../../seed/seedTimes.js";

export default [
  {
    name: "list",
    username: "manager",
    prepare: async (backend) => {
      await backend.openClubAllDay();
      const startAt = getNightTime(Date.now(), 2, "23:00");
      await addReservation(backend, { userId: "anna", status: "pending", startAt });
    },
    run: async (context) => {
      const { page, app, t, captureScreenshot } = context;
      await openAdminArea(context);
      await page.getByTestId(`party-${RESERVATION_IDS.tonightPending}`).waitFor();
      await captureScreenshot("night-to-confirm");
      for (const tab of ["expected", "seated", "done"]) {
        await pressTab(page, t(`night.tabs.${tab}`));
        await captureScreenshot(`night-${tab}`);
      }
      await page.getByRole("searchbox").fill("zzz");
      await captureScreenshot("night-no-match");
      await page.getByRole("searchbox").fill("");
      await pressTab(page, t("night.tabs.expected"));
      await app.goOffline();
      await page.getByText(t("night.offline")).waitFor();
      await captureScreenshot("night-offline");
      await page
        .getByRole("button", { name: t("common.tonight") })
        .last()
        .click();
      await captureScreenshot("night-calendar");
    },
  },
];
