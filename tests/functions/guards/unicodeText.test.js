import { doorHost, guest } from "../support/clubFixture.js";
import { getErrorCode, setUpTestServer } from "../support/createTestServer.js";
import { createReservationRequests } from "../support/reservationRequests.js";

const server = setUpTestServer();
const { bookTable, checkIn, readReservation } = createReservationRequests(server);

test("a note loses the half of an emoji that it ends with", async () => {
  const reservationId = await bookTable(guest, { note: "Cake 🎂\ud83c" });

  expect((await readReservation(reservationId)).note).toBe("Cake 🎂");
});

test("a member's name may hold an emoji", async () => {
  const member = { clientRequestId: "request-1", displayName: "Anar🎂", phone: "0703456789" };

  const { userId } = await server.callOperation("createMember", doorHost, member);

  expect((await server.readDocument(`users/${userId}`)).searchTokens).toContain("anar🎂");
});

test.each([
  [400, "unknownCode"],
  [401, "invalidInput"],
])("a scanned code of %i three-byte characters gets %s", async (length, expectedErrorCode) => {
  expect(await getErrorCode(checkIn({ scannedCode: "₼".repeat(length) }))).toBe(expectedErrorCode);
});
