/* eslint-env browser */
import { getBusinessDate } from "@khazri/domain/businessDate";
import { RESERVATION_IDS } from "../seed/seedIds.js";

const upcomingReservation = { reservationId: RESERVATION_IDS.leylaUpcoming };
const tonight = { businessDate: getBusinessDate(Date.now()) };

const createTabRoute = (name) => ({ name, navigator: "Tabs" });

/**
 * Every route with params from the seed, grouped by a user who can open it. `isStatic` marks a
 * route that has no loading or error state.
 */
export const ROUTE_GROUPS = {
  signedOut: { routes: [{ name: "Login", isStatic: true }] },
  temporaryPassword: {
    username: "newcomer",
    routes: [{ name: "ChoosePassword", isStatic: true }],
  },
  guest: {
    username: "leyla",
    routes: [
      ...["Home", "ClubMap", "Reservations", "Queue", "Profile"].map(createTabRoute),
      { name: "Announcements" },
      { name: "AnnouncementDetail", params: { announcementId: "caspian-sessions" } },
      { name: "ChangePassword", isStatic: true },
      { name: "DeleteAccount" },
      { name: "EntryCode", params: upcomingReservation },
      { name: "History" },
      { name: "PreOrder", params: upcomingReservation },
      { name: "ReservationDetail", params: upcomingReservation },
      // The venue's document is the connection probe: without it, the app is offline.
      { name: "Venue", isStatic: true },
      { name: "Wallet" },
      { name: "Wizard" },
    ],
  },
  admin: {
    username: "manager",
    routes: [
      { name: "AdminQueue" },
      { name: "AnnouncementComposer", isStatic: true },
      { name: "Bill", params: { reservationId: RESERVATION_IDS.tonightSeated } },
      { name: "Club" },
      { name: "ClubMenu" },
      { name: "ClubSettings" },
      { name: "ClubTables" },
      { name: "Door", isStatic: true },
      { name: "MemberDetail", params: { userId: "leyla" } },
      { name: "MemberForm", params: { userId: "leyla" } },
      { name: "Members" },
      { name: "MenuItemForm", params: { menuItemId: "prosecco" } },
      { name: "Night" },
      { name: "NightMap", params: tonight },
      { name: "NightSummary", params: tonight },
    ],
  },
};

/**
 * Runs in the page. The app exposes no navigation object, so this takes the `navigation` prop of
 * the root navigator's screen from React's fiber tree. Returns false until the route is available.
 */
const resetNavigation = ({ name, params, navigator }) => {
  const element = document.querySelector("#root [role=heading], #root [role=button]") ?? {};
  let navigation;
  let fiber = element[Object.keys(element).find((key) => key.startsWith("__reactFiber"))];
  for (; fiber; fiber = fiber.return) {
    navigation = fiber.memoizedProps?.navigation ?? navigation;
  }
  const { routeNames, routes } = navigation?.getState() ?? {};
  if (!routeNames?.includes(navigator ?? name)) {
    return false;
  }
  const [firstRoute] = routes;
  if (navigator) {
    navigation.popTo(navigator, { screen: name });
  } else if (firstRoute.name !== name) {
    navigation.reset({ index: 1, routes: [firstRoute, { name, params }] });
  }
  return true;
};

/** Opens `route` directly above the first screen, also if no control that leads to it is shown. */
export const openRoute = (page, route) => page.waitForFunction(resetNavigation, route);
