import { formatPhone, normalizePhone } from "./phone.js";

test.each([
  ["501234567", "+994501234567"],
  ["050-123-45-67", "+994501234567"],
  ["994501234567", "+994501234567"],
  ["00994501234567", "+994501234567"],
  ["+994 (050) 123 45 67", "+994501234567"],
  ["010 123 45 67", "+994101234567"],
  ["099 123 45 67", "+994991234567"],
  ["+7 916 123-45-67", "+79161234567"],
])("normalizePhone reads %s as %s", (text, expected) => {
  expect(normalizePhone(text)).toBe(expected);
});

test.each(["", "leyla", "050 123 45", "050 123 45 678", "9.94501E+11"])(
  "normalizePhone refuses %p",
  (text) => expect(normalizePhone(text)).toBeNull(),
);

test("formatPhone groups the digits", () => {
  expect(formatPhone("+994501234567")).toBe("+994 50 123 45 67");
});
