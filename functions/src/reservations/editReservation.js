import { getSlotError } from "@khazri/domain/bookingRules";
import { getBusinessDate } from "@khazri/domain/businessDate";
import { idSchema, timeSchema } from "@khazri/domain/fieldSchemas";
import {
  expectedTotalSchema,
  guestsSchema,
  requestedLinesSchema,
} from "@khazri/domain/reservationSchemas";
import * as v from "valibot";
import { refreshShortfall } from "../bills/billLines.js";
import { getSettingsReference, parseSettings } from "../core/documents.js";
import {
  assertExpectedTotal,
  buildBill,
  listMenuItemReferences,
  readPricedLines,
} from "./orderPricing.js";
import { changeReservation, getReservationReference } from "./reservationStore.js";
import { assertActionAllowed, assertNoTimeError, assertPartyFits } from "./ruleChecks.js";
import { ruleRefusals } from "./ruleRefusals.js";
import { getTableReference, parseTable } from "./tables.js";

const listEditReferences = ({ reservationId }, { database }) => [
  getReservationReference(database, reservationId),
  getSettingsReference(database),
];

export const updateGuestCount = {
  access: "member",
  schema: v.object({ reservationId: idSchema, guests: guestsSchema }),
  listPrefetchReferences: listEditReferences,
  handler: ({ reservationId, guests }, context) =>
    changeReservation(context, reservationId, async (reservation, reader) => {
      assertActionAllowed("updateGuestCount", reservation, context);
      if (guests === reservation.guests) {
        return null;
      }
      const [settingsSnapshot, tableSnapshot] = await reader.getAll(
        getSettingsReference(context.database),
        getTableReference(context.database, reservation.tableId),
      );
      const table = parseTable(tableSnapshot);
      assertPartyFits({ guests, table, settings: parseSettings(settingsSnapshot) });
      return { guests, tableSeats: table.seats };
    }),
};

export const changeArrivalTime = {
  access: "member",
  schema: v.object({ reservationId: idSchema, startAt: timeSchema }),
  listPrefetchReferences: listEditReferences,
  handler: ({ reservationId, startAt }, context) =>
    changeReservation(context, reservationId, async (reservation, reader) => {
      const { database, caller, now } = context;
      // Checked first: the change being replayed may itself have moved the deadline into the past.
      if (startAt === reservation.startAt) {
        return null;
      }
      assertActionAllowed("changeArrivalTime", reservation, context);
      if (getBusinessDate(startAt) !== reservation.businessDate) {
        throw ruleRefusals.differentNight();
      }
      const [settingsSnapshot] = await reader.getAll(getSettingsReference(database));
      const settings = parseSettings(settingsSnapshot);
      const { isAdmin } = caller;
      assertNoTimeError(getSlotError({ startAt, settings, now, isAdmin }), settings);
      return { startAt: new Date(startAt) };
    }),
};

export const updatePreOrder = {
  access: "member",
  schema: v.object({
    reservationId: idSchema,
    orderLines: requestedLinesSchema,
    expectedTotal: v.nullish(expectedTotalSchema),
  }),
  listPrefetchReferences: ({ reservationId, orderLines }, { database }) => [
    getReservationReference(database, reservationId),
    ...listMenuItemReferences(database, orderLines),
  ],
  handler: ({ reservationId, orderLines: requestedLines, expectedTotal }, context) =>
    changeReservation(context, reservationId, async (reservation, reader) => {
      assertActionAllowed("updatePreOrder", reservation, context);
      const pricedLines = await readPricedLines(
        reader,
        context.database,
        requestedLines,
        reservation.orderLines,
      );
      const orderLines = refreshShortfall(pricedLines, reservation.minSpend);
      const bill = buildBill({ ...reservation, orderLines });
      assertExpectedTotal(bill, expectedTotal);
      return bill;
    }),
};
