import { openRoute, ROUTE_GROUPS } from "../../automation/routes.mjs";
import { signIn } from "../../automation/signIn.mjs";
import { waitForStableScreen } from "../../automation/waitForStableScreen.mjs";

const { guest, admin } = ROUTE_GROUPS;

/** The scenes of each subject capture the offline state of the other routes. */
const OFFLINE_ROUTE_NAMES = [
  "AnnouncementComposer",
  "AnnouncementDetail",
  "ChangePassword",
  "Club",
  "ClubMenu",
  "ClubSettings",
  "ClubTables",
  "DeleteAccount",
  "EntryCode",
  "MemberDetail",
  "MemberForm",
  "MenuItemForm",
  "PreOrder",
  "Wallet",
];

const toKebabCase = (name) => name.replace(/\B[A-Z]/g, "-$&").toLowerCase();

const captureRoutes = async ({ page, captureScreenshot }, routes, state) => {
  for (const route of routes) {
    await openRoute(page, route);
    await captureScreenshot(`state-${toKebabCase(route.name)}-${state}`);
  }
};

/** `exemptPaths` are the documents that still load. */
const createListenerScene = ({ name, group, state, exemptPaths }) => ({
  name,
  run: async (context) => {
    const routes = group.routes.filter(({ isStatic }) => !isStatic);
    context.app.interceptListeners(state === "loading" ? "stalled" : "refused", exemptPaths);
    await signIn(context.page, group.username);
    await captureRoutes(context, routes, state);
  },
});

const createOfflineScene = ({ name, group }) => ({
  name,
  username: group.username,
  run: async (context) => {
    const routes = group.routes.filter((route) => OFFLINE_ROUTE_NAMES.includes(route.name));
    await openRoute(context.page, group.routes[0]);
    await waitForStableScreen(context);
    await context.app.goOffline();
    await captureRoutes(context, routes, "offline");
  },
});

/** The admin routes exist only once the profile has confirmed the role. */
const ADMIN_PROFILE_PATHS = [`users/${admin.username}`];

export default [
  ...["loading", "error"].flatMap((state) => [
    createListenerScene({ name: `guest-${state}`, group: guest, state }),
    createListenerScene({
      name: `admin-${state}`,
      group: admin,
      state,
      exemptPaths: ADMIN_PROFILE_PATHS,
    }),
  ]),
  createOfflineScene({ name: "guest-offline", group: guest }),
  createOfflineScene({ name: "admin-offline", group: admin }),
  {
    name: "crash",
    username: guest.username,
    run: async ({ page, app, t, captureScreenshot }) => {
      // The entry code's screen requires params, so it throws while it renders.
      await openRoute(page, { name: "EntryCode" });
      await page.getByText(t("common.crashTitle")).waitFor();
      await captureScreenshot("state-crash");
      app.errors.splice(0);
    },
  },
];
