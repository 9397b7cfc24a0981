import { coreRefusals } from "../core/coreRefusals.js";
import { parseSnapshot } from "../core/documents.js";
import { cardRefusals } from "../cards/cardRefusals.js";
import { reservationRefusals } from "./reservationRefusals.js";

export const getCardReference = (database, memberCardId) =>
  database.doc(`memberCards/${memberCardId}`);

const getMemberFields = (user) => ({
  userId: user.id,
  guestName: user.displayName,
  guestPhone: user.phone ?? null,
});

const readCardOwner = async (reader, { database, caller }, { userId }) => {
  if (userId === caller.id) {
    return caller;
  }
  if (!caller.isAdmin) {
    throw coreRefusals.adminRequired();
  }
  const [snapshot] = await reader.getAll(database.doc(`users/${userId}`));
  if (!snapshot.exists || snapshot.get("disabled")) {
    throw reservationRefusals.memberDisabled({ userId });
  }
  return parseSnapshot(snapshot);
};

/** Returns the party fields: of the card's owner, of a named non-member, or of the caller. */
export const readBookingParty = async (reader, context, input) => {
  const { memberCardId, guestName, guestPhone } = input;
  if (!memberCardId) {
    return guestName
      ? { userId: null, guestName, guestPhone: guestPhone ?? null }
      : getMemberFields(context.caller);
  }
  const [snapshot] = await reader.getAll(getCardReference(context.database, memberCardId));
  const card = parseSnapshot(snapshot);
  if (!card) {
    throw cardRefusals.cardNotFound({ memberCardId });
  }
  const owner = await readCardOwner(reader, context, card);
  if (card.blocked) {
    throw cardRefusals.cardBlocked(card);
  }
  return { ...getMemberFields(owner), memberCardId, memberCardNumber: card.cardNumber };
};
