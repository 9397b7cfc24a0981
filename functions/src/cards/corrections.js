import { idSchema, positiveAmountSchema } from "@khazri/domain/fieldSchemas";
import { getRefundableAmount } from "@khazri/domain/ledger";
import * as v from "valibot";
import { commitOnce } from "../core/commitOnce.js";
import { runConditionalBatch, writeIfUnchanged } from "../core/conflicts.js";
import { deriveId, parseSnapshot, readDocument } from "../core/documents.js";
import { addCardAuditEvent, readCardSnapshot } from "./cardDocuments.js";
import { cardRefusals } from "./cardRefusals.js";
import { addLedgerEntry } from "./ledger.js";

/** Reads the transaction again after its card, so that it is never older than the balance. */
const readCorrectionSnapshots = async (database, transactionId) => {
  const reference = database.doc(`transactions/${transactionId}`);
  const transaction = await readDocument(reference);
  if (!transaction) {
    throw cardRefusals.transactionNotFound({ transactionId });
  }
  const cardSnapshot = await readCardSnapshot(database, transaction.cardId);
  return { cardSnapshot, sourceSnapshot: await reference.get() };
};

export const reverseTopUp = {
  access: "manager",
  schema: v.object({ transactionId: idSchema }),
  handler: ({ transactionId }, context) =>
    runConditionalBatch(context, async (batch) => {
      const { database } = context;
      const snapshots = await readCorrectionSnapshots(database, transactionId);
      const topUp = parseSnapshot(snapshots.sourceSnapshot);
      if (topUp.type !== "topup") {
        throw cardRefusals.notATopUp(topUp);
      }
      const reversalId = deriveId("topupReversal", transactionId);
      if (topUp.isReversed) {
        return { transactionId: reversalId };
      }

      addLedgerEntry(batch, context, snapshots.cardSnapshot, {
        id: reversalId,
        type: "topupReversal",
        amount: topUp.amount,
        sourceTransactionId: transactionId,
      });
      writeIfUnchanged(batch, snapshots.sourceSnapshot, { isReversed: true });
      await addCardAuditEvent(batch, context, parseSnapshot(snapshots.cardSnapshot), {
        amount: topUp.amount,
      });
      return { transactionId: reversalId };
    }),
};

export const refundTransaction = {
  access: "manager",
  schema: v.object({
    clientRequestId: idSchema,
    transactionId: idSchema,
    amount: positiveAmountSchema,
  }),
  handler: (input, context) =>
    commitOnce(input, context, async (batch) => {
      const { amount } = input;
      const snapshots = await readCorrectionSnapshots(context.database, input.transactionId);
      const spend = parseSnapshot(snapshots.sourceSnapshot);
      if (spend.type !== "spend") {
        throw cardRefusals.notASpend(spend);
      }
      const refundableAmount = getRefundableAmount(spend);
      if (amount > refundableAmount) {
        throw cardRefusals.refundTooLarge({ amount, refundableAmount });
      }

      const transactionId = addLedgerEntry(batch, context, snapshots.cardSnapshot, {
        type: "refund",
        amount,
        sourceTransactionId: spend.id,
        reservationId: spend.reservationId ?? null,
        description: spend.description ?? null,
      });
      writeIfUnchanged(batch, snapshots.sourceSnapshot, {
        refundedAmount: (spend.refundedAmount ?? 0) + amount,
      });
      await addCardAuditEvent(batch, context, parseSnapshot(snapshots.cardSnapshot), { amount });
      return { transactionId };
    }),
};
