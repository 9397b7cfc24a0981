import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";
import { LANGUAGES } from "@khazri/domain/languages";
import * as messageGroups from "./messages";

const PLURAL_SUFFIX = /(_ordinal)?_(zero|one|two|few|many|other)$/;
const GROUP_PATTERN = Object.keys(messageGroups).join("|");

/** Returns `[key, text]` for every message under `node`. */
const flattenMessages = (node, prefix) =>
  typeof node === "string" || Array.isArray(node)
    ? [[prefix, String(node)]]
    : Object.entries(node).flatMap(([name, child]) => flattenMessages(child, `${prefix}.${name}`));

const listMessages = (language) =>
  Object.entries(messageGroups).flatMap(([name, group]) => flattenMessages(group[language], name));

const listKeys = (language) =>
  [...new Set(listMessages(language).map(([key]) => key.replace(PLURAL_SUFFIX, "")))].sort();

const listPlaceholders = (language) => {
  const placeholders = listMessages(language).flatMap(([key, text]) =>
    [...text.matchAll(/{{(\w+)/g)].map(([, name]) => `${key.replace(PLURAL_SUFFIX, "")}:${name}`),
  );
  return [...new Set(placeholders)].filter((item) => !item.endsWith(":count")).sort();
};

const sourceDirectory = path.join(__dirname, "..");
const sourceText = readdirSync(sourceDirectory, { recursive: true })
  .filter((fileName) => /(?<!\.test)\.jsx?$/.test(fileName))
  .map((fileName) => readFileSync(path.join(sourceDirectory, fileName), "utf8"))
  .join("\n");

const findInSource = (pattern) => [...sourceText.matchAll(pattern)].map(([, match]) => match);

const literalKeys = findInSource(new RegExp(`"((?:${GROUP_PATTERN})\\.[\\w.]+)"`, "g"));
const keyPrefixes = findInSource(new RegExp(`\`((?:${GROUP_PATTERN})\\.[\\w.]*)\\$\\{`, "g"));

describe.each(["az", "ru"])("%s", (language) => {
  test("has the same keys as English", () => {
    expect(listKeys(language)).toEqual(listKeys("en"));
  });

  test("has the same placeholders as English", () => {
    expect(listPlaceholders(language)).toEqual(listPlaceholders("en"));
  });
});

test.each(LANGUAGES)("%s has every form of each plural", (language) => {
  const keys = listMessages(language).map(([key]) => key);
  const { pluralCategories } = new Intl.PluralRules(language).resolvedOptions();
  const expectedKeys = keys
    .filter((key) => /(?<!_ordinal)_other$/.test(key))
    .flatMap((key) => pluralCategories.map((category) => key.replace(/other$/, category)));
  expect(expectedKeys.filter((key) => !keys.includes(key))).toEqual([]);
});

test("every key that the source names exists", () => {
  const keys = listKeys("en");
  expect(literalKeys.filter((key) => !keys.includes(key))).toEqual([]);
});

test("every key is named in the source", () => {
  const isUsed = (key) =>
    key.startsWith("calendar.") ||
    literalKeys.includes(key) ||
    keyPrefixes.some((prefix) => key.startsWith(prefix));
  expect(listKeys("en").filter((key) => !isUsed(key))).toEqual([]);
});
