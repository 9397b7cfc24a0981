import { SLOT_MS } from "@khazri/domain/bookingRules";
import { addDays, getBusinessDate, HOUR_MS } from "@khazri/domain/businessDate";
import { ACTIVE_STATUSES, UPCOMING_STATUSES } from "@khazri/domain/reservationStatus";
import { doorHost, guest, manager, otherGuest } from "../support/clubFixture.js";
import { CARD_IDS, GUESTS, NIGHT, TABLE_IDS } from "./clubModel.js";

const MENU_PRICES = { platter: 5000, prosecco: 9000 };

/** Picks one in any status a quarter of the time, so that illegal transitions are tried too. */
const createReservationAction = (statuses, buildStep) => (model, pick) => {
  const isAnyStatus = pick([true, false, false, false]);
  const reservation = pick(
    model.reservations.filter(({ status }) => isAnyStatus || statuses.includes(status)),
  );
  if (!reservation) {
    return null;
  }
  const { caller = doorHost, data, applyResponse } = buildStep(reservation, pick, model);
  return { caller, data: { reservationId: reservation.id, ...data }, applyResponse };
};

const createStatusAction = (fromStatuses, status, data) =>
  createReservationAction(fromStatuses, (reservation) => ({
    data,
    applyResponse: () => Object.assign(reservation, { status }),
  }));

/** A ModelAction by function name. */
export const RESERVATION_ACTIONS = {
  holdTable: (_model, pick) => ({
    caller: pick(GUESTS),
    data: { tableId: pick(TABLE_IDS), businessDate: addDays(NIGHT, pick([0, 0, 1])) },
  }),
  setTableBlocked: (model, pick) => ({
    caller: doorHost,
    data: {
      tableId: pick(TABLE_IDS),
      businessDate: getBusinessDate(model.now),
      isBlocked: pick([true, false]),
    },
  }),
  createReservation: (model, pick) => {
    const owner = pick([...GUESTS, guest, otherGuest, manager]);
    const tableId = pick(TABLE_IDS);
    const startAt = model.now - (model.now % SLOT_MS) + pick([1, 1, 1.5, 3, 25]) * HOUR_MS;
    const orderLines = [{ menuItemId: "platter", qty: 1 }];
    return {
      caller: owner,
      data: { tableId, startAt: new Date(startAt).toISOString(), guests: 2, orderLines },
      applyResponse: ({ reservationId: id }) =>
        model.reservations.push({ id, owner, status: "pending", tableId, startAt, subtotal: 5000 }),
    };
  },
  confirmReservation: createStatusAction(["pending"], "confirmed"),
  checkInReservation: createStatusAction([...UPCOMING_STATUSES, "noShow"], "seated", {
    confirmsPending: true,
  }),
  undoCheckIn: createStatusAction(["seated"], "confirmed"),
  cancelReservation: createReservationAction(ACTIVE_STATUSES, (reservation, pick) => ({
    caller: pick([reservation.owner, doorHost]),
    applyResponse: () => Object.assign(reservation, { status: "cancelled" }),
  })),
  moveReservation: createReservationAction(ACTIVE_STATUSES, (reservation, pick) => {
    const data = { tableId: pick(TABLE_IDS) };
    return { data, applyResponse: () => Object.assign(reservation, data) };
  }),
  addBillLine: createReservationAction(["seated"], (reservation, pick) => {
    const data = { menuItemId: pick(Object.keys(MENU_PRICES)), qty: pick([1, 3]) };
    const subtotal = reservation.subtotal + data.qty * MENU_PRICES[data.menuItemId];
    return { data, applyResponse: () => Object.assign(reservation, { subtotal }) };
  }),
  removeBillLine: createReservationAction(["seated"], (reservation) => ({
    data: { lineId: "platter", qty: 1 },
    applyResponse: () => Object.assign(reservation, { subtotal: reservation.subtotal - 5000 }),
  })),
  completeBill: createReservationAction(["seated"], (reservation, pick, model) => {
    const expectedTotal = reservation.subtotal + reservation.subtotal / 10;
    const memberCardId = `${reservation.owner.id}-card`;
    const cardAmount = CARD_IDS.includes(memberCardId) ? pick([expectedTotal, 4015, 1, 0]) : 0;
    const applyResponse = () => {
      reservation.status = "billCompleted";
      if (cardAmount > 0) {
        model.balances[memberCardId] -= cardAmount;
      }
    };
    return { data: { expectedTotal, memberCardId, cardAmount }, applyResponse };
  }),
};
