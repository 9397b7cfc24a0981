import { getBusinessDate } from "@khazri/domain/businessDate";
import { FieldValue } from "firebase-admin/firestore";
import { addAuditEvent } from "../core/audit.js";
import { writeIfUnchanged } from "../core/conflicts.js";
import { deriveId } from "../core/documents.js";

// An entry's id is in `waitingEntryIds` exactly while its state is `waiting`. Both change in one
// batch, and the list only by arrayUnion and arrayRemove, so different entries never conflict.

export const getQueueReference = (database, businessDate) => database.doc(`queues/${businessDate}`);

/** The id derives from the night and the user, so a guest cannot have two entries. */
export const getGuestEntryReference = (database, businessDate, userId) =>
  database.doc(`queueEntries/${deriveId("queueEntry", businessDate, userId)}`);

const addListChange = (writer, database, businessDate, waitingEntryIds) =>
  writer.set(getQueueReference(database, businessDate), { waitingEntryIds }, { merge: true });

export const addListRemoval = (writer, database, entrySnapshot) =>
  addListChange(
    writer,
    database,
    entrySnapshot.get("businessDate"),
    FieldValue.arrayRemove(entrySnapshot.id),
  );

/**
 * Adds a waiting entry at the end of tonight's queue, replacing any earlier one in `entrySnapshot`.
 *
 * @param {{ userId, guestName, guestPhone, guestCount, joinCount? }} party
 */
export const addWaitingEntry = (writer, { database, now }, entrySnapshot, party) => {
  const businessDate = getBusinessDate(now);
  writeIfUnchanged(writer, entrySnapshot, {
    ...party,
    businessDate,
    state: "waiting",
    joinedAt: new Date(now),
    calledAt: null,
    tableId: null,
    reservationId: null,
  });
  addListChange(writer, database, businessDate, FieldValue.arrayUnion(entrySnapshot.id));
};

/** Adds a change to any state but `waiting`. The commit fails if the entry changed meanwhile. */
export const addStateChange = (writer, database, entrySnapshot, fields) => {
  writeIfUnchanged(writer, entrySnapshot, fields);
  if (entrySnapshot.get("state") === "waiting") {
    addListRemoval(writer, database, entrySnapshot);
  }
};

export const addQueueAuditEvent = (writer, context, { id, guestName }) =>
  addAuditEvent(writer, context, { subjectId: id, subjectLabel: guestName });
