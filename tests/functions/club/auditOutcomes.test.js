import { guest, manager } from "../support/clubFixture.js";
import { DEFAULT_NOW, setUpTestServer } from "../support/createTestServer.js";

const server = setUpTestServer();

const member = { userId: guest.id };
const card = { memberCardId: "card" };
const menuItem = { menuItemId: "item" };
const table = { tableId: "T12", businessDate: "2027-01-16" };

beforeEach(async () => {
  await server.database.doc("memberCards/card").set({ ...member, cardNumber: "9940000000000001" });
  await server.database.doc("menuItems/item").set({ name: "Ayran", available: true });
});

/** Sends each of `requests` a second after the one before, and resolves with the last outcome. */
const getLastOutcome = async (operationName, requests) => {
  for (const [index, request] of requests.entries()) {
    await server.callOperation(operationName, manager, request, {
      now: DEFAULT_NOW + index * 1000,
    });
  }
  const events = await server.readCollection("auditEvents");
  return events.sort((first, second) => second.at - first.at)[0].outcome;
};

describe.each([
  ["setCardBlocked", card, "blocked", true, "blocked", "unblocked"],
  ["setTableBlocked", table, "isBlocked", true, "blocked", "unblocked"],
  ["setMemberDisabled", member, "disabled", true, "disabled", "enabled"],
  ["setMenuItemAvailability", menuItem, "available", false, "soldOut", "available"],
  ["updateReservationSettings", {}, "mobileReservationEnabled", false, "bookingOff", "bookingOn"],
])("%s", (operationName, subject, fieldName, value, expectedOutcome, expectedReverseOutcome) => {
  const request = { ...subject, [fieldName]: value };

  test(`records ${expectedOutcome}`, async () => {
    expect(await getLastOutcome(operationName, [request])).toBe(expectedOutcome);
  });

  test(`records ${expectedReverseOutcome}`, async () => {
    const requests = [request, { ...subject, [fieldName]: !value }];
    expect(await getLastOutcome(operationName, requests)).toBe(expectedReverseOutcome);
  });
});

test.each([
  ["staff", { role: "admin" }],
  ["manager", { role: "admin", isRestricted: false }],
  ["guest", { role: "guest" }],
])("setMemberRole records %s", async (expectedOutcome, fields) => {
  expect(await getLastOutcome("setMemberRole", [{ ...member, ...fields }])).toBe(expectedOutcome);
});

test("an edit of several settings has no outcome", async () => {
  const request = { mobileReservationEnabled: false, maxDaysAhead: 30 };
  expect(await getLastOutcome("updateReservationSettings", [request])).toBeNull();
});
