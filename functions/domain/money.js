import * as v from "valibot";
import { MAX_AMOUNT } from "./fieldSchemas.js";

const NO_BREAK_SPACE = "\u00A0";
const MINUS_SIGN = "\u2212";

const SEPARATORS = {
  az: { group: ".", decimal: "," },
  en: { group: ",", decimal: "." },
  ru: { group: NO_BREAK_SPACE, decimal: "," },
};

/** Formats `amount` (qəpik) with no currency sign. `isCompact` drops a zero fraction. */
export const formatAmount = (amount, language, { isCompact = false } = {}) => {
  const { group, decimal } = SEPARATORS[language];
  const sign = amount < 0 ? MINUS_SIGN : "";
  const qepik = Math.abs(amount) % 100;
  const manat = String(Math.floor(Math.abs(amount) / 100)).replace(/\B(?=(\d{3})+$)/g, group);
  if (isCompact && qepik === 0) {
    return `${sign}${manat}`;
  }
  return `${sign}${manat}${decimal}${String(qepik).padStart(2, "0")}`;
};

export const formatMoney = (amount, language, options) =>
  `${formatAmount(amount, language, options)}${NO_BREAK_SPACE}₼`;

const CURRENCY_SUFFIX = /\s*(₼|AZN)$/i;

// Each pattern captures the manat and the qəpik. A lone separator before three digits ("1.234")
// matches none: it groups thousands in one language and starts the fraction in another.
const MONEY_PATTERNS = [
  /^(\d+)(?:[.,](\d{1,2}))?$/,
  /^(\d{1,3}(?:\s\d{3})+)(?:[.,](\d{1,2}))?$/,
  /^(\d{1,3}(?:,\d{3})+)\.(\d{1,2})$/,
  /^(\d{1,3}(?:\.\d{3})+),(\d{1,2})$/,
];

/** Returns typed manat as qəpik, or null if `text` is not one unambiguous, non-negative amount. */
export const parseMoneyInput = (text) => {
  const numberText = text.trim().replace(CURRENCY_SUFFIX, "");
  const match = MONEY_PATTERNS.map((pattern) => pattern.exec(numberText)).find(Boolean);
  if (!match) {
    return null;
  }
  const [, manat, qepik = ""] = match;
  const amount = Number(manat.replace(/\D/g, "") + qepik.padEnd(2, "0"));
  return Number.isSafeInteger(amount) ? amount : null;
};

/** Returns `amount` (qəpik) as the text of an input: parseMoneyInput reads it back unchanged. */
export const formatMoneyInput = (amount, language) =>
  formatAmount(amount, language, { isCompact: true }).replaceAll(SEPARATORS[language].group, "");

/** Accepts money as people type it; outputs qəpik. `minimum` and `maximum` are qəpik. */
export const createMoneyInputSchema = ({ minimum = 0, maximum = MAX_AMOUNT } = {}) =>
  v.pipe(
    v.string("required"),
    v.trim(),
    v.nonEmpty("required"),
    v.transform(parseMoneyInput),
    v.number("invalidAmount"),
    v.minValue(minimum, "amountTooSmall"),
    v.maxValue(maximum, "amountTooLarge"),
  );
