import { MINUTE_MS } from "./businessDate.js";

export const HOLD_DURATION_MS = 5 * MINUTE_MS;

const CONFLICT_ERRORS = {
  held: "tableHeld",
  reserved: "tableTaken",
  unavailable: "tableUnavailable",
};

export const getAvailabilityId = (businessDate, tableId) => `${businessDate}_${tableId}`;

/**
 * @param {object} [parameters.availability] The date's `tableAvailability` document, if any.
 * @param {string} [parameters.ownHoldId] The viewer's hold, which does not count against them.
 * @returns {"free" | "held" | "reserved" | "unavailable"}
 */
export const getTableStatus = ({ table, availability, now, ownHoldId }) => {
  const isIgnoredHold =
    availability?.status === "held" &&
    (availability.expiresAt <= now || availability.holdId === ownHoldId);
  return availability && !isIgnoredHold ? availability.status : table.status;
};

/**
 * Only a live reservation stops an admin.
 *
 * @returns {"tableTaken" | "tableHeld" | "tableUnavailable" | null}
 */
export const getTableConflictError = (status, isAdmin = false) =>
  status === "free" || (isAdmin && status !== "reserved") ? null : CONFLICT_ERRORS[status];
