import { parseSnapshot } from "../core/documents.js";
import { generateDigits } from "../core/randomText.js";
import { cardRefusals } from "./cardRefusals.js";

const CARD_NUMBER_PREFIX = "9940";
const RANDOM_DIGIT_COUNT = 12;

const getCardNumberReference = (database, cardNumber) => database.doc(`cardNumbers/${cardNumber}`);

export const findCardByNumber = async (database, cardNumber) => {
  const query = database.collection("memberCards").where("cardNumber", "==", cardNumber).limit(1);
  return (await query.get()).docs.map(parseSnapshot)[0] ?? null;
};

export const readCardNumbers = async (database, userId) => {
  const cards = await database.collection("memberCards").where("userId", "==", userId).get();
  return cards.docs.map((card) => card.get("cardNumber"));
};

/** Checks the cards too, since one that was written outside `addMemberCard` has no index entry. */
const isCardNumberTaken = async (database, cardNumber) => {
  const [indexEntry, card] = await Promise.all([
    getCardNumberReference(database, cardNumber).get(),
    findCardByNumber(database, cardNumber),
  ]);
  return indexEntry.exists || card !== null;
};

/**
 * Resolves with `requestedNumber` if it is unused, or with a random number if none is requested.
 * A random duplicate fails the commit, and the next attempt generates another.
 */
export const chooseCardNumber = async (database, requestedNumber) => {
  if (!requestedNumber) {
    return CARD_NUMBER_PREFIX + generateDigits(RANDOM_DIGIT_COUNT);
  }
  if (await isCardNumberTaken(database, requestedNumber)) {
    throw cardRefusals.cardNumberTaken();
  }
  return requestedNumber;
};

/** The commit fails with ALREADY_EXISTS if any card has ever had `cardNumber`. */
export const addCardNumber = (writer, database, { cardNumber, memberCardId }) =>
  writer.create(getCardNumberReference(database, cardNumber), { memberCardId });
