import { getBusinessDate } from "@khazri/domain/businessDate";
import { idSchema } from "@khazri/domain/fieldSchemas";
import { getQueueEntryState } from "@khazri/domain/queueRules";
import * as v from "valibot";
import { runConditionalBatch } from "../core/conflicts.js";
import { deriveId, parseSnapshot } from "../core/documents.js";
import { addWalkInReservation } from "../reservations/seatWalkIn.js";
import { addQueueAuditEvent, addStateChange } from "./queueDocuments.js";
import { queueRefusals } from "./queueRefusals.js";

const readEntry = async (database, queueEntryId) => {
  const snapshot = await database.doc(`queueEntries/${queueEntryId}`).get();
  if (!snapshot.exists) {
    throw queueRefusals.queueEntryNotFound({ queueEntryId });
  }
  return { snapshot, entry: parseSnapshot(snapshot) };
};

/** An expired entry of tonight passes: staff may call or admit a guest who comes late. */
const assertEntryInQueue = (entry, now) => {
  if (entry.state === "admitted") {
    throw queueRefusals.queueEntryAdmitted(entry);
  }
  if (entry.state === "left" || entry.businessDate !== getBusinessDate(now)) {
    throw queueRefusals.queueEntryLeft(entry);
  }
};

/** Returns an admin's operation that moves an entry to `state`, unless it is already there. */
const createStateOperation = (state, getOtherFields) => ({
  access: "admin",
  schema: v.object({ queueEntryId: idSchema }),
  handler: ({ queueEntryId }, context) =>
    runConditionalBatch(context, async (batch) => {
      const { database, now } = context;
      const { snapshot, entry } = await readEntry(database, queueEntryId);
      if (getQueueEntryState(entry, now) === state) {
        return;
      }
      assertEntryInQueue(entry, now);
      addStateChange(batch, database, snapshot, { state, ...getOtherFields?.(now) });
      addQueueAuditEvent(batch, context, entry);
    }),
});

export const callQueueEntry = createStateOperation("called", (now) => ({
  calledAt: new Date(now),
}));

export const removeQueueEntry = createStateOperation("left");

/** Concurrent copies of a request read the same entry version, so they derive the same id. */
const addEntryReservation = async (batch, context, entrySnapshot, tableId) => {
  const { userId, guestName, guestPhone, guestCount } = entrySnapshot.data();
  const reservationId = deriveId(entrySnapshot.id, entrySnapshot.updateTime.valueOf());
  const walkIn = { reservationId, tableId, userId, guestName, guestPhone, guests: guestCount };
  await addWalkInReservation(context.database, batch, context, walkIn);
  return reservationId;
};

export const admitQueueEntry = {
  access: "admin",
  schema: v.object({ queueEntryId: idSchema, tableId: v.nullish(idSchema, null) }),
  handler: ({ queueEntryId, tableId }, context) =>
    runConditionalBatch(context, async (batch) => {
      const { database, now } = context;
      const { snapshot, entry } = await readEntry(database, queueEntryId);
      if (entry.state === "admitted" && entry.tableId === tableId) {
        return { reservationId: entry.reservationId };
      }
      assertEntryInQueue(entry, now);

      const reservationId =
        tableId && (await addEntryReservation(batch, context, snapshot, tableId));
      addStateChange(batch, database, snapshot, { state: "admitted", tableId, reservationId });
      // A reservation comes with its own audit event.
      if (!reservationId) {
        addQueueAuditEvent(batch, context, entry);
      }
      return { reservationId };
    }),
};
