import { PASSWORD } from "../accounts/accountSupport.js";
import { toIsoTime } from "../support/clubFixture.js";

const businessDate = "2027-01-16";
const clientRequestId = "request-1";
const memberCardId = "leyla-card";
const userId = "ilqar";
const orderLines = [{ menuItemId: "platter", qty: 1 }];
const profile = { displayName: "Anar Həsənov", phone: "0703456789", username: "anar" };
const party = { guestName: "Anar", guestPhone: "0703456789" };

/**
 * One row for every function: `[access, request, alternativeFields]`. `request` is accepted on the
 * night of createNightServer. `alternativeFields` are the valid fields that it leaves out.
 *
 * @param {object} ids From createNightServer.
 */
const buildOperationCases = ({ pendingId, seatedId, holdId, queueEntryId, topUpId, spendId }) => ({
  createSession: ["anyone", { loginIdentifier: "leyla", password: PASSWORD }],
  getServerTime: ["anyone", {}],
  reportCrash: [
    "anyone",
    { errorName: "TypeError", stack: "", componentStack: "", platform: "ios", isFatal: true },
  ],
  changePassword: ["signedIn", { newPassword: "south wind 28", currentPassword: PASSWORD }],

  setProfilePhoto: ["member", { photoBase64: "/9j/4AAA" }],
  removeProfilePhoto: ["member", {}],
  deleteAccount: ["member", { password: PASSWORD }],
  createReservation: [
    "member",
    {
      clientRequestId,
      tableId: "T3",
      startAt: toIsoTime("2027-01-16 23:00"),
      guests: 2,
      orderLines,
      expectedTotal: 5500,
      note: "Birthday",
      memberCardId,
    },
    { ...party, serviceChargeCancelled: true, discount: 100, isReplayOnly: true },
  ],
  cancelReservation: ["member", { reservationId: pendingId, cancellationReason: "Ill" }],
  updateGuestCount: ["member", { reservationId: pendingId, guests: 3 }],
  changeArrivalTime: [
    "member",
    { reservationId: pendingId, startAt: toIsoTime("2027-01-17 02:00") },
  ],
  updatePreOrder: ["member", { reservationId: pendingId, orderLines, expectedTotal: 5500 }],
  holdTable: ["member", { tableId: "T3", businessDate }],
  releaseTableHold: ["member", { holdId }],
  joinQueue: ["member", { guestCount: 2 }],
  leaveQueue: ["member", {}],

  findMemberByCard: ["admin", { cardNumber: "9940120077334821" }],
  createMember: ["admin", { clientRequestId, ...profile }],
  issueCard: [
    "admin",
    { clientRequestId, userId, cardNumber: "9940555500001111", gradientName: "gold" },
  ],
  replaceCard: ["admin", { clientRequestId, memberCardId, cardNumber: "9940555500001111" }],
  setCardBlocked: ["admin", { memberCardId, blocked: true }],
  chargeCard: ["admin", { clientRequestId, memberCardId, amount: 100, description: "Bar" }],
  resolveTransaction: ["admin", { clientRequestId }],
  confirmReservation: ["admin", { reservationId: pendingId }],
  moveReservation: ["admin", { reservationId: pendingId, tableId: "T3" }],
  seatWalkIn: ["admin", { clientRequestId, tableId: "T3", guests: 2, ...party }],
  setTableBlocked: ["admin", { tableId: "T3", businessDate, isBlocked: true }],
  checkInReservation: [
    "admin",
    { clientRequestId, reservationId: pendingId, confirmsPending: true },
    { scannedCode: "K7M4XP" },
  ],
  undoCheckIn: ["admin", { reservationId: seatedId }],
  addBillLine: [
    "admin",
    { clientRequestId, reservationId: seatedId, menuItemId: "platter", qty: 1 },
    { name: "Cake", unitPrice: 100 },
  ],
  removeBillLine: [
    "admin",
    { clientRequestId, reservationId: seatedId, lineId: "platter", qty: 1 },
  ],
  addMinimumSpendShortfall: ["admin", { clientRequestId, reservationId: seatedId }],
  completeBill: [
    "admin",
    {
      clientRequestId,
      reservationId: seatedId,
      expectedTotal: 5500,
      memberCardId: "ilqar-card",
      cardAmount: 500,
    },
  ],
  addQueueWalkIn: ["admin", { clientRequestId, guestCount: 2, ...party }],
  callQueueEntry: ["admin", { queueEntryId }],
  admitQueueEntry: ["admin", { queueEntryId, tableId: "T3" }],
  removeQueueEntry: ["admin", { queueEntryId }],
  setMenuItemAvailability: ["admin", { menuItemId: "platter", available: false }],

  updateMember: ["manager", { userId, ...profile }],
  resetMemberPassword: ["manager", { userId }],
  setMemberDisabled: ["manager", { userId, disabled: true }],
  setMemberRole: ["manager", { userId, role: "admin", isRestricted: false }],
  topUpCard: ["manager", { clientRequestId, memberCardId, amount: 100 }],
  reverseTopUp: ["manager", { transactionId: topUpId }],
  refundTransaction: ["manager", { clientRequestId, transactionId: spendId, amount: 100 }],
  adjustBill: ["manager", { reservationId: seatedId, discount: 100, serviceChargeCancelled: true }],
  updateReservationSettings: [
    "manager",
    {
      mobileReservationEnabled: false,
      openHour: 21,
      closeHour: 5,
      maxDaysAhead: 7,
      maxGuestsPerTable: 6,
      maxTablesPerGuest: 2,
      serviceChargePct: 12.5,
      autoConfirm: true,
      queueMinutesPerParty: 4,
      closedDates: [businessDate],
    },
  ],
  updateTable: ["manager", { tableId: "T3", seats: 4, minSpend: 100, status: "free" }],
  saveMenuItem: [
    "manager",
    {
      menuItemId: "platter",
      name: "Berries",
      category: "Food",
      icon: "fruit",
      price: 100,
      available: true,
      translations: { ru: { name: "Ягоды", category: "Еда" } },
    },
    { clientRequestId },
  ],
  sendAnnouncement: [
    "manager",
    {
      clientRequestId,
      title: "Tonight",
      body: "Doors at ten.",
      imageUrl: "https://example.com/poster.jpg",
      translations: { ru: { title: "Сегодня", body: "Вход с десяти." } },
    },
  ],
});

export const listOperationCases = (ids = {}) =>
  Object.entries(buildOperationCases(ids)).map(([name, [access, request, alternativeFields]]) => ({
    name,
    access,
    request,
    alternativeFields,
  }));

/** These change none of the club's data. */
const UNAUDITED_ADMIN_OPERATIONS = ["findMemberByCard", "resolveTransaction"];

export const isAdminWrite = ({ name, access }) =>
  ["admin", "manager"].includes(access) && !UNAUDITED_ADMIN_OPERATIONS.includes(name);
