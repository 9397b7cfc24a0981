import { DEFAULT_LANGUAGE, LANGUAGES } from "@khazri/domain/languages";

const [systemLanguageCode] = Intl.DateTimeFormat().resolvedOptions().locale.split("-");

export const getSystemLanguage = () =>
  LANGUAGES.includes(systemLanguageCode) ? systemLanguageCode : DEFAULT_LANGUAGE;
