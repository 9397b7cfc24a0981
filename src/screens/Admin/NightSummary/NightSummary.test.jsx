import { screen } from "@testing-library/react-native";
import { getResourceKey } from "@redux/resourceKey";
import {
  buildManagerProfile,
  buildReservation,
  buildTransaction,
  NOW,
} from "@tests/app/support/builders";
import { FAILED, LOADING, renderScreen } from "@tests/app/support/renderScreen";
import NightSummary from "./NightSummary";

const params = { businessDate: "2027-01-16" };

const renderSummary = ({ reservations = [], transactions = [], events = [], isOffline } = {}) =>
  renderScreen(NightSummary, {
    params,
    isOffline,
    resources: {
      profile: buildManagerProfile(),
      [getResourceKey("nightReservations", params)]: reservations,
      [getResourceKey("nightTransactions", params)]: transactions,
      [getResourceKey("auditEvents", params)]: events,
    },
  });

const renderEvent = (fields) =>
  renderSummary({
    events: [
      { id: "event", actorName: "Rauf", subjectLabel: "T12", amount: null, at: NOW, ...fields },
    ],
  });

test.each([
  "Takings: 213.00 ₼",
  "Bills by card: 150.00 ₼",
  "Bills at the till: 48.00 ₼",
  "Bar charges: 20.00 ₼",
  "Refunds: −5.00 ₼",
  "Top-ups: 500.00 ₼",
  "Parties: 1",
  "Guests: 4",
  "No-shows: 1",
])("shows %s", async (expectedLabel) => {
  await renderSummary({
    reservations: [
      buildReservation({ status: "billCompleted", cardAmount: 15000, tillAmount: 4800 }),
      buildReservation({ id: "no-show", status: "noShow" }),
    ],
    transactions: [
      buildTransaction(),
      buildTransaction({ type: "spend", amount: 2000 }),
      buildTransaction({ type: "refund", amount: 500 }),
    ],
  });
  expect(screen.getByLabelText(expectedLabel)).toBeOnTheScreen();
});

test("opens an open bill", async () => {
  const { user, getCurrentRoute } = await renderSummary({
    reservations: [buildReservation({ status: "seated" })],
  });
  await user.press(screen.getByText("Leyla Məmmədova"));
  expect(getCurrentRoute()).toMatchObject({
    name: "Bill",
    params: { reservationId: "reservation-1" },
  });
});

test.each([
  ["Table blocked for a night", { action: "setTableBlocked", outcome: "blocked" }],
  ["Table unblocked", { action: "setTableBlocked", outcome: "unblocked" }],
  ["T12 · 198.00 ₼", { action: "completeBill", amount: 19800 }],
  [
    "T12 · seats, minimum spend",
    { action: "updateTable", outcome: null, changedFields: ["seats", "minSpend"] },
  ],
  ["Deleted account", { action: "undoCheckIn", actorName: "" }],
  ["Other action", { action: "addedInLaterRelease" }],
])('writes "%s" for an event', async (expectedText, fields) => {
  await renderEvent(fields);
  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test("steps to the previous night", async () => {
  const { user } = await renderSummary();
  await user.press(screen.getByRole("button", { name: "Previous night" }));
  expect(screen.getByRole("button", { name: "Fri 15 Jan" })).toBeOnTheScreen();
});

test("does not step past tonight", async () => {
  await renderSummary();
  expect(screen.getByRole("button", { name: "Next night" })).toBeDisabled();
});

test("says when no admin did anything", async () => {
  await renderSummary();
  expect(screen.getByText("Nothing recorded on this night")).toBeOnTheScreen();
});

test("shows a skeleton while loading", async () => {
  await renderSummary({ reservations: LOADING });
  expect(screen.getByLabelText("Loading")).toBeOnTheScreen();
});

test("says when loading fails", async () => {
  await renderSummary({ reservations: FAILED });
  expect(screen.getByText("That didn’t load")).toBeOnTheScreen();
});

test("says when it is offline with nothing loaded", async () => {
  await renderSummary({ reservations: LOADING, isOffline: true });
  expect(screen.getByText("No connection")).toBeOnTheScreen();
});
