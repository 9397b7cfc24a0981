import { getTranslatedField } from "./languages.js";

describe("getTranslatedField", () => {
  const hall = { name: "Main", translations: { ru: { name: "Главный" }, az: { name: "" } } };

  it.each([
    ["ru", "Главный"],
    ["az", "Main"],
    ["en", "Main"],
  ])("reads the name in %s as %s", (language, expectedName) => {
    expect(getTranslatedField(hall, "name", language)).toBe(expectedName);
  });
});
