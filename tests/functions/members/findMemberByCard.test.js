import { doorHost } from "../support/clubFixture.js";
import { getErrorCode, setUpTestServer } from "../support/createTestServer.js";

const server = setUpTestServer();

const findMember = (cardNumber = "9940 1200 7733 4821") =>
  server.callOperation("findMemberByCard", doorHost, { cardNumber });

test("finds the holder of a number typed in groups", async () => {
  expect(await findMember()).toEqual({
    userId: "leyla",
    memberCardId: "leyla-card",
    displayName: "Leyla Məmmədova",
  });
});

test.each([
  ["9940120077330000", "unknownCardNumber"],
  ["4821", "invalidInput"],
])("refuses the number %s as %s", async (cardNumber, expectedCode) => {
  expect(await getErrorCode(findMember(cardNumber))).toBe(expectedCode);
});

test.each([
  ["memberCards/leyla-card", { blocked: true }, "cardBlocked"],
  ["users/leyla", { disabled: true }, "memberDisabled"],
])("refuses when %s has %j", async (path, fields, expectedCode) => {
  await server.database.doc(path).update(fields);

  expect(await getErrorCode(findMember())).toBe(expectedCode);
});

test("does not find a deleted member's card", async () => {
  await server.database.doc("users/leyla").delete();

  expect(await getErrorCode(findMember())).toBe("unknownCardNumber");
});
