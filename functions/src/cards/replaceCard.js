import { idSchema } from "@khazri/domain/fieldSchemas";
import { cardNumberSchema } from "@khazri/domain/memberSchemas";
import { createSearchTokens } from "@khazri/domain/search";
import * as v from "valibot";
import { commitOnce } from "../core/commitOnce.js";
import { writeIfUnchanged } from "../core/conflicts.js";
import { parseSnapshot } from "../core/documents.js";
import { readMemberSnapshot } from "../members/memberChecks.js";
import { addCardAuditEvent, readCardSnapshot } from "./cardDocuments.js";
import { addCardNumber, chooseCardNumber, readCardNumbers } from "./cardNumbers.js";

/** Renumbers and unblocks a lost card, so its balance and history stay and no money moves. */
export const replaceCard = {
  access: "admin",
  schema: v.object({
    clientRequestId: idSchema,
    memberCardId: idSchema,
    cardNumber: v.nullish(cardNumberSchema),
  }),
  handler: (input, context) =>
    commitOnce(input, context, async (batch) => {
      const { database } = context;
      const { memberCardId } = input;
      const cardSnapshot = await readCardSnapshot(database, memberCardId);
      const card = parseSnapshot(cardSnapshot);
      const userSnapshot = await readMemberSnapshot(database, card.userId);
      const storedNumbers = await readCardNumbers(database, card.userId);
      const otherNumbers = storedNumbers.filter((number) => number !== card.cardNumber);
      const cardNumber = await chooseCardNumber(database, input.cardNumber);

      addCardNumber(batch, database, { cardNumber, memberCardId });
      writeIfUnchanged(batch, cardSnapshot, {
        cardNumber,
        formerCardNumbers: [...(card.formerCardNumbers ?? []), card.cardNumber],
        blocked: false,
      });
      writeIfUnchanged(batch, userSnapshot, {
        searchTokens: createSearchTokens(userSnapshot.data(), [...otherNumbers, cardNumber]),
      });
      await addCardAuditEvent(batch, context, { ...card, cardNumber });
      return { cardNumber };
    }),
};
