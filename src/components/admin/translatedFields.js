import { createRequiredTextSchema, createTextSchema } from "@khazri/domain/fieldSchemas";
import { LANGUAGES } from "@khazri/domain/languages";

// A form is flat, so it holds each translated text as one input per language: `title_az`.

export const getInputName = (fieldName, language) => `${fieldName}_${language}`;

/** Returns `{ [inputName]: getValue(language) }` for every language. */
export const mapInputs = (fieldName, getValue) =>
  Object.fromEntries(
    LANGUAGES.map((language) => [getInputName(fieldName, language), getValue(language)]),
  );

/** Returns the languages in which any of `fieldNames` has text. */
export const listFilledLanguages = (values, fieldNames) =>
  LANGUAGES.filter((language) =>
    fieldNames.some((fieldName) => values[getInputName(fieldName, language)].trim()),
  );

/**
 * Schema entries for texts that go together, given as `{ fieldName: maxLength }`. A language has all of
 * them or none. While every language is blank, `defaultLanguage` is the required one.
 */
export const createTranslatedEntries = (values, maxLengthByField, defaultLanguage) => {
  const filledLanguages = listFilledLanguages(values, Object.keys(maxLengthByField));
  const requiredLanguages = filledLanguages.length > 0 ? filledLanguages : [defaultLanguage];
  const entriesByField = Object.entries(maxLengthByField).map(([fieldName, maxLength]) =>
    mapInputs(fieldName, (language) =>
      requiredLanguages.includes(language)
        ? createRequiredTextSchema(maxLength)
        : createTextSchema(maxLength),
    ),
  );
  return Object.assign({}, ...entriesByField);
};
