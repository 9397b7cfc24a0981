import { getBusinessDate } from "@khazri/domain/businessDate";
import { idSchema } from "@khazri/domain/fieldSchemas";
import { getQueueEntryState } from "@khazri/domain/queueRules";
import * as v from "valibot";
import { retryOnConflict } from "../core/conflicts.js";
import { parseSnapshot } from "../core/documents.js";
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

const commitStateChange = async (batch, context, snapshot, fields) => {
  addStateChange(batch, context.database, snapshot, fields);
  addQueueAuditEvent(batch, context, parseSnapshot(snapshot));
  await batch.commit();
};

export const callQueueEntry = {
  access: "admin",
  schema: v.object({ queueEntryId: idSchema }),
  handler: ({ queueEntryId }, context) =>
    retryOnConflict(async () => {
      const { database, now } = context;
      const { snapshot, entry } = await readEntry(database, queueEntryId);
      if (getQueueEntryState(entry, now) === "called") {
        return;
      }
      assertEntryInQueue(entry, now);
      const fields = { state: "called", calledAt: new Date(now) };
      await commitStateChange(database.batch(), context, snapshot, fields);
    }),
};

export const removeQueueEntry = {
  access: "admin",
  schema: v.object({ queueEntryId: idSchema }),
  handler: ({ queueEntryId }, context) =>
    retryOnConflict(async () => {
      const { database, now } = context;
      const { snapshot, entry } = await readEntry(database, queueEntryId);
      if (entry.state === "left") {
        return;
      }
      assertEntryInQueue(entry, now);
      await commitStateChange(database.batch(), context, snapshot, { state: "left" });
    }),
};
