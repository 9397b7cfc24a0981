import { getBusinessDate } from "@khazri/domain/businessDate";
import { FieldValue } from "firebase-admin/firestore";
import { deriveId } from "../../../functions/src/core/documents.js";
import { toDocument } from "./documents.js";

/** The id of a member's entry is the one that the server derives, so they can leave the queue. */
export const buildQueueEntry = (options, { user, now }) => ({
  id: deriveId("queueEntry", getBusinessDate(now), user?.id ?? options.guestName),
  userId: user?.id ?? null,
  guestName: user?.displayName ?? null,
  guestPhone: user?.phone ?? null,
  businessDate: getBusinessDate(now),
  guestCount: 2,
  state: "waiting",
  joinedAt: now,
  calledAt: options.state === "called" ? now : null,
  tableId: null,
  reservationId: null,
  ...options,
});

/** Returns the documents that put a party at the end of tonight's queue. */
export const buildQueueDocuments = (queueEntry) => {
  const entryDocument = toDocument("queueEntries", queueEntry);
  if (queueEntry.state !== "waiting") {
    return [entryDocument];
  }
  const waitingEntryIds = FieldValue.arrayUnion(queueEntry.id);
  return [entryDocument, toDocument("queues", { id: queueEntry.businessDate, waitingEntryIds })];
};
