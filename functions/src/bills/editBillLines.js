import {
  idSchema,
  MAX_AMOUNT,
  nameSchema,
  positiveAmountSchema,
} from "@khazri/domain/fieldSchemas";
import { qtySchema } from "@khazri/domain/reservationSchemas";
import { calculateShortfall } from "@khazri/domain/totals";
import * as v from "valibot";
import { commitOnce } from "../core/commitOnce.js";
import { writeIfUnchanged } from "../core/conflicts.js";
import { deriveId } from "../core/documents.js";
import { readPricedLines } from "../reservations/orderPricing.js";
import {
  addLine,
  applyShortfall,
  createCustomLine,
  isShortfallLine,
  refreshShortfall,
  setLineQty,
} from "./billLines.js";
import { billRefusals } from "./billRefusals.js";
import { addBillAuditEvent, readOpenBill, rebuildBill } from "./openBill.js";

/** The shortfall line is not counted. */
const MAX_BILL_LINE_COUNT = 150;

const requestFields = { clientRequestId: idSchema, reservationId: idSchema };

const describeLine = ({ name, qty, unitPrice }) => ({
  lineLabel: `${qty} × ${name}`,
  amount: qty * unitPrice,
});

/**
 * Commits the lines that `editLines` derives from the stored ones, so concurrent edits all apply.
 *
 * @param {(reservation: object) => { orderLines: object[], auditedChange: object }} editLines
 */
const commitLineEdit = (input, context, editLines) =>
  commitOnce(input, context, async (batch) => {
    const { reservation, snapshot } = await readOpenBill(context, input.reservationId);
    const { orderLines, auditedChange } = await editLines(reservation);
    const bill = rebuildBill(reservation, {
      orderLines: refreshShortfall(orderLines, reservation.minSpend),
    });
    writeIfUnchanged(batch, snapshot, bill);
    addBillAuditEvent(batch, context, reservation, auditedChange);
  });

const buildRequestedLine = async (input, { database, caller }) => {
  const { menuItemId, name, qty, unitPrice } = input;
  const lineId = deriveId(caller.id, input.clientRequestId);
  if (!menuItemId) {
    return createCustomLine({ lineId, name, qty, unitPrice });
  }
  const [menuLine] = await readPricedLines(database, database, [{ menuItemId, qty }]);
  return { ...menuLine, lineId };
};

const assertWithinBillLimits = (reservation, orderLines) => {
  const orderedLines = orderLines.filter((line) => !isShortfallLine(line));
  const { subtotal } = rebuildBill(reservation, { orderLines: orderedLines });
  if (orderedLines.length > MAX_BILL_LINE_COUNT || subtotal > MAX_AMOUNT) {
    throw billRefusals.billTooLarge({ lineCount: orderedLines.length, subtotal });
  }
};

const isMenuOrCustomLine = ({ menuItemId, name, unitPrice }) =>
  menuItemId ? !name && !unitPrice : Boolean(name && unitPrice);

export const addBillLine = {
  access: "admin",
  schema: v.pipe(
    v.object({
      ...requestFields,
      menuItemId: v.nullish(idSchema),
      qty: v.nullish(qtySchema, 1),
      name: v.nullish(nameSchema),
      unitPrice: v.nullish(positiveAmountSchema),
    }),
    v.check(isMenuOrCustomLine),
  ),
  handler: (input, context) =>
    commitLineEdit(input, context, async (reservation) => {
      const line = await buildRequestedLine(input, context);
      const orderLines = addLine(reservation.orderLines, line);
      assertWithinBillLimits(reservation, orderLines);
      return { orderLines, auditedChange: describeLine(line) };
    }),
};

export const removeBillLine = {
  access: "admin",
  schema: v.object({ ...requestFields, lineId: idSchema, qty: v.nullish(qtySchema) }),
  handler: (input, context) =>
    commitLineEdit(input, context, ({ orderLines }) => {
      const line = orderLines.find(({ lineId }) => lineId === input.lineId);
      const qty = input.qty ?? line?.qty;
      if (!line || qty > line.qty) {
        throw billRefusals.billLineChanged(input);
      }
      return {
        orderLines: setLineQty(orderLines, line.lineId, line.qty - qty),
        auditedChange: describeLine({ ...line, qty }),
      };
    }),
};

export const addMinimumSpendShortfall = {
  access: "admin",
  schema: v.object(requestFields),
  handler: (input, context) =>
    commitLineEdit(input, context, (reservation) => {
      const amount = calculateShortfall(reservation);
      if (amount === 0) {
        throw billRefusals.noShortfall(reservation);
      }
      return {
        orderLines: applyShortfall(reservation.orderLines, reservation.minSpend),
        auditedChange: { amount },
      };
    }),
};
