import { getBusinessDate } from "@khazri/domain/businessDate";
import { ACTIVE_QUEUE_STATES, getQueueEntryState, getQueueStatus } from "@khazri/domain/queueRules";
import { runConditionalBatch } from "../core/conflicts.js";
import { parseSnapshot, readReservationSettings } from "../core/documents.js";
import { addStateChange } from "./queueDocuments.js";

/** Firestore applies at most 500 array changes to one document in a commit. */
const MAX_ENTRIES_PER_SWEEP = 500;

/** A call keeps its full timeout, even past closing. */
const hasEntryExpired = (entry, settings, now) => {
  if (entry.state === "called") {
    return getQueueEntryState(entry, now) === "expired";
  }
  if (entry.businessDate === getBusinessDate(now)) {
    return ["closedDate", "closedForNight"].includes(getQueueStatus(settings, now));
  }
  return entry.businessDate < getBusinessDate(now);
};

/** Expires unanswered calls, and the entries that still wait when the club closes. */
export const sweepQueue = ({ database, now }) =>
  runConditionalBatch({ database }, async (batch) => {
    const [settings, activeEntries] = await Promise.all([
      readReservationSettings(database),
      database
        .collection("queueEntries")
        .where("state", "in", ACTIVE_QUEUE_STATES)
        .limit(MAX_ENTRIES_PER_SWEEP)
        .get(),
    ]);
    const expiredSnapshots = activeEntries.docs.filter((snapshot) =>
      hasEntryExpired(parseSnapshot(snapshot), settings, now),
    );
    for (const snapshot of expiredSnapshots) {
      addStateChange(batch, database, snapshot, { state: "expired" });
    }
  });
