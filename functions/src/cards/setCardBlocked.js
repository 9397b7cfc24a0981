import { idSchema } from "@khazri/domain/fieldSchemas";
import * as v from "valibot";
import { runConditionalBatch, writeIfUnchanged } from "../core/conflicts.js";
import { parseSnapshot } from "../core/documents.js";
import { addCardAuditEvent, readCardSnapshot } from "./cardDocuments.js";

export const setCardBlocked = {
  access: "admin",
  schema: v.object({ memberCardId: idSchema, blocked: v.boolean() }),
  handler: ({ memberCardId, blocked }, context) =>
    runConditionalBatch(context, async (batch) => {
      const cardSnapshot = await readCardSnapshot(context.database, memberCardId);
      const card = parseSnapshot(cardSnapshot);
      if (Boolean(card.blocked) === blocked) {
        return;
      }
      writeIfUnchanged(batch, cardSnapshot, { blocked });
      await addCardAuditEvent(batch, context, card, { outcome: blocked ? "blocked" : "unblocked" });
    }),
};
