import { getBusinessDate, HOUR_MS } from "@khazri/domain/businessDate";
import { HOLD_DURATION_MS } from "@khazri/domain/tableStatus";
import { FieldValue } from "firebase-admin/firestore";
import { ruleRefusals } from "./ruleRefusals.js";

/**
 * `guestBookings/{userId}`: what one guest's limits are checked against. Every write that passes a
 * limit carries this document's update time as a precondition. Times are epoch milliseconds.
 *
 * @typedef {object} GuestBookings
 * @property {Object<string, string>} activeReservations Business dates by reservation id.
 * @property {number[]} bookingTimes When the last hour's reservations were created.
 * @property {{ holdId, tableId, businessDate, startedAt, expiresAt } | null} hold May have lapsed.
 * @property {{ startedAt: number, endedAt: number }[]} pastHolds The last hour's ended holds.
 */

const MAX_BOOKINGS_PER_HOUR = 20;
const MAX_HOLDS_PER_HOUR = 30;
const MAX_HOLD_MS_PER_HOUR = 3 * HOLD_DURATION_MS;

export const getGuestBookingsReference = (database, userId) =>
  database.doc(`guestBookings/${userId}`);

/** @returns {GuestBookings} Without the entries that no longer count at `now`. */
export const parseGuestBookings = (snapshot, now) => {
  const {
    activeReservations = {},
    bookingTimes = [],
    hold = null,
    pastHolds = [],
  } = snapshot.data() ?? {};
  const tonight = getBusinessDate(now);
  return {
    activeReservations: Object.fromEntries(
      Object.entries(activeReservations).filter(([, businessDate]) => businessDate >= tonight),
    ),
    bookingTimes: bookingTimes.filter((time) => time > now - HOUR_MS),
    hold,
    pastHolds: pastHolds.filter(({ endedAt }) => endedAt > now - HOUR_MS),
  };
};

/** Returns `guestBookings` with its hold, if any, moved to `pastHolds`. */
export const endHold = (guestBookings, now) => {
  const { hold, pastHolds } = guestBookings;
  if (!hold) {
    return guestBookings;
  }
  const endedHold = { startedAt: hold.startedAt, endedAt: Math.min(now, hold.expiresAt) };
  const isRecent = endedHold.endedAt > now - HOUR_MS;
  return {
    ...guestBookings,
    hold: null,
    pastHolds: isRecent ? [...pastHolds, endedHold] : pastHolds,
  };
};

/** Counts time on any table, so neither releasing nor switching tables resets the limit. */
export const assertHoldAllowed = ({ pastHolds }) => {
  const heldMs = pastHolds.reduce((sum, { startedAt, endedAt }) => sum + endedAt - startedAt, 0);
  if (pastHolds.length >= MAX_HOLDS_PER_HOUR || heldMs + HOLD_DURATION_MS > MAX_HOLD_MS_PER_HOUR) {
    throw ruleRefusals.holdLimitReached();
  }
};

export const assertBookingRateAllowed = ({ bookingTimes }) => {
  if (bookingTimes.length >= MAX_BOOKINGS_PER_HOUR) {
    throw ruleRefusals.bookingLimitReached();
  }
};

export const assertBelowTableLimit = ({ activeReservations }, businessDate, settings) => {
  const dates = Object.values(activeReservations);
  if (dates.filter((date) => date === businessDate).length >= settings.maxTablesPerGuest) {
    throw ruleRefusals.tooManyReservations(settings);
  }
};

const mergeActiveReservation = (writer, database, { id, userId }, value) => {
  if (userId) {
    const fields = { activeReservations: { [id]: value } };
    writer.set(getGuestBookingsReference(database, userId), fields, { merge: true });
  }
};

/** Counts a party that is seated at the door, where the table limit does not apply. */
export const addActiveReservation = (writer, database, reservation) =>
  mergeActiveReservation(writer, database, reservation, reservation.businessDate);

export const removeActiveReservation = (writer, database, reservation) =>
  mergeActiveReservation(writer, database, reservation, FieldValue.delete());
