import { getUserReference } from "../accounts/accountDocuments.js";
import { readCardSnapshot } from "../cards/cardDocuments.js";
import { cardRefusals } from "../cards/cardRefusals.js";
import { coreRefusals } from "../core/coreRefusals.js";
import { parseSnapshot } from "../core/documents.js";
import { reservationRefusals } from "./reservationRefusals.js";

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
  const [snapshot] = await reader.getAll(getUserReference(database, userId));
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
  const card = parseSnapshot(await readCardSnapshot(context.database, memberCardId, reader));
  const owner = await readCardOwner(reader, context, card);
  if (card.blocked) {
    throw cardRefusals.cardBlocked(card);
  }
  return { ...getMemberFields(owner), memberCardId, memberCardNumber: card.cardNumber };
};
