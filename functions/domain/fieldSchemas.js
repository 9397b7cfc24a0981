import * as v from "valibot";
import { isBusinessDate } from "./businessDate.js";
import { normalizePhone } from "./phone.js";

// Schemas are shared by the app's forms and the server. An issue's message is a key of
// `validation` in the app's translations.

/** 1,000,000 ₼, in qəpik. */
export const MAX_AMOUNT = 100_000_000;
export const MAX_NAME_LENGTH = 80;

/** Half of a surrogate pair, as left by a length limit that cut an emoji. Firestore rejects it. */
const LONE_SURROGATES = /[\ud800-\udfff]/gu;

export const createTextSchema = (maxLength) =>
  v.pipe(
    v.string("required"),
    v.transform((text) => text.replace(LONE_SURROGATES, "")),
    v.trim(),
    v.maxLength(maxLength, "tooLong"),
  );

export const createRequiredTextSchema = (maxLength) =>
  v.pipe(createTextSchema(maxLength), v.nonEmpty("required"));

export const createIntegerSchema = (minimum, maximum) =>
  v.pipe(
    v.number("notANumber"),
    v.integer("notAnInteger"),
    v.minValue(minimum, "tooSmall"),
    v.maxValue(maximum, "tooLarge"),
  );

/** Firestore reserves ids that start and end with two underscores. */
export const idSchema = v.pipe(v.string(), v.regex(/^(?!__.*__$)[\w-]{1,128}$/, "invalidId"));

export const businessDateSchema = v.pipe(
  v.string(),
  v.isoDate("invalidDate"),
  v.check(isBusinessDate, "invalidDate"),
);

/** Accepts an ISO 8601 string with a zone; outputs epoch milliseconds. */
export const timeSchema = v.pipe(v.string(), v.isoTimestamp(), v.transform(Date.parse), v.finite());

export const amountSchema = createIntegerSchema(0, MAX_AMOUNT);
export const positiveAmountSchema = createIntegerSchema(1, MAX_AMOUNT);

export const nameSchema = createRequiredTextSchema(MAX_NAME_LENGTH);

/** Accepts a phone as people type it; outputs E.164. */
export const phoneSchema = v.pipe(
  createRequiredTextSchema(40),
  v.transform(normalizePhone),
  v.string("invalidPhone"),
);

/** As phoneSchema, but outputs null for a blank field. */
export const optionalPhoneSchema = v.lazy((text) =>
  text?.trim()
    ? phoneSchema
    : v.pipe(
        v.any(),
        v.transform(() => null),
      ),
);
