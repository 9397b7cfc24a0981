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
      const { page, app, t, capture } = context;
      await openAdminArea(context);
      await page.getByTestId(`party-${RESERVATION_IDS.tonightPending}`).waitFor();
      await capture("night-to-confirm");
      for (const tab of ["expected", "seated", "done"]) {
        await pressTab(page, t(`night.tabs.${tab}`));
        await capture(`night-${tab}`);
      }
      await page.getByRole("searchbox").fill("zzz");
      await capture("night-no-match");
      await page.getByRole("searchbox").fill("");
      await pressTab(page, t("night.tabs.expected"));
      await app.goOffline();
      await page.getByText(t("night.offline")).waitFor();
      await capture("night-offline");
      await page
        .getByRole("button", { name: t("common.tonight") })
        .last()
        .click();
      await capture("night-calendar");
    },
  },
];
