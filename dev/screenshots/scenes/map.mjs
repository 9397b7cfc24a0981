import { pressButton } from "../../automation/adminNavigation.mjs";
import { reserveTables } from "../../automation/reserveTables.mjs";
import { getNightDate } from "../../seed/seedTimes.js";

const getTable = (page, label) => page.getByRole("button", { name: new RegExp(`^${label},`) });

const showHall = (page, hallIndex) =>
  page.getByRole("tablist", { name: /.+/ }).first().getByRole("tab").nth(hallIndex).click();

const openMap = async ({ page, t }) => {
  await page.getByRole("tab", { name: t("common.tabs.map") }).click();
  await page.getByRole("button", { name: t("floor.pickNight") }).waitFor();
};

export default [
  {
    name: "guest",
    username: "leyla",
    run: async (context) => {
      const { page, app, t, captureScreenshot } = context;
      await openMap(context);
      await getTable(page, "T12").waitFor();
      await captureScreenshot("map-main");
      await showHall(page, 1);
      await captureScreenshot("map-terrace");
      await showHall(page, 2);
      await captureScreenshot("map-lounge");
      await showHall(page, 0);
      await pressButton(page, t("floor.showList"));
      await captureScreenshot("map-list");

      await page.getByRole("link", { name: /22:00/ }).click();
      await page.getByTestId("web-view").waitFor();
      await captureScreenshot("venue");
      await app.goOffline();
      await page.getByText(t("floor.streetMapOffline")).waitFor();
      await captureScreenshot("venue-offline");
      await pressButton(page, t("ui.back"));
      await captureScreenshot("map-offline");
    },
  },
  {
    name: "unavailable-nights",
    username: "anna",
    prepare: async (backend) => {
      const now = Date.now();
      await backend.openClubAllDay();
      await backend.updateSettings({ closedDates: [getNightDate(now, 1)] });
      await reserveTables(backend, getNightDate(now, 0));
    },
    run: async (context) => {
      const { page, t, captureScreenshot } = context;
      await openMap(context);
      await getTable(page, "T12").waitFor();
      await captureScreenshot("map-full");
      await page.getByRole("button", { name: t("floor.nightStates.closed") }).click();
      await captureScreenshot("map-closed");
      await pressButton(page, t("floor.pickNight"));
      await captureScreenshot("map-calendar");
    },
  },
  {
    name: "admin",
    username: "manager",
    prepare: ({ updateSettings }) => updateSettings({ mobileReservationEnabled: false }),
    run: async (context) => {
      await openMap(context);
      await getTable(context.page, "T12").waitFor();
      await context.captureScreenshot("map-admin-booking-off");
    },
  },
];
