// Hermes has no Intl.PluralRules, which i18next needs for Russian.
import "intl-pluralrules";
import { createInstance } from "i18next";
import { initReactI18next } from "react-i18next";
import { DEFAULT_LANGUAGE, LANGUAGES } from "@khazri/domain/languages";
import * as messageGroups from "./messages";
import { getSystemLanguage } from "./systemLanguage";

const collectMessages = (language) =>
  Object.fromEntries(
    Object.entries(messageGroups).map(([groupName, group]) => [groupName, group[language]]),
  );

const i18n = createInstance();

i18n.use(initReactI18next).init({
  resources: Object.fromEntries(
    LANGUAGES.map((language) => [language, { translation: collectMessages(language) }]),
  ),
  lng: getSystemLanguage(),
  fallbackLng: DEFAULT_LANGUAGE,
  initAsync: false,
  // React Native renders text as text, so HTML escaping would only corrupt names.
  interpolation: { escapeValue: false },
});

export default i18n;
