import { randomUUID } from "node:crypto";
import { getBusinessDateError } from "@khazri/domain/bookingRules";
import { businessDateSchema, idSchema } from "@khazri/domain/fieldSchemas";
import { getTableStatus, HOLD_DURATION_MS } from "@khazri/domain/tableStatus";
import * as v from "valibot";
import { deleteIfUnchanged, runConditionalBatch, writeIfUnchanged } from "../core/conflicts.js";
import { runContendedBatch } from "../core/contendedBatch.js";
import { getSettingsReference, parseSettings, parseSnapshot } from "../core/documents.js";
import {
  assertBelowTableLimit,
  assertHoldAllowed,
  endHold,
  getGuestBookingsReference,
  parseGuestBookings,
} from "./guestBookings.js";
import { assertBookingEnabled, assertNoTimeError } from "./ruleChecks.js";
import {
  assertTableAvailable,
  getAvailabilityReference,
  readAvailability,
  writeAvailability,
} from "./tableAvailability.js";
import { getTableReference, parseTable } from "./tables.js";

const NO_HOLD = { holdId: null, expiresAt: null };

const toResponse = ({ holdId, expiresAt }) => ({
  holdId,
  expiresAt: new Date(expiresAt).toISOString(),
});

/** Frees the table of `hold`, unless a reservation, a block or another hold has replaced it. */
export const vacateHeldTable = async (reader, batch, database, hold) => {
  const snapshot = await readAvailability(reader, database, hold);
  if (snapshot.get("holdId") === hold.holdId) {
    deleteIfUnchanged(batch, snapshot);
  }
};

const listHoldReferences = (input, { database, callerId }) => [
  getSettingsReference(database),
  getTableReference(database, input.tableId),
  getAvailabilityReference(database, input),
  getGuestBookingsReference(database, callerId),
];

const addHold = async (reader, batch, input, { database, caller, now }) => {
  const { tableId, businessDate } = input;
  const { isAdmin } = caller;
  const [settingsSnapshot, tableSnapshot, availability, bookingsSnapshot] = await reader.getAll(
    ...listHoldReferences(input, { database, callerId: caller.id }),
  );
  const settings = parseSettings(settingsSnapshot);
  assertBookingEnabled(settings);
  assertNoTimeError(getBusinessDateError({ businessDate, settings, now, isAdmin }), settings);
  const table = parseTable(tableSnapshot);

  const storedBookings = parseGuestBookings(bookingsSnapshot, now);
  const previousHold = storedBookings.hold;
  const isSameTable = previousHold !== null && previousHold.holdId === availability.get("holdId");
  if (isSameTable && previousHold.expiresAt > now) {
    return toResponse(previousHold);
  }
  assertTableAvailable({ table, snapshot: availability, now, isAdmin });
  if (getTableStatus({ table, availability: parseSnapshot(availability), now }) !== "free") {
    // Only an admin gets here. They may book this table, but a hold would erase its status.
    return NO_HOLD;
  }

  const guestBookings = endHold(storedBookings, now);
  if (!isAdmin) {
    assertBelowTableLimit(guestBookings, businessDate, settings);
    assertHoldAllowed(guestBookings);
  }
  if (previousHold && !isSameTable) {
    await vacateHeldTable(reader, batch, database, previousHold);
  }
  const holdId = randomUUID();
  const expiresAt = now + HOLD_DURATION_MS;
  const hold = { holdId, tableId, businessDate, startedAt: now, expiresAt };
  writeIfUnchanged(batch, bookingsSnapshot, { ...guestBookings, hold });
  writeAvailability(batch, availability, hold, {
    status: "held",
    holdId,
    expiresAt: new Date(expiresAt),
  });
  return toResponse(hold);
};

export const holdTable = {
  access: "member",
  schema: v.object({ tableId: idSchema, businessDate: businessDateSchema }),
  listPrefetchReferences: listHoldReferences,
  handler: (input, context) =>
    runContendedBatch(context, getAvailabilityReference(context.database, input), (batch, reader) =>
      addHold(reader, batch, input, context),
    ),
};

/** A `holdId` is public in `tableAvailability`, so only the caller's own record authorizes. */
export const releaseTableHold = {
  access: "member",
  schema: v.object({ holdId: idSchema }),
  listPrefetchReferences: (input, { database, callerId }) => [
    getGuestBookingsReference(database, callerId),
  ],
  handler: ({ holdId }, context) =>
    runConditionalBatch(context, async (batch, reader) => {
      const { database, caller, now } = context;
      const [snapshot] = await reader.getAll(getGuestBookingsReference(database, caller.id));
      const guestBookings = parseGuestBookings(snapshot, now);
      if (guestBookings.hold?.holdId === holdId) {
        await vacateHeldTable(reader, batch, database, guestBookings.hold);
        writeIfUnchanged(batch, snapshot, endHold(guestBookings, now));
      }
    }),
};
