import { findControlDefects } from "../../dev/automation/findControlDefects.mjs";
import { openRoute, ROUTE_GROUPS } from "../../dev/automation/routes.mjs";
import { waitForStableScreen } from "../../dev/automation/waitForStableScreen.mjs";
import routeNames from "../../src/navigation/routeNames";
import { createTranslator, openApp, openClubAllDay, signIn } from "./support";

/** One test visits up to 16 routes. */
const TEST_TIMEOUT_MS = 240000;

const t = createTranslator("en");

test("the route table has every route", () => {
  const routes = Object.values(ROUTE_GROUPS).flatMap((group) => group.routes);
  const listedNames = routes.flatMap(({ name, navigator }) => [name, navigator ?? name]);

  expect(new Set(listedNames)).toEqual(new Set(Object.values(routeNames)));
});

test.each(Object.entries(ROUTE_GROUPS))(
  "every control of the %s routes has a role, a label and a 44-point touch target",
  async (_groupName, { username, routes }) => {
    await openClubAllDay();
    const { page } = await openApp({ reducedMotion: "reduce" });
    if (username) {
      await signIn(page, username);
    }

    const defects = [];
    for (const route of routes) {
      await openRoute(page, route);
      await waitForStableScreen({ page, t });
      defects.push(...(await findControlDefects(page)).map((defect) => `${route.name}: ${defect}`));
    }

    expect(defects).toEqual([]);
  },
  TEST_TIMEOUT_MS,
);
