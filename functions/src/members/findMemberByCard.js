import { cardNumberSchema } from "@khazri/domain/memberSchemas";
import * as v from "valibot";
import { getUserReference } from "../accounts/accountDocuments.js";
import { findCardByNumber } from "../cards/cardNumbers.js";
import { cardRefusals } from "../cards/cardRefusals.js";
import { readDocument } from "../core/documents.js";
import { reservationRefusals } from "../reservations/reservationRefusals.js";
import { memberRefusals } from "./memberRefusals.js";

export const findMemberByCard = {
  access: "admin",
  schema: v.object({ cardNumber: cardNumberSchema }),
  handler: async ({ cardNumber }, { database }) => {
    const card = await findCardByNumber(database, cardNumber);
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
