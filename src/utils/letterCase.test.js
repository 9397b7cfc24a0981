import { toUpperCaseIn } from "./letterCase";

test("keeps the dot of an Azerbaijani i and leaves ı without one", () => {
  expect(toUpperCaseIn("az", "sizin sıranız")).toBe("SİZİN SIRANIZ");
});

test("capitalises an English i without a dot", () => {
  expect(toUpperCaseIn("en", "Friday")).toBe("FRIDAY");
});
