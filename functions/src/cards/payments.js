import { idSchema, positiveAmountSchema } from "@khazri/domain/fieldSchemas";
import { transactionDescriptionSchema } from "@khazri/domain/ledger";
import * as v from "valibot";
import { commitOnce } from "../core/commitOnce.js";
import { parseSnapshot } from "../core/documents.js";
import { addCardAuditEvent, readCardSnapshot } from "./cardDocuments.js";
import { addLedgerEntry } from "./ledger.js";

const paymentFields = {
  clientRequestId: idSchema,
  memberCardId: idSchema,
  amount: positiveAmountSchema,
};

const commitPayment = (type, input, context) =>
  commitOnce(input, context, async (batch) => {
    const { memberCardId, amount, description } = input;
    const cardSnapshot = await readCardSnapshot(context.database, memberCardId);
    const entry = { type, amount, description: description || null };
    const transactionId = addLedgerEntry(batch, context, cardSnapshot, entry);
    await addCardAuditEvent(batch, context, parseSnapshot(cardSnapshot), { amount });
    return { transactionId };
  });

export const topUpCard = {
  access: "manager",
  schema: v.object(paymentFields),
  handler: (input, context) => commitPayment("topup", input, context),
};

export const chargeCard = {
  access: "admin",
  schema: v.object({ ...paymentFields, description: v.nullish(transactionDescriptionSchema) }),
  handler: (input, context) => commitPayment("spend", input, context),
};
