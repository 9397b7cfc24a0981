import * as v from "valibot";
import {
  imageUrlSchema,
  MAX_ANNOUNCEMENT_BODY_LENGTH,
  MAX_ANNOUNCEMENT_TITLE_LENGTH,
} from "@khazri/domain/clubSchemas";
import {
  createTranslatedEntries,
  getInputName,
  listFilledLanguages,
  mapInputs,
} from "@components/admin/translatedFields";

export const MAX_LENGTHS = {
  title: MAX_ANNOUNCEMENT_TITLE_LENGTH,
  body: MAX_ANNOUNCEMENT_BODY_LENGTH,
};

export const TEXT_FIELDS = Object.keys(MAX_LENGTHS);

export const EMPTY_VALUES = {
  ...mapInputs("title", () => ""),
  ...mapInputs("body", () => ""),
  imageUrl: "",
};

export const createAnnouncementFormSchema = (defaultLanguage) =>
  v.lazy((values) =>
    v.object({
      ...createTranslatedEntries(values, MAX_LENGTHS, defaultLanguage),
      imageUrl: imageUrlSchema,
    }),
  );

export const getTexts = (values, language) => ({
  title: values[getInputName("title", language)],
  body: values[getInputName("body", language)],
});

/** Returns the fields of sendAnnouncement. The first filled language is the fallback. */
export const toAnnouncementFields = (values) => {
  const languages = listFilledLanguages(values, TEXT_FIELDS);
  return {
    ...getTexts(values, languages[0]),
    imageUrl: values.imageUrl,
    translations: Object.fromEntries(
      languages.map((language) => [language, getTexts(values, language)]),
    ),
  };
};
