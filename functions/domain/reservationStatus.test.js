import { parseBakuTime } from "../../tests/functions/support/clubFixture.js";
import { getActionError, getCheckInError } from "./reservationStatus.js";

const buildReservation = (status) => ({
  status,
  businessDate: "2027-01-16",
  startAt: parseBakuTime("2027-01-16 23:00"),
});

describe("getActionError after the deadline", () => {
  const now = parseBakuTime("2027-01-16 21:01");

  it.each([
    ["cancel", "confirmed", "deadlinePassed"],
    ["changeArrivalTime", "pending", "deadlinePassed"],
    ["updatePreOrder", "confirmed", "deadlinePassed"],
    ["updateGuestCount", "confirmed", null],
    ["cancel", "seated", "wrongStatus"],
    ["confirm", "pending", "wrongStatus"],
  ])("answers a guest's %s while %s with %s", (action, status, expectedError) => {
    const reservation = buildReservation(status);
    expect(getActionError(action, { reservation, now })).toBe(expectedError);
  });

  it.each([
    ["cancel", "seated", null],
    ["move", "seated", null],
    ["updatePreOrder", "seated", "wrongStatus"],
    ["cancel", "billCompleted", "wrongStatus"],
  ])("answers an admin's %s while %s with %s", (action, status, expectedError) => {
    const reservation = buildReservation(status);
    expect(getActionError(action, { reservation, now, isAdmin: true })).toBe(expectedError);
  });
});

describe("getCheckInError", () => {
  it.each([
    ["pending", "notConfirmed"],
    ["confirmed", null],
    ["noShow", null],
    ["seated", "alreadyCheckedIn"],
    ["billCompleted", "billPaid"],
    ["cancelled", "reservationCancelled"],
  ])("answers tonight's %s reservation with %s", (status, expectedError) => {
    const now = parseBakuTime("2027-01-17 01:00");
    expect(getCheckInError({ reservation: buildReservation(status), now })).toBe(expectedError);
  });
});
