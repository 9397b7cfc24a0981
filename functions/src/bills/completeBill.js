import { getCardLastDigits } from "@khazri/domain/cards";
import { BARCODE_LENGTH } from "@khazri/domain/entryCode";
import { amountSchema, idSchema } from "@khazri/domain/fieldSchemas";
import { expectedTotalSchema } from "@khazri/domain/reservationSchemas";
import * as v from "valibot";
import { readCardSnapshot } from "../cards/cardDocuments.js";
import { addLedgerEntry } from "../cards/ledger.js";
import { commitOnce } from "../core/commitOnce.js";
import { writeIfUnchanged } from "../core/conflicts.js";
import { generateDigits } from "../core/randomText.js";
import { assertExpectedTotal } from "../reservations/orderPricing.js";
import { readAvailability, releaseReservationTable } from "../reservations/tableAvailability.js";
import { billRefusals } from "./billRefusals.js";
import { addBillAuditEvent, readOpenBill, rebuildBill } from "./openBill.js";

const NO_CARD_PAYMENT = { cardAmount: 0, paidCardId: null, paidCardLastDigits: null };

/** A duplicate fails the commit, and the next attempt generates another barcode. */
const addUniqueBarcode = (batch, database, reservationId) => {
  const barcode = generateDigits(BARCODE_LENGTH);
  batch.create(database.doc(`barcodes/${barcode}`), { reservationId });
  return barcode;
};

/** Adds the spend to `batch`; resolves with the reservation's card payment fields. */
const addCardPayment = async (batch, context, reservation, { memberCardId, cardAmount }) => {
  if (cardAmount > reservation.total) {
    throw billRefusals.cardAmountAboveTotal({ cardAmount, total: reservation.total });
  }
  const cardSnapshot = await readCardSnapshot(context.database, memberCardId);
  if (cardSnapshot.get("userId") !== reservation.userId) {
    throw billRefusals.cardNotOfGuest({ memberCardId });
  }
  addLedgerEntry(batch, context, cardSnapshot, {
    type: "spend",
    amount: cardAmount,
    reservationId: reservation.id,
    description: reservation.tableLabel,
  });
  const paidCardLastDigits = getCardLastDigits(cardSnapshot.get("cardNumber"));
  return { cardAmount, paidCardId: memberCardId, paidCardLastDigits };
};

const hasCardWithAmount = ({ memberCardId, cardAmount }) =>
  memberCardId ? Number.isInteger(cardAmount) : !cardAmount;

export const completeBill = {
  access: "admin",
  schema: v.pipe(
    v.object({
      clientRequestId: idSchema,
      reservationId: idSchema,
      expectedTotal: expectedTotalSchema,
      memberCardId: v.nullish(idSchema),
      cardAmount: v.nullish(amountSchema),
    }),
    v.check(hasCardWithAmount),
  ),
  handler: (input, context) =>
    commitOnce(input, context, async (batch) => {
      const { database, now } = context;
      const { reservation, snapshot } = await readOpenBill(context, input.reservationId);
      assertExpectedTotal(rebuildBill(reservation), input.expectedTotal);

      const cardPayment = input.cardAmount
        ? await addCardPayment(batch, context, reservation, input)
        : NO_CARD_PAYMENT;
      const barcode = addUniqueBarcode(batch, database, reservation.id);
      writeIfUnchanged(batch, snapshot, {
        status: "billCompleted",
        completedAt: new Date(now),
        barcode,
        ...cardPayment,
        tillAmount: reservation.total - cardPayment.cardAmount,
      });
      const availability = await readAvailability(database, database, reservation);
      releaseReservationTable(batch, availability, reservation);
      addBillAuditEvent(batch, context, reservation, { amount: reservation.total });
      return { barcode };
    }),
};
