import { getNoShowTime, NO_SHOW_DELAY_MS } from "@khazri/domain/bookingRules";
import { isUpcomingStatus, UPCOMING_STATUSES } from "@khazri/domain/reservationStatus";
import { deleteIfUnchanged, runConditionalBatch, writeIfUnchanged } from "../core/conflicts.js";
import { parseSnapshot } from "../core/documents.js";
import { getGuestBookingsReference } from "./guestBookings.js";
import { vacateHeldTable } from "./holds.js";
import { readAvailability, releaseReservationTable } from "./tableAvailability.js";

const PAGE_SIZE = 50;
const MAX_PAGE_COUNT = 40;

const queryUpcomingReservations = (database) =>
  database.collection("reservations").where("status", "in", UPCOMING_STATUSES);

/** Re-reads the reservation, so that a check-in since the query wins. Resolves true if it closed. */
const closeReservation = (database, reference, getChanges) =>
  runConditionalBatch({ database }, async (batch, reader) => {
    const [snapshot] = await reader.getAll(reference);
    const reservation = parseSnapshot(snapshot);
    const changes = isUpcomingStatus(reservation.status) && getChanges(reservation);
    if (!changes) {
      return false;
    }
    const availability = await readAvailability(reader, database, reservation);
    const isNoShow = changes.status === "noShow";
    releaseReservationTable(batch, availability, reservation, { isNoShow });
    writeIfUnchanged(batch, snapshot, changes);
    return true;
  });

/** A closed reservation leaves `query`, so the same query returns the next page. */
const closeMatchingReservations = async (database, query, getChanges) => {
  let closedCount = 0;
  for (let pageIndex = 0; pageIndex < MAX_PAGE_COUNT; pageIndex += 1) {
    const page = await query.select().limit(PAGE_SIZE).get();
    const results = await Promise.all(
      page.docs.map(({ ref }) => closeReservation(database, ref, getChanges)),
    );
    closedCount += results.filter(Boolean).length;
    if (page.size < PAGE_SIZE) {
      break;
    }
  }
  return closedCount;
};

/**
 * Closes reservations that are 60 minutes past their start, oldest first and at most 2,000 a run:
 * confirmed becomes `noShow` with its table unavailable, and pending is cancelled by the system.
 *
 * @returns {Promise<number>} How many it closed.
 */
export const sweepReservations = ({ database, now }) => {
  const query = queryUpcomingReservations(database)
    .where("startAt", "<=", new Date(now - NO_SHOW_DELAY_MS))
    .orderBy("startAt");
  return closeMatchingReservations(database, query, ({ status, startAt }) => {
    if (now < getNoShowTime(startAt)) {
      return null;
    }
    return status === "confirmed"
      ? { status: "noShow" }
      : { status: "cancelled", cancelledBy: "system" };
  });
};

/**
 * For account deletion: cancels the user's pending and confirmed reservations whatever the
 * deadline, releases their hold and deletes their `guestBookings` document. Safe to run again.
 */
export const cancelUserBookings = async ({ database }, userId) => {
  const query = queryUpcomingReservations(database).where("userId", "==", userId);
  await closeMatchingReservations(database, query, () => ({
    status: "cancelled",
    cancelledBy: "guest",
  }));
  await runConditionalBatch({ database }, async (batch, reader) => {
    const [snapshot] = await reader.getAll(getGuestBookingsReference(database, userId));
    if (snapshot.get("hold")) {
      await vacateHeldTable(reader, batch, database, snapshot.get("hold"));
    }
    if (snapshot.exists) {
      deleteIfUnchanged(batch, snapshot);
    }
  });
};
