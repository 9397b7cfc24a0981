import { getTableConflictError, getTableStatus } from "./tableStatus.js";

const table = { status: "free" };
const hold = { status: "held", holdId: "hold-1", expiresAt: 1000 };

describe("getTableStatus", () => {
  it("falls back to the standing status", () => {
    expect(getTableStatus({ table: { status: "unavailable" }, now: 0 })).toBe("unavailable");
  });

  it("prefers the date's status", () => {
    expect(getTableStatus({ table, availability: { status: "reserved" }, now: 0 })).toBe(
      "reserved",
    );
  });

  it.each([
    [999, "held"],
    [1000, "free"],
  ])("reads a hold that expires at 1000 at time %d as %s", (now, expectedStatus) => {
    expect(getTableStatus({ table, availability: hold, now })).toBe(expectedStatus);
  });

  it("ignores the viewer's own hold", () => {
    expect(getTableStatus({ table, availability: hold, now: 0, ownHoldId: "hold-1" })).toBe("free");
  });
});

describe("getTableConflictError", () => {
  it.each([
    ["free", null, null],
    ["held", "tableHeld", null],
    ["unavailable", "tableUnavailable", null],
    ["reserved", "tableTaken", "tableTaken"],
  ])("answers %s with %s for a guest and %s for an admin", (status, guestError, adminError) => {
    expect(getTableConflictError(status, false)).toBe(guestError);
    expect(getTableConflictError(status, true)).toBe(adminError);
  });
});
