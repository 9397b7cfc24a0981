/** Azerbaijani capitalises "i" as "İ", which toUpperCase and textTransform do not. */
export const toUpperCaseIn = (language, text) =>
  (language === "az" ? text.replace(/i/g, "İ") : text).toUpperCase();
