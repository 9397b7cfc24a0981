import { SLOT_MS } from "@khazri/domain/bookingRules";
import { getBusinessDate } from "@khazri/domain/businessDate";
import { idSchema, nameSchema, phoneSchema } from "@khazri/domain/fieldSchemas";
import { guestsSchema } from "@khazri/domain/reservationSchemas";
import * as v from "valibot";
import { runConditionalBatch } from "../core/conflicts.js";
import { deriveId, getSettingsReference, parseSettings } from "../core/documents.js";
import { addActiveReservation } from "./guestBookings.js";
import { buildBill } from "./orderPricing.js";
import { addReservation, getReservationReference } from "./reservationStore.js";
import { assertPartyFits } from "./ruleChecks.js";
import { assertTableAvailable, getAvailabilityReference } from "./tableAvailability.js";
import { getTableReference, parseTable, readTableFields } from "./tables.js";

/**
 * Adds to `writer` a seated reservation for tonight, its table's lock and its audit event. It adds
 * nothing if `reservationId` exists. The booking switch and the hours do not apply.
 *
 * @param {import("../core/prefetch.js").Reader} reader
 * @param {{ reservationId: string, tableId: string, guests: number, guestName: string,
 *   guestPhone?: string, userId?: string, clientRequestId?: string }} walkIn
 */
export const addWalkInReservation = async (reader, writer, context, walkIn) => {
  const { database, now } = context;
  const { reservationId, tableId, guests, guestName } = walkIn;
  const businessDate = getBusinessDate(now);
  const [reservationSnapshot, settingsSnapshot, tableSnapshot, availability] = await reader.getAll(
    getReservationReference(database, reservationId),
    getSettingsReference(database),
    getTableReference(database, tableId),
    getAvailabilityReference(database, { businessDate, tableId }),
  );
  if (reservationSnapshot.exists) {
    return;
  }
  const settings = parseSettings(settingsSnapshot);
  const table = parseTable(tableSnapshot);
  assertPartyFits({ guests, table, settings });
  assertTableAvailable({ table, snapshot: availability, now, isAdmin: true });

  const userId = walkIn.userId ?? null;
  addReservation(writer, context, availability, {
    id: reservationId,
    clientRequestId: walkIn.clientRequestId ?? null,
    status: "seated",
    startAt: now - (now % SLOT_MS),
    checkedInAt: new Date(now),
    userId,
    guestName,
    guestPhone: walkIn.guestPhone ?? null,
    guests,
    ...buildBill({ orderLines: [], serviceChargePct: settings.serviceChargePct }),
    ...(await readTableFields(database, table)),
  });
  addActiveReservation(writer, database, { id: reservationId, userId, businessDate });
};

export const seatWalkIn = {
  access: "admin",
  schema: v.object({
    clientRequestId: idSchema,
    tableId: idSchema,
    guests: guestsSchema,
    guestName: nameSchema,
    guestPhone: v.nullish(phoneSchema),
  }),
  handler: async (input, context) => {
    const reservationId = deriveId(context.caller.id, input.clientRequestId);
    await runConditionalBatch(context, (batch, reader) =>
      addWalkInReservation(reader, batch, context, { ...input, reservationId }),
    );
    return { reservationId };
  },
};
