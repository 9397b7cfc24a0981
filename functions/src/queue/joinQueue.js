import { getBusinessDate } from "@khazri/domain/businessDate";
import { idSchema, nameSchema, phoneSchema } from "@khazri/domain/fieldSchemas";
import {
  getMaxQueueGuestCount,
  getQueueHours,
  getQueueStatus,
  isQueueEntryActive,
} from "@khazri/domain/queueRules";
import { guestsSchema } from "@khazri/domain/reservationSchemas";
import * as v from "valibot";
import { commitOnce } from "../core/commitOnce.js";
import { runConditionalBatch } from "../core/conflicts.js";
import { parseSnapshot, readDocument, readReservationSettings } from "../core/documents.js";
import {
  addQueueAuditEvent,
  addWaitingEntry,
  getGuestEntryReference,
  getQueueReference,
} from "./queueDocuments.js";
import { queueRefusals } from "./queueRefusals.js";

/** Checked without a precondition, so concurrent joins can exceed it slightly. */
const MAX_QUEUE_LENGTH = 300;

/** Every waiting phone reads each change of the list, so one guest's joins are limited. */
const MAX_JOINS_PER_NIGHT = 10;

const assertQueueAccepts = async ({ database, now }, { guestCount, allowsEarlyJoin = false }) => {
  const businessDate = getBusinessDate(now);
  const [settings, queue] = await Promise.all([
    readReservationSettings(database),
    readDocument(getQueueReference(database, businessDate)),
  ]);
  const queueStatus = getQueueStatus(settings, now);
  if (queueStatus === "notOpenYet" && !allowsEarlyJoin) {
    throw queueRefusals.queueNotOpenYet(getQueueHours(businessDate, settings));
  }
  if (queueStatus === "closedDate" || queueStatus === "closedForNight") {
    throw queueRefusals.queueClosed({ queueStatus });
  }
  const maxGuestCount = getMaxQueueGuestCount(settings);
  if (guestCount > maxGuestCount) {
    throw queueRefusals.queuePartyTooLarge({ guestCount, maxGuestCount });
  }
  if (queue && queue.waitingEntryIds.length >= MAX_QUEUE_LENGTH) {
    throw queueRefusals.queueFull({ maxQueueLength: MAX_QUEUE_LENGTH });
  }
};

export const joinQueue = {
  access: "member",
  schema: v.object({ guestCount: guestsSchema }),
  handler: ({ guestCount }, context) =>
    runConditionalBatch(context, async (batch) => {
      const { database, caller, now } = context;
      const snapshot = await getGuestEntryReference(
        database,
        getBusinessDate(now),
        caller.id,
      ).get();
      if (snapshot.exists && isQueueEntryActive(parseSnapshot(snapshot), now)) {
        return { queueEntryId: snapshot.id };
      }
      await assertQueueAccepts(context, { guestCount });
      const joinCount = (snapshot.get("joinCount") ?? 0) + 1;
      if (joinCount > MAX_JOINS_PER_NIGHT) {
        throw queueRefusals.queueJoinLimitReached({ maxJoinCount: MAX_JOINS_PER_NIGHT });
      }

      addWaitingEntry(batch, context, snapshot, {
        userId: caller.id,
        guestName: caller.displayName,
        guestPhone: caller.phone ?? null,
        guestCount,
        joinCount,
      });
      return { queueEntryId: snapshot.id };
    }),
};

export const addQueueWalkIn = {
  access: "admin",
  schema: v.object({
    clientRequestId: idSchema,
    guestName: nameSchema,
    guestCount: guestsSchema,
    guestPhone: v.nullish(phoneSchema),
  }),
  handler: (input, context) =>
    commitOnce(input, context, async (batch) => {
      const { guestName, guestCount, guestPhone = null } = input;
      await assertQueueAccepts(context, { guestCount, allowsEarlyJoin: true });
      const snapshot = await context.database.collection("queueEntries").doc().get();
      addWaitingEntry(batch, context, snapshot, {
        userId: null,
        guestName,
        guestPhone,
        guestCount,
      });
      addQueueAuditEvent(batch, context, { id: snapshot.id, guestName });
      return { queueEntryId: snapshot.id };
    }),
};
