const getTable = (page, label) => page.getByRole("button", { name: new RegExp(`^${label},`) });

export default [
  {
    name: "tonight",
    username: "manager",
    run: async ({ page, app, t, capture }) => {
      const pressButton = (key) => page.getByRole("button", { name: t(key), exact: true }).click();
      const closeSheet = async () => {
        await pressButton("ui.close");
        await page.getByRole("dialog").waitFor({ state: "hidden" });
      };

      await page.getByRole("button", { name: t("home.adminArea") }).click();
      await pressButton("night.bar.map");
      await getTable(page, "T2").waitFor();
      await capture("night-map");
      await pressButton("floor.showList");
      await capture("night-map-list");
      await pressButton("floor.showPlan");

      await getTable(page, "T2").click();
      await capture("night-map-party");
      await pressButton("floor.table.move");
      await page.getByText(t("floor.move.pickTable")).waitFor();
      await capture("night-map-moving");
      await getTable(page, "V1").click();
      await capture("night-map-move-confirmation");
      await closeSheet();
      await pressButton("common.cancel");

      await getTable(page, "T12").click();
      await capture("night-map-vacant");
      await pressButton("floor.walkIn.title");
      await page.getByRole("textbox", { name: t("floor.walkIn.name") }).waitFor();
      await capture("night-map-walk-in");
      await closeSheet();
      await app.goOffline();
      await capture("night-map-offline");
    },
  },
];
