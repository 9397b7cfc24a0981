const { PluralRules } = Intl;

/** Loads i18n as Hermes would: with no Intl.PluralRules. */
const loadI18nWithoutPluralRules = () => {
  jest.resetModules();
  delete Intl.PluralRules;
  return require("./i18n").default;
};

afterEach(() => {
  Intl.PluralRules = PluralRules;
});

test.each([
  [1, "1 гость"],
  [2, "2 гостя"],
  [5, "5 гостей"],
  [21, "21 гость"],
])("declines %i guests in Russian without Intl.PluralRules", (count, expected) => {
  const i18n = loadI18nWithoutPluralRules();
  expect(i18n.t("common.guestCount", { count, lng: "ru" })).toBe(expected);
});
