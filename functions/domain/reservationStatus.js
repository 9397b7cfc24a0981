import { isPastCancellationDeadline } from "./bookingRules.js";
import { getBusinessDate } from "./businessDate.js";

/** The party has not arrived yet. */
export const UPCOMING_STATUSES = ["pending", "confirmed"];

/** The reservation occupies its table. */
export const ACTIVE_STATUSES = [...UPCOMING_STATUSES, "seated"];

export const PAST_STATUSES = ["billCompleted", "cancelled", "noShow"];

export const isUpcomingStatus = (status) => UPCOMING_STATUSES.includes(status);

export const isActiveStatus = (status) => ACTIVE_STATUSES.includes(status);

/** For each action, the statuses in which a guest and an admin may take it. */
const ACTION_RULES = {
  cancel: { guest: UPCOMING_STATUSES, admin: ACTIVE_STATUSES, hasDeadline: true },
  changeArrivalTime: { guest: UPCOMING_STATUSES, admin: ACTIVE_STATUSES, hasDeadline: true },
  updatePreOrder: { guest: UPCOMING_STATUSES, admin: UPCOMING_STATUSES, hasDeadline: true },
  updateGuestCount: { guest: UPCOMING_STATUSES, admin: ACTIVE_STATUSES },
  confirm: { guest: [], admin: ["pending"] },
  move: { guest: [], admin: ACTIVE_STATUSES },
  undoCheckIn: { guest: [], admin: ["seated"] },
  editBill: { guest: [], admin: ["seated"] },
};

/**
 * @param {keyof ACTION_RULES} action
 * @returns {"wrongStatus" | "deadlinePassed" | null} Why `action` is not allowed at `now`.
 */
export const getActionError = (action, { reservation, now, isAdmin = false }) => {
  const { guest, admin, hasDeadline } = ACTION_RULES[action];
  if (!(isAdmin ? admin : guest).includes(reservation.status)) {
    return "wrongStatus";
  }
  const isLate = hasDeadline && !isAdmin && isPastCancellationDeadline(reservation.startAt, now);
  return isLate ? "deadlinePassed" : null;
};

export const isActionAllowed = (action, conditions) => getActionError(action, conditions) === null;

/**
 * @returns {"reservationCancelled" | "wrongNight" | "billPaid" | "alreadyCheckedIn"
 *   | "notConfirmed" | null} Why the door cannot check `reservation` in at `now`.
 */
export const getCheckInError = ({ reservation, now, confirmsPending = false }) => {
  const { status, businessDate } = reservation;
  if (status === "cancelled") {
    return "reservationCancelled";
  }
  if (businessDate !== getBusinessDate(now)) {
    return "wrongNight";
  }
  if (status === "billCompleted") {
    return "billPaid";
  }
  if (status === "seated") {
    return "alreadyCheckedIn";
  }
  return status === "pending" && !confirmsPending ? "notConfirmed" : null;
};
