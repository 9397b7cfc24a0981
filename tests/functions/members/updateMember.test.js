import {
  PASSWORD,
  getSignInOutcome,
  member,
  setUpAccountServer,
} from "../accounts/accountSupport.js";
import { buildMemberCard, manager, writeDocuments } from "../support/clubFixture.js";
import { getErrorCode } from "../support/createTestServer.js";

const server = setUpAccountServer();

const updateMember = (overrides) =>
  server.callOperation("updateMember", manager, {
    userId: member.id,
    displayName: member.displayName,
    phone: member.phone,
    ...overrides,
  });

test("moves sign-in to the new phone", async () => {
  await updateMember({ phone: "070 345 67 89" });

  expect(await getSignInOutcome(server, "0703456789", PASSWORD)).toBe("accepted");
  expect(await getSignInOutcome(server, "0507654321", PASSWORD)).toBe("invalidCredentials");
});

test.each([
  [{}, "accepted"],
  [{ username: "" }, "invalidCredentials"],
  [{ username: "nigar.a" }, "invalidCredentials"],
])("after the change %j, the old username gives %s", async (overrides, expectedOutcome) => {
  await updateMember(overrides);

  expect(await getSignInOutcome(server, "nigar", PASSWORD)).toBe(expectedOutcome);
});

test("rebuilds the search tokens and keeps the card's", async () => {
  await writeDocuments(server.database, {
    memberCards: [buildMemberCard("card", { userId: member.id, cardNumber: "9940000000001111" })],
  });

  await updateMember({ displayName: "Nigar Quliyeva" });

  const { searchTokens } = await server.readDocument("users/nigar");
  expect(searchTokens).toEqual(expect.arrayContaining(["quliyeva", "1111"]));
  expect(searchTokens).not.toContain("eliyeva");
});

test("renames active reservations and not past ones", async () => {
  await writeDocuments(server.database, {
    reservations: [
      { id: "active", userId: member.id, status: "confirmed", guestName: "Nigar Əliyeva" },
      { id: "past", userId: member.id, status: "billCompleted", guestName: "Nigar Əliyeva" },
    ],
  });

  await updateMember({ displayName: "Nigar Quliyeva" });

  expect(await server.readCollection("reservations")).toMatchObject([
    { id: "active", guestName: "Nigar Quliyeva" },
    { id: "past", guestName: "Nigar Əliyeva" },
  ]);
});

test.each([
  [{ userId: "leyla" }, "phoneTaken"],
  [{ userId: "leyla", phone: "0501234567", username: "nigar" }, "usernameTaken"],
  [{ userId: "root" }, "rootProtected"],
  [{ userId: "missing" }, "memberNotFound"],
])("refuses %j as %s", async (overrides, expectedCode) => {
  expect(await getErrorCode(updateMember(overrides))).toBe(expectedCode);
});
