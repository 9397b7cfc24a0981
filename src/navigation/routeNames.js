/** Every route, with the params that it takes. */
const routeNames = {
  login: "Login",
  choosePassword: "ChoosePassword",

  tabs: "Tabs",
  home: "Home",
  clubMap: "ClubMap",
  reservations: "Reservations",
  queue: "Queue",
  profile: "Profile",

  announcements: "Announcements",
  /** `{ announcementId }` */
  announcementDetail: "AnnouncementDetail",
  changePassword: "ChangePassword",
  deleteAccount: "DeleteAccount",
  /** `{ reservationId }`. Also open after a lost session, from the cache. */
  entryCode: "EntryCode",
  /** `{ cardId? }` */
  history: "History",
  /** `{ reservationId }` */
  preOrder: "PreOrder",
  /** `{ reservationId, isNew? }` */
  reservationDetail: "ReservationDetail",
  venue: "Venue",
  wallet: "Wallet",
  /**
   * `{ businessDate?, tableId? }` presets a table; `{ sourceReservationId }` books again;
   * `{ member: { memberCardId, displayName, cardNumber } }` presets whom an admin books for.
   */
  wizard: "Wizard",

  adminQueue: "AdminQueue",
  announcementComposer: "AnnouncementComposer",
  /** `{ reservationId }` */
  bill: "Bill",
  club: "Club",
  clubMenu: "ClubMenu",
  clubSettings: "ClubSettings",
  clubTables: "ClubTables",
  /** `{ reservationId? }` checks that party in without a scan. */
  door: "Door",
  /** `{ userId, searchToken? }`. A card whose number ends with the token is shown first. */
  memberDetail: "MemberDetail",
  /** `{ userId? }` */
  memberForm: "MemberForm",
  members: "Members",
  /** `{ menuItemId? }` */
  menuItemForm: "MenuItemForm",
  night: "Night",
  /** `{ businessDate, movingReservationId? }` */
  nightMap: "NightMap",
  /** `{ businessDate }` */
  nightSummary: "NightSummary",
};

export default routeNames;
