import { CARD_GRADIENT_NAMES } from "@khazri/domain/cards";
import { idSchema } from "@khazri/domain/fieldSchemas";
import { cardNumberSchema } from "@khazri/domain/memberSchemas";
import { createSearchTokens } from "@khazri/domain/search";
import * as v from "valibot";
import { commitOnce } from "../core/commitOnce.js";
import { writeIfUnchanged } from "../core/conflicts.js";
import { readMemberSnapshot } from "../members/memberChecks.js";
import { addCardAuditEvent, addMemberCard } from "./cardDocuments.js";
import { chooseCardNumber, readCardNumbers } from "./cardNumbers.js";
import { cardRefusals } from "./cardRefusals.js";

const MAX_CARD_COUNT = 20;

export const issueCard = {
  access: "admin",
  schema: v.object({
    clientRequestId: idSchema,
    userId: idSchema,
    cardNumber: v.nullish(cardNumberSchema),
    gradientName: v.nullish(v.picklist(CARD_GRADIENT_NAMES)),
  }),
  handler: (input, context) =>
    commitOnce(input, context, async (batch) => {
      const { database } = context;
      const { userId, gradientName } = input;
      // The user is read before the cards, so its precondition also covers the card count.
      const userSnapshot = await readMemberSnapshot(database, userId);
      const cardNumbers = await readCardNumbers(database, userId);
      if (cardNumbers.length >= MAX_CARD_COUNT) {
        throw cardRefusals.tooManyCards({ maxCardCount: MAX_CARD_COUNT });
      }

      const cardNumber = await chooseCardNumber(database, input.cardNumber);
      const card = { userId, cardNumber, gradientName, cardIndex: cardNumbers.length };
      const memberCardId = addMemberCard(batch, context, card);
      writeIfUnchanged(batch, userSnapshot, {
        searchTokens: createSearchTokens(userSnapshot.data(), [...cardNumbers, cardNumber]),
      });
      await addCardAuditEvent(batch, context, { ...card, id: memberCardId });
      return { memberCardId };
    }),
};
