import * as v from "valibot";
import {
  amountSchema,
  businessDateSchema,
  idSchema,
  nameSchema,
  phoneSchema,
  positiveAmountSchema,
  timeSchema,
} from "./fieldSchemas.js";

const schemas = {
  amountSchema,
  businessDateSchema,
  idSchema,
  nameSchema,
  phoneSchema,
  positiveAmountSchema,
  timeSchema,
};

test.each([
  ["nameSchema", "  Leyla ", "Leyla"],
  ["phoneSchema", "050 123 45 67", "+994501234567"],
  ["timeSchema", "2027-01-17T00:30:00+04:00", 1800131400000],
  ["amountSchema", 0, 0],
  ["businessDateSchema", "2028-02-29", "2028-02-29"],
])("%s parses %p as %p", (schemaName, input, expected) => {
  expect(v.parse(schemas[schemaName], input)).toBe(expected);
});

test.each([
  ["nameSchema", "   ", "required"],
  ["nameSchema", "a".repeat(81), "tooLong"],
  ["phoneSchema", "", "required"],
  ["phoneSchema", "050 123", "invalidPhone"],
  ["idSchema", "users/root", "invalidId"],
  ["idSchema", "__reserved__", "invalidId"],
  ["businessDateSchema", "2027-02-30", "invalidDate"],
  ["amountSchema", 12.5, "notAnInteger"],
  ["amountSchema", 100_000_001, "tooLarge"],
  ["positiveAmountSchema", 0, "tooSmall"],
])("%s refuses %p as %s", (schemaName, input, expectedMessage) => {
  expect(v.safeParse(schemas[schemaName], input).issues[0].message).toBe(expectedMessage);
});

test("timeSchema refuses a time without a zone", () => {
  expect(v.is(timeSchema, "2027-01-17T00:30:00")).toBe(false);
});
