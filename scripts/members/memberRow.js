import { ROLLOVER_HOUR, getTimeOnBusinessDate } from "@khazri/domain/businessDate";
import { businessDateSchema, nameSchema, phoneSchema } from "@khazri/domain/fieldSchemas";
import { cardNumberSchema, usernameSchema } from "@khazri/domain/memberSchemas";
import { createMoneyInputSchema } from "@khazri/domain/money";
import * as v from "valibot";
import { getColumnLabel } from "./memberTable.js";

const CAUSES = {
  required: "is empty",
  tooLong: "is too long",
  amountTooLarge: "is too large",
  lostLetters: 'has "?" where a letter was lost; save the original sheet as "CSV UTF-8"',
  rounded: "was rounded by the spreadsheet; format the column as text and enter it again",
  invalidPhone: "is not a phone number",
  severalPhones: "has text besides one phone number",
  invalidUsername: "must be 3 to 30 Latin letters, digits, dots or underscores, a letter first",
  usernameReserved: "is reserved",
  invalidCardNumber: "must have 16 digits",
  invalidAmount: "must be a non-negative amount of manat, such as 1250 or 12,50",
  invalidDate: "must be a date such as 2026-03-31 or 31.03.2026",
};

const SCIENTIFIC_NOTATION = /^\d([.,]\d+)?E\+?\d+$/i;
const TIME_OF_DAY = /[ T]\d{1,2}:\d{2}(:\d{2})?$/;
const YEAR_FIRST_DATE = /^(\d{4})[./](\d{2})[./](\d{2})$/;
const DAY_FIRST_DATE = /^(\d{1,2})\.(\d{1,2})\.(\d{4})$/;

const unroundedSchema = v.pipe(
  v.string(),
  v.check((text) => !SCIENTIFIC_NOTATION.test(text), "rounded"),
);

const toIsoDate = (text) =>
  text
    .replace(TIME_OF_DAY, "")
    .replace(YEAR_FIRST_DATE, "$1-$2-$3")
    .replace(DAY_FIRST_DATE, (_date, day, month, year) =>
      [year, month.padStart(2, "0"), day.padStart(2, "0")].join("-"),
    );

const dateSchema = v.pipe(
  v.string(),
  v.transform(toIsoDate),
  businessDateSchema,
  v.transform((date) => getTimeOnBusinessDate(date, ROLLOVER_HOUR)),
);

/** An empty cell gives null. */
const createOptionalSchema = (schema) =>
  v.pipe(
    v.string(),
    v.transform((text) => text || null),
    v.nullable(schema),
  );

const rowSchema = v.object({
  name: v.pipe(nameSchema, v.excludes("?", "lostLetters")),
  phone: v.pipe(unroundedSchema, v.regex(/^[^,;/]*$/, "severalPhones"), phoneSchema),
  username: usernameSchema,
  cardNumber: createOptionalSchema(v.pipe(unroundedSchema, cardNumberSchema)),
  balance: createOptionalSchema(createMoneyInputSchema()),
  purchasedAt: createOptionalSchema(dateSchema),
});

const describeIssue = (fields, { path: [{ key }], message }) =>
  [getColumnLabel(key), fields[key] && `"${fields[key]}"`, CAUSES[message]]
    .filter(Boolean)
    .join(" ");

/** Returns `{ values }` for a valid row of parseMemberTable, and `{ causes }` for any other. */
export const parseMemberRow = ({ fields, strayCells }) => {
  if (strayCells.length > 0) {
    return {
      causes: [`"${strayCells[0]}" is under no header; quote a value that holds the delimiter`],
    };
  }
  const { issues, output } = v.safeParse(rowSchema, fields, { abortPipeEarly: true });
  if (issues) {
    return { causes: issues.map((issue) => describeIssue(fields, issue)) };
  }
  if (output.balance > 0 && !output.cardNumber) {
    return { causes: [`balance "${fields.balance}" needs a card number`] };
  }
  return { values: output };
};
