import * as v from "valibot";
import { createIntegerSchema, createTextSchema, idSchema } from "./fieldSchemas.js";

export const MAX_NOTE_LENGTH = 300;
export const MAX_REASON_LENGTH = 200;
export const MAX_ORDER_LINE_COUNT = 50;
export const MAX_LINE_QTY = 99;

/** Bounds the input only; the table and the settings give the real limit. */
const MAX_GUEST_COUNT = 1000;

export const noteSchema = createTextSchema(MAX_NOTE_LENGTH);
export const cancellationReasonSchema = createTextSchema(MAX_REASON_LENGTH);
export const guestsSchema = createIntegerSchema(1, MAX_GUEST_COUNT);
export const qtySchema = createIntegerSchema(1, MAX_LINE_QTY);
export const expectedTotalSchema = createIntegerSchema(0, Number.MAX_SAFE_INTEGER);

const hasDistinctItems = (lines) =>
  new Set(lines.map((line) => line.menuItemId)).size === lines.length;

export const requestedLinesSchema = v.pipe(
  v.array(v.object({ menuItemId: idSchema, qty: qtySchema })),
  v.maxLength(MAX_ORDER_LINE_COUNT, "tooLong"),
  v.check(hasDistinctItems),
);
