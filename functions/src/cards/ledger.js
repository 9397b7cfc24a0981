import { getBusinessDate } from "@khazri/domain/businessDate";
import { getSignedAmount } from "@khazri/domain/ledger";
import { writeIfUnchanged } from "../core/conflicts.js";
import { parseSnapshot } from "../core/documents.js";
import { cardRefusals } from "./cardRefusals.js";

// Only this module writes a `balance`, and always with its `transactions` document.

/** Corrections (`refund`, `topupReversal`) still apply to a blocked card. */
const TYPES_REFUSED_WHEN_BLOCKED = ["topup", "spend"];

const addTransactionDocument = (writer, { database, caller, now }, card, { id, ...fields }) => {
  const transactions = database.collection("transactions");
  const reference = id ? transactions.doc(id) : transactions.doc();
  writer.create(reference, {
    userId: card.userId,
    cardId: card.id,
    at: new Date(now),
    businessDate: getBusinessDate(now),
    reservationId: null,
    description: null,
    refundedAmount: 0,
    isReversed: false,
    sourceTransactionId: null,
    createdBy: caller?.id ?? null,
    ...fields,
  });
  return reference.id;
};

/**
 * Adds a transaction and the card's new balance to `writer`; returns the transaction's id. The
 * commit fails if the card changed since `cardSnapshot`, so the balance is never negative.
 *
 * @param {{ type: string, amount: number, id?: string }} entry With any other `transactions` field.
 */
export const addLedgerEntry = (writer, context, cardSnapshot, entry) => {
  const card = parseSnapshot(cardSnapshot);
  if (card.blocked && TYPES_REFUSED_WHEN_BLOCKED.includes(entry.type)) {
    throw cardRefusals.cardBlocked(card);
  }
  const balance = card.balance + getSignedAmount(entry);
  if (balance < 0) {
    throw cardRefusals.insufficientBalance({ balance: card.balance, amount: entry.amount });
  }
  writeIfUnchanged(writer, cardSnapshot, { balance });
  return addTransactionDocument(writer, context, card, entry);
};

/**
 * Adds a new card to `writer`, with a top-up for a positive `openingBalance` (qəpik). That top-up
 * has no `businessDate`, as the money was not taken on any night that the app summarizes.
 */
export const addCardWithOpeningBalance = (writer, context, { id, ...fields }, openingBalance) => {
  writer.create(context.database.doc(`memberCards/${id}`), { ...fields, balance: openingBalance });
  if (openingBalance > 0) {
    const entry = { type: "topup", amount: openingBalance, businessDate: null };
    addTransactionDocument(writer, context, { id, userId: fields.userId }, entry);
  }
};
