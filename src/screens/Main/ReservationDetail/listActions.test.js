import { buildReservation, NOW, parseBakuTime } from "@tests/app/support/builders";
import listActions from "./listActions";

const GUEST = { isAdmin: false, isOwner: true };
const ADMIN = { isAdmin: true, isOwner: false };
const GUEST_EDITS = ["updateGuestCount", "changeArrivalTime", "updatePreOrder", "cancel"];

const listActionsFor = (viewer, overrides) =>
  listActions({ reservation: buildReservation(overrides), now: NOW, ...viewer });

test.each([
  ["pending", [], GUEST_EDITS],
  ["confirmed", [], GUEST_EDITS],
  ["seated", [], []],
  ["billCompleted", ["bookAgain"], []],
  ["cancelled", ["bookAgain"], []],
  ["noShow", ["bookAgain"], []],
])("lists a guest's actions when %s", (status, mainActions, editActions) => {
  expect(listActionsFor(GUEST, { status })).toEqual({ mainActions, editActions });
});

test.each([
  ["pending", ["decline", "confirm"]],
  ["confirmed", ["checkIn"]],
  ["seated", ["undoCheckIn", "editBill"]],
  ["billCompleted", []],
  ["cancelled", []],
  ["noShow", ["checkIn"]],
])("lists an admin's main actions when %s tonight", (status, expected) => {
  expect(listActionsFor(ADMIN, { status }).mainActions).toEqual(expected);
});

test("omits cancel where decline replaces it", () => {
  expect(listActionsFor(ADMIN, { status: "pending" }).editActions).not.toContain("cancel");
});

test("omits check-in on another night", () => {
  const startAt = parseBakuTime("2027-01-17 23:00");
  expect(listActionsFor(ADMIN, { startAt }).mainActions).toEqual([]);
});
