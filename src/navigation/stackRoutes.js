import * as screens from "@screens/index";
import GuestTabs from "./GuestTabs";
import routeNames from "./routeNames";

const FROM_BOTTOM = { animation: "slide_from_bottom" };
/** Since iOS 26 a swipe anywhere goes back, which would take the drags of a zoomed floor plan. */
const EDGE_SWIPE_ONLY = { fullScreenGestureEnabled: false };

const entryCodeRoute = {
  name: routeNames.entryCode,
  component: screens.EntryCode,
  options: { animation: "fade" },
};

export const SIGNED_OUT_ROUTES = [
  { name: routeNames.login, component: screens.Login },
  entryCodeRoute,
];

export const TEMPORARY_PASSWORD_ROUTES = [
  { name: routeNames.choosePassword, component: screens.ChoosePassword },
];

export const MEMBER_ROUTES = [
  { name: routeNames.tabs, component: GuestTabs },
  { name: routeNames.announcements, component: screens.Announcements },
  { name: routeNames.announcementDetail, component: screens.AnnouncementDetail },
  { name: routeNames.changePassword, component: screens.ChangePassword },
  { name: routeNames.deleteAccount, component: screens.DeleteAccount },
  entryCodeRoute,
  { name: routeNames.history, component: screens.History },
  { name: routeNames.preOrder, component: screens.PreOrder },
  { name: routeNames.reservationDetail, component: screens.ReservationDetail },
  { name: routeNames.venue, component: screens.Venue },
  { name: routeNames.wallet, component: screens.Wallet, options: FROM_BOTTOM },
  {
    name: routeNames.wizard,
    component: screens.Wizard,
    options: { ...FROM_BOTTOM, ...EDGE_SWIPE_ONLY },
  },
];

export const ADMIN_ROUTES = [
  ...MEMBER_ROUTES,
  { name: routeNames.adminQueue, component: screens.AdminQueue },
  { name: routeNames.announcementComposer, component: screens.AnnouncementComposer },
  { name: routeNames.bill, component: screens.Bill },
  { name: routeNames.club, component: screens.Club },
  { name: routeNames.clubMenu, component: screens.ClubMenu },
  { name: routeNames.clubSettings, component: screens.ClubSettings },
  { name: routeNames.clubTables, component: screens.ClubTables },
  { name: routeNames.door, component: screens.Door, options: FROM_BOTTOM },
  { name: routeNames.memberDetail, component: screens.MemberDetail },
  { name: routeNames.memberForm, component: screens.MemberForm },
  { name: routeNames.members, component: screens.Members },
  { name: routeNames.menuItemForm, component: screens.MenuItemForm },
  { name: routeNames.night, component: screens.Night },
  { name: routeNames.nightMap, component: screens.NightMap, options: EDGE_SWIPE_ONLY },
  { name: routeNames.nightSummary, component: screens.NightSummary },
];
