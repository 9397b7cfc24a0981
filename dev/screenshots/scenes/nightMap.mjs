import { closeSheet, openAdminSection, pressButton } from "../../automation/adminNavigation.mjs";

const getTable = (page, label) => page.getByRole("button", { name: new RegExp(`^${label},`) });

export default [
  {
    name: "tonight",
    username: "manager",
    run: async (context) => {
      const { page, app, t, captureScreenshot } = context;
      await openAdminSection(context, "map");
      await getTable(page, "T2").waitFor();
      await captureScreenshot("night-map");
      await pressButton(page, t("floor.showList"));
      await captureScreenshot("night-map-list");
      await pressButton(page, t("floor.showPlan"));

      await getTable(page, "T2").click();
      await captureScreenshot("night-map-party");
      await pressButton(page, t("floor.table.move"));
      await page.getByText(t("floor.move.pickTable")).waitFor();
      await captureScreenshot("night-map-moving");
      await getTable(page, "V1").click();
      await captureScreenshot("night-map-move-confirmation");
      await closeSheet(context);
      await pressButton(page, t("common.cancel"));

      await getTable(page, "T12").click();
      await captureScreenshot("night-map-vacant");
      await pressButton(page, t("floor.walkIn.title"));
      await page.getByRole("textbox", { name: t("floor.walkIn.name") }).waitFor();
      await captureScreenshot("night-map-walk-in");
      await closeSheet(context);
      await app.goOffline();
      await captureScreenshot("night-map-offline");
    },
  },
];
