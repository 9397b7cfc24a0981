import { getBusinessDate } from "@khazri/domain/businessDate";
import { FieldValue } from "firebase-admin/firestore";
import { toDocument } from "./documents.js";

const buildQueueEntry = (options, { user, now }) => ({
  userId: user?.id ?? null,
  guestName: user?.displayName ?? null,
  guestPhone: user?.phone ?? null,
  businessDate: getBusinessDate(now),
  guestCount: 2,
  state: "waiting",
  joinedAt: now,
  calledAt: options.state === "called" ? now : null,
  reservationId: null,
  ...options,
});

/** Returns the documents that put a party at the end of tonight's queue. */
export const buildQueueDocuments = (options, context) => {
  const queueEntry = buildQueueEntry(options, context);
  const entryDocument = toDocument("queueEntries", queueEntry);
  if (queueEntry.state !== "waiting") {
    return [entryDocument];
  }
  const waitingEntryIds = FieldValue.arrayUnion(queueEntry.id);
  return [entryDocument, toDocument("queues", { id: queueEntry.businessDate, waitingEntryIds })];
};
