import { amountSchema, idSchema } from "@khazri/domain/fieldSchemas";
import * as v from "valibot";
import { runConditionalBatch, writeIfUnchanged } from "../core/conflicts.js";
import { addBillAuditEvent, readOpenBill, rebuildBill } from "./openBill.js";

export const adjustBill = {
  access: "manager",
  schema: v.object({
    reservationId: idSchema,
    discount: v.nullish(amountSchema),
    serviceChargeCancelled: v.nullish(v.boolean()),
  }),
  handler: (input, context) =>
    runConditionalBatch(context, async (batch) => {
      const { reservation, snapshot } = await readOpenBill(context, input.reservationId);
      const bill = rebuildBill(reservation, {
        discount: input.discount ?? reservation.discount,
        serviceChargeCancelled: input.serviceChargeCancelled ?? reservation.serviceChargeCancelled,
      });
      if (
        bill.discount === reservation.discount &&
        bill.serviceChargeCancelled === reservation.serviceChargeCancelled
      ) {
        return;
      }

      writeIfUnchanged(batch, snapshot, bill);
      const waivedAmount = bill.subtotal + bill.serviceCharge - bill.total;
      addBillAuditEvent(batch, context, reservation, { amount: waivedAmount });
    }),
};
