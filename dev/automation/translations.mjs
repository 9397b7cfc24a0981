import { readdirSync } from "node:fs";
import path from "node:path";
import { LANGUAGES } from "@khazri/domain/languages";
import { createInstance } from "i18next";
import { readJsonFile } from "../stack/settings.mjs";

const MESSAGES_DIRECTORY = "src/i18n/messages";

const readMessages = (language) =>
  Object.fromEntries(
    readdirSync(MESSAGES_DIRECTORY)
      .filter((fileName) => fileName.endsWith(".json"))
      .map((fileName) => [
        path.parse(fileName).name,
        readJsonFile(path.join(MESSAGES_DIRECTORY, fileName))[language],
      ]),
  );

const i18n = createInstance();
i18n.init({
  resources: Object.fromEntries(
    LANGUAGES.map((language) => [language, { translation: readMessages(language) }]),
  ),
  initAsync: false,
  interpolation: { escapeValue: false },
  parseMissingKeyHandler: (key) => {
    throw new Error(`No file in ${MESSAGES_DIRECTORY} has the key "${key}".`);
  },
});

/** The first segment of every translation key. */
export const MESSAGE_GROUPS = Object.keys(readMessages(LANGUAGES[0]));

/** Returns the app's `t(key, values)` for `language`. */
export const createTranslator = (language) => i18n.getFixedT(language);
