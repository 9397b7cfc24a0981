import { CARD_GRADIENTS, getDefaultGradientName, maskCardNumber } from "@khazri/domain/cards";
import { getUserReference } from "../accounts/accountDocuments.js";
import { addAuditEvent } from "../core/audit.js";
import { readDocument } from "../core/documents.js";
import { addCardNumber } from "./cardNumbers.js";
import { cardRefusals } from "./cardRefusals.js";
import { addCardWithOpeningBalance } from "./ledger.js";

export const getCardReference = (database, memberCardId) =>
  database.doc(`memberCards/${memberCardId}`);

/** @param {import("../core/prefetch.js").Reader} [reader] */
export const readCardSnapshot = async (database, memberCardId, reader = database) => {
  const [snapshot] = await reader.getAll(getCardReference(database, memberCardId));
  if (!snapshot.exists) {
    throw cardRefusals.cardNotFound({ memberCardId });
  }
  return snapshot;
};

/**
 * Adds a new card to `writer` and returns its id. The commit fails with
 * ALREADY_EXISTS if the id or `cardNumber` is in use. The caller updates the user's `searchTokens`.
 *
 * @param {object} card
 * @param {string} [card.id]
 * @param {string} card.userId
 * @param {string} card.cardNumber
 * @param {number} [card.cardIndex] The count of the user's earlier cards; the first is primary.
 * @param {string} [card.gradientName]
 * @param {number} [card.purchasedAt] Epoch milliseconds.
 * @param {number} [card.openingBalance] In qəpik.
 */
export const addMemberCard = (writer, context, card) => {
  const { database, now } = context;
  const { userId, cardNumber, cardIndex = 0, openingBalance = 0 } = card;
  const id = card.id ?? database.collection("memberCards").doc().id;
  const fields = {
    id,
    userId,
    cardNumber,
    ...CARD_GRADIENTS[card.gradientName ?? getDefaultGradientName(cardIndex)],
    photoUrl: null,
    purchasedAt: new Date(card.purchasedAt ?? now),
    isPrimary: cardIndex === 0,
    blocked: false,
  };
  addCardWithOpeningBalance(writer, context, fields, openingBalance);
  addCardNumber(writer, database, { cardNumber, memberCardId: id });
  return id;
};

/** Labels the event with the card's holder, unless the account is deleted, and its last digits. */
export const addCardAuditEvent = async (writer, context, card, details) => {
  const holder = await readDocument(getUserReference(context.database, card.userId));
  addAuditEvent(writer, context, {
    subjectId: card.id,
    subjectLabel: [holder?.displayName, maskCardNumber(card.cardNumber)].filter(Boolean).join(" "),
    ...details,
  });
};
