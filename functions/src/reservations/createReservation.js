import { getStartTimeError } from "@khazri/domain/bookingRules";
import { getBusinessDate } from "@khazri/domain/businessDate";
import {
  amountSchema,
  idSchema,
  nameSchema,
  phoneSchema,
  timeSchema,
} from "@khazri/domain/fieldSchemas";
import {
  expectedTotalSchema,
  guestsSchema,
  noteSchema,
  requestedLinesSchema,
} from "@khazri/domain/reservationSchemas";
import * as v from "valibot";
import { getCardReference } from "../cards/cardDocuments.js";
import { writeIfUnchanged } from "../core/conflicts.js";
import { runContendedBatch } from "../core/contendedBatch.js";
import { coreRefusals } from "../core/coreRefusals.js";
import { deriveId, getSettingsReference, parseSettings } from "../core/documents.js";
import { readBookingParty } from "./bookingParty.js";
import {
  assertBelowTableLimit,
  assertBookingRateAllowed,
  endHold,
  getGuestBookingsReference,
  parseGuestBookings,
} from "./guestBookings.js";
import {
  assertExpectedTotal,
  buildBill,
  listMenuItemReferences,
  readPricedLines,
} from "./orderPricing.js";
import { addReservation, getReservationReference } from "./reservationStore.js";
import { assertBookingEnabled, assertNoTimeError, assertPartyFits } from "./ruleChecks.js";
import { ruleRefusals } from "./ruleRefusals.js";
import { assertTableAvailable, getAvailabilityReference } from "./tableAvailability.js";
import { getTableReference, parseTable, readTableFields } from "./tables.js";

const schema = v.pipe(
  v.object({
    clientRequestId: idSchema,
    tableId: idSchema,
    startAt: timeSchema,
    guests: guestsSchema,
    orderLines: v.nullish(requestedLinesSchema, []),
    expectedTotal: v.nullish(expectedTotalSchema),
    note: v.nullish(noteSchema, ""),
    memberCardId: v.nullish(idSchema),
    guestName: v.nullish(nameSchema),
    guestPhone: v.nullish(phoneSchema),
    serviceChargeCancelled: v.nullish(v.boolean(), false),
    discount: v.nullish(amountSchema, 0),
    isReplayOnly: v.nullish(v.boolean(), false),
  }),
  v.forward(
    v.check(({ guestName, guestPhone }) => Boolean(guestName) || !guestPhone),
    ["guestName"],
  ),
);

const getBookingLockReference = (database, { tableId, startAt }) =>
  getAvailabilityReference(database, { businessDate: getBusinessDate(startAt), tableId });

const listBookingReferences = ({ clientRequestId, tableId, startAt }, { database, callerId }) => [
  getReservationReference(database, deriveId(callerId, clientRequestId)),
  getSettingsReference(database),
  getTableReference(database, tableId),
  getBookingLockReference(database, { tableId, startAt }),
  getGuestBookingsReference(database, callerId),
];

const listPrefetchReferences = (input, { database, callerId }) => [
  ...listBookingReferences(input, { database, callerId }),
  ...listMenuItemReferences(database, input.orderLines),
  ...(input.memberCardId ? [getCardReference(database, input.memberCardId)] : []),
];

const assertFieldsPermitted = ({ guestName, serviceChargeCancelled, discount }, caller) => {
  const adjustsBill = serviceChargeCancelled || discount > 0;
  if ((guestName || adjustsBill) && !caller.isAdmin) {
    throw coreRefusals.adminRequired();
  }
  if (adjustsBill && !caller.isManager) {
    throw coreRefusals.managerRequired();
  }
};

/** Checks the owner's limits and records the reservation against them. */
const countReservation = (batch, { caller, now }, { snapshot, reservation, settings, holdId }) => {
  const guestBookings = parseGuestBookings(snapshot, now);
  const businessDate = getBusinessDate(reservation.startAt);
  const isAdminsOwn = caller.isAdmin && reservation.userId === caller.id;
  if (!isAdminsOwn) {
    assertBelowTableLimit(guestBookings, businessDate, settings);
  }
  if (!caller.isAdmin) {
    assertBookingRateAllowed(guestBookings);
  }
  const usesOwnHold = Boolean(holdId) && guestBookings.hold?.holdId === holdId;
  writeIfUnchanged(batch, snapshot, {
    ...(usesOwnHold ? endHold(guestBookings, now) : guestBookings),
    activeReservations: { ...guestBookings.activeReservations, [reservation.id]: businessDate },
    bookingTimes: [...guestBookings.bookingTimes, now],
  });
};

const addBooking = async (reader, batch, input, context) => {
  const { database, caller, now } = context;
  const { isAdmin } = caller;
  const { startAt, guests } = input;
  const [reservationSnapshot, settingsSnapshot, tableSnapshot, availability, callerBookings] =
    await reader.getAll(...listBookingReferences(input, { database, callerId: caller.id }));
  const reservationId = reservationSnapshot.id;
  if (reservationSnapshot.exists) {
    return { reservationId };
  }
  if (input.isReplayOnly) {
    throw ruleRefusals.requestNotReceived();
  }

  assertFieldsPermitted(input, caller);
  const settings = parseSettings(settingsSnapshot);
  assertBookingEnabled(settings);
  assertNoTimeError(getStartTimeError({ startAt, settings, now, isAdmin }), settings);
  const table = parseTable(tableSnapshot);
  assertPartyFits({ guests, table, settings });
  const ownHoldId = callerBookings.get("hold.holdId");
  assertTableAvailable({ table, snapshot: availability, now, isAdmin, ownHoldId });

  const party = await readBookingParty(reader, context, input);
  const bill = buildBill({
    orderLines: await readPricedLines(reader, database, input.orderLines),
    serviceChargePct: settings.serviceChargePct,
    serviceChargeCancelled: input.serviceChargeCancelled,
    discount: input.discount,
  });
  assertExpectedTotal(bill, input.expectedTotal);

  const reservation = {
    id: reservationId,
    clientRequestId: input.clientRequestId,
    status: settings.autoConfirm ? "confirmed" : "pending",
    startAt,
    guests,
    note: input.note,
    ...party,
    ...bill,
    ...(await readTableFields(database, table)),
  };
  if (party.userId) {
    const [snapshot] =
      party.userId === caller.id
        ? [callerBookings]
        : await reader.getAll(getGuestBookingsReference(database, party.userId));
    const holdId = availability.get("holdId");
    countReservation(batch, context, { snapshot, reservation, settings, holdId });
  }
  addReservation(batch, context, availability, reservation);
  return { reservationId };
};

export const createReservation = {
  access: "member",
  schema,
  listPrefetchReferences,
  handler: (input, context) =>
    runContendedBatch(context, getBookingLockReference(context.database, input), (batch, reader) =>
      addBooking(reader, batch, input, context),
    ),
};
