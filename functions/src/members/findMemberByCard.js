import { cardNumberSchema } from "@khazri/domain/memberSchemas";
import * as v from "valibot";
import { getUserReference } from "../accounts/accountDocuments.js";
import { cardRefusals } from "../cards/cardRefusals.js";
import { parseSnapshot, readDocument } from "../core/documents.js";
import { reservationRefusals } from "../reservations/reservationRefusals.js";
import { memberRefusals } from "./memberRefusals.js";

const readCardByNumber = async (database, cardNumber) => {
  const query = database.collection("memberCards").where("cardNumber", "==", cardNumber).limit(1);
  const [card] = (await query.get()).docs.map(parseSnapshot);
  return card;
};

export const findMemberByCard = {
  access: "admin",
  schema: v.object({ cardNumber: cardNumberSchema }),
  handler: async ({ cardNumber }, { database }) => {
    const card = await readCardByNumber(database, cardNumber);
    const member = card && (await readDocument(getUserReference(database, card.userId)));
    if (!member) {
      throw memberRefusals.unknownCardNumber();
    }
    if (card.blocked) {
      throw cardRefusals.cardBlocked(card);
    }
    if (member.disabled) {
      throw reservationRefusals.memberDisabled({ userId: member.id });
    }
    return { userId: member.id, memberCardId: card.id, displayName: member.displayName };
  },
};
