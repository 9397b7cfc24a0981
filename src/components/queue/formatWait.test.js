import i18n from "@i18n/i18n";
import formatWait from "./formatWait";

test.each([
  [59, "59 min"],
  [60, "1 h"],
  [135, "2 h 15 min"],
])("formats %i minutes as %s", (waitMinutes, expectedText) => {
  expect(formatWait(waitMinutes, i18n.t)).toBe(expectedText);
});
