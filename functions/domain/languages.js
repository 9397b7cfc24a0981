export const LANGUAGES = ["az", "en", "ru"];
export const DEFAULT_LANGUAGE = "az";

/** Returns `document[fieldName]` in `language`, or the plain field if it has no translation. */
export const getTranslatedField = (document, fieldName, language) =>
  document.translations?.[language]?.[fieldName] || document[fieldName];
