import * as v from "valibot";
import {
  cardNumberSchema,
  memberSchema,
  newPasswordSchema,
  usernameSchema,
} from "./memberSchemas.js";

const getIssueMessage = (schema, input) => v.safeParse(schema, input).issues?.[0].message;

test.each([
  [" Leyla.M ", "leyla.m"],
  ["İlqar", "ilqar"],
  ["ılqar", "ilqar"],
  ["", null],
  [null, null],
])("username %p is stored as %p", (input, expected) => {
  expect(v.parse(usernameSchema, input)).toBe(expected);
});

test.each([
  ["ROOT", "usernameReserved"],
  ["ab", "invalidUsername"],
  ["0501234567", "invalidUsername"],
  ["leyla m", "invalidUsername"],
  ["лейла", "invalidUsername"],
])("username %p is refused as %s", (input, expectedMessage) => {
  expect(getIssueMessage(usernameSchema, input)).toBe(expectedMessage);
});

test.each([
  ["1234567", "passwordTooShort"],
  ["12345678", undefined],
  ["a".repeat(129), "tooLong"],
])("new password %p gives the issue %p", (input, expectedMessage) => {
  expect(getIssueMessage(newPasswordSchema, input)).toBe(expectedMessage);
});

test("a password keeps its spaces", () => {
  expect(v.parse(newPasswordSchema, " north wind ")).toBe(" north wind ");
});

test("a member needs no username", () => {
  expect(v.parse(memberSchema, { displayName: "Əli", phone: "501234567" })).toEqual({
    displayName: "Əli",
    phone: "+994501234567",
    username: null,
  });
});

test.each(["9940 1200 7733 4821", "9940-1200-7733-4821", " 9940120077334821 "])(
  "card number %p is read as its digits",
  (input) => expect(v.parse(cardNumberSchema, input)).toBe("9940120077334821"),
);

test.each(["994012007733482", "99401200773348210", "9.994E+15"])(
  "card number %p is refused",
  (input) => expect(getIssueMessage(cardNumberSchema, input)).toBe("invalidCardNumber"),
);
