import { abbreviateName, getFirstName } from "./personName";

test("the first name is the first word", () => {
  expect(getFirstName(" İlqar  Qasımov ")).toBe("İlqar");
});

test.each([
  ["Leyla Məmmədova", "Leyla M."],
  ["Анна Сергеевна Каримова", "Анна К."],
  ["Administrator", "Administrator"],
  ["", ""],
])("abbreviates %j to %j", (displayName, expectedName) => {
  expect(abbreviateName(displayName)).toBe(expectedName);
});
