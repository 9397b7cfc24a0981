import { getBusinessDate, MINUTE_MS } from "@khazri/domain/businessDate";
import { CARD_GRADIENTS } from "@khazri/domain/cards";
import { getSignedAmount } from "@khazri/domain/ledger";
import { toDocument } from "./documents.js";

const CORRECTION_DELAY_MS = 4 * MINUTE_MS;

const buildTransaction = (card, entry) => ({
  userId: card.userId,
  cardId: card.id,
  businessDate: getBusinessDate(entry.at),
  reservationId: null,
  description: null,
  refundedAmount: 0,
  isReversed: false,
  sourceTransactionId: null,
  createdBy: "manager",
  ...entry,
});

/** Returns the refund or the reversal that the fields of `transaction` imply. */
const listCorrections = (card, transaction) => {
  const { id, amount, at, reservationId, description, refundedAmount, isReversed } = transaction;
  if (!isReversed && refundedAmount === 0) {
    return [];
  }
  const type = isReversed ? "topupReversal" : "refund";
  return [
    buildTransaction(card, {
      id: `${id}-${type}`,
      type,
      amount: isReversed ? amount : refundedAmount,
      at: at + CORRECTION_DELAY_MS,
      reservationId,
      description,
      sourceTransactionId: id,
    }),
  ];
};

/** Returns the ledger entry for the card payment of a completed `reservation`. */
export const buildPaymentEntry = (reservation, refundedAmount = 0) => ({
  id: `${reservation.id}-payment`,
  type: "spend",
  amount: reservation.cardAmount,
  at: reservation.completedAt,
  reservationId: reservation.id,
  description: reservation.tableLabel,
  refundedAmount,
  createdBy: "door",
});

/** Returns a card's document and its ledger. The balance is the sum of `entries`. */
export const buildCardDocuments = ({ gradientName, entries, ...card }) => {
  const transactions = entries
    .map((entry, index) => buildTransaction(card, { id: `${card.id}-${index + 1}`, ...entry }))
    .flatMap((transaction) => [transaction, ...listCorrections(card, transaction)]);
  return [
    toDocument("memberCards", {
      photoUrl: null,
      isPrimary: false,
      blocked: false,
      ...CARD_GRADIENTS[gradientName],
      ...card,
      balance: transactions.reduce((sum, transaction) => sum + getSignedAmount(transaction), 0),
    }),
    toDocument("cardNumbers", { id: card.cardNumber, memberCardId: card.id }),
    ...transactions.map((transaction) => toDocument("transactions", transaction)),
  ];
};
