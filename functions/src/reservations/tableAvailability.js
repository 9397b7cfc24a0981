import {
  getAvailabilityId,
  getTableConflictError,
  getTableStatus,
} from "@khazri/domain/tableStatus";
import { deleteIfUnchanged, writeIfUnchanged } from "../core/conflicts.js";
import { parseSnapshot } from "../core/documents.js";
import { removeActiveReservation } from "./guestBookings.js";
import { reservationRefusals } from "./reservationRefusals.js";

// A `tableAvailability` document is the lock on one table for one business date. Each write here
// is conditional on the snapshot that the decision was made from.

export const getAvailabilityReference = (database, { businessDate, tableId }) =>
  database.doc(`tableAvailability/${getAvailabilityId(businessDate, tableId)}`);

/** Returns the snapshot for a reservation, a hold or any other `{ businessDate, tableId }`. */
export const readAvailability = async (reader, database, tableDate) => {
  const [snapshot] = await reader.getAll(getAvailabilityReference(database, tableDate));
  return snapshot;
};

export const isBlockedByClub = (snapshot) => snapshot.get("isBlocked") ?? false;

/** Replaces every field. `isBlocked` is kept unless `fields` sets it. */
export const writeAvailability = (writer, snapshot, { businessDate, tableId }, fields) =>
  writeIfUnchanged(writer, snapshot, {
    businessDate,
    tableId,
    reservationId: null,
    holdId: null,
    expiresAt: null,
    isBlocked: isBlockedByClub(snapshot),
    ...fields,
  });

/** Throws the conflict that stops the caller from taking `table`, if there is one. */
export const assertTableAvailable = ({ table, snapshot, now, isAdmin, ownHoldId }) => {
  const status = getTableStatus({ table, availability: parseSnapshot(snapshot), now, ownHoldId });
  const errorCode = getTableConflictError(status, isAdmin);
  if (errorCode) {
    throw reservationRefusals[errorCode]({ tableLabel: table.label });
  }
};

export const occupyTable = (writer, snapshot, reservation) =>
  writeAvailability(writer, snapshot, reservation, {
    status: "reserved",
    reservationId: reservation.id,
  });

/**
 * Gives an existing `reservation` its table on an admin's behalf, or throws `tableTaken`. A lock of
 * its own means that the same request is racing; the reservation's precondition settles that.
 */
export const reoccupyTable = (writer, snapshot, reservation) => {
  if (snapshot.get("status") === "reserved" && snapshot.get("reservationId") !== reservation.id) {
    throw reservationRefusals.tableTaken({ ...reservation, reservationId: reservation.id });
  }
  occupyTable(writer, snapshot, reservation);
};

/** Does nothing if the table has passed to another reservation. A blocked table stays blocked. */
export const vacateTable = (writer, snapshot, reservation, { isNoShow = false } = {}) => {
  if (snapshot.get("reservationId") !== reservation.id) {
    return;
  }
  if (isNoShow || isBlockedByClub(snapshot)) {
    writeAvailability(writer, snapshot, reservation, { status: "unavailable" });
  } else {
    deleteIfUnchanged(writer, snapshot);
  }
};

/**
 * Adds to `writer` what must commit when `reservation` stops being
 * active: its table is vacated and it leaves its owner's count. The caller writes the new status.
 *
 * @param {FirebaseFirestore.DocumentSnapshot} snapshot From `readAvailability`.
 * @param {{ isNoShow?: boolean }} [options] A no-show leaves the table unavailable.
 */
export const releaseReservationTable = (writer, snapshot, reservation, options) => {
  vacateTable(writer, snapshot, reservation, options);
  removeActiveReservation(writer, snapshot.ref.firestore, reservation);
};
