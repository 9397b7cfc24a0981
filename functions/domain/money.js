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
