import { listAlternativeNights, listNights } from "./nightAvailability.js";
import { applySettingsDefaults } from "./settings.js";

const SATURDAY = "2027-01-16";
const NOW = Date.parse("2027-01-16T15:00:00+04:00");

const TABLES = [4, 4, 4, 4, 10].map((seats, index) => ({
  id: `T${index + 1}`,
  seats,
  status: "free",
}));

const buildAvailability = (tableId, overrides) => ({
  id: `${SATURDAY}_${tableId}`,
  status: "reserved",
  ...overrides,
});

const reserveTables = (...tableIds) => tableIds.map((tableId) => buildAvailability(tableId));

const getNight = ({ settings, ...overrides }) =>
  listNights({
    businessDates: [SATURDAY],
    tables: TABLES,
    availability: [],
    settings: applySettingsDefaults(settings),
    now: NOW,
    ...overrides,
  })[0];

describe("listNights", () => {
  test.each([
    ["open", 2, ["T1", "T2", "T3"]],
    ["nearlyFull", 1, ["T1", "T2", "T3", "T4"]],
    ["full", 0, ["T1", "T2", "T3", "T4", "T5"]],
  ])("a night is %s with %i of 5 tables free", (state, freeCount, tableIds) => {
    expect(getNight({ availability: reserveTables(...tableIds) })).toEqual({
      businessDate: SATURDAY,
      state,
      freeCount,
    });
  });

  test("a closed date has no free table", () => {
    const night = getNight({ settings: { closedDates: [SATURDAY] } });
    expect(night).toMatchObject({ state: "closed", freeCount: 0 });
  });

  test("another night's reservation does not count", () => {
    const night = getNight({ businessDates: ["2027-01-17"], availability: reserveTables("T1") });
    expect(night.freeCount).toBe(5);
  });

  test("a night is full for a party whose only fitting table is reserved", () => {
    expect(getNight({ partySize: 6, availability: reserveTables("T5") }).state).toBe("full");
  });

  test("no table fits a party above maxGuestsPerTable", () => {
    expect(getNight({ partySize: 9 }).freeCount).toBe(0);
  });

  test("a table with the standing status unavailable is not free", () => {
    expect(getNight({ tables: [{ ...TABLES[0], status: "unavailable" }] }).state).toBe("full");
  });

  test.each([
    ["a live hold takes a table", { expiresAt: NOW + 1, holdId: "other" }, 4],
    ["an expired hold leaves it free", { expiresAt: NOW, holdId: "other" }, 5],
    ["the viewer's own hold leaves it free", { expiresAt: NOW + 1, holdId: "own" }, 5],
  ])("%s", (_name, hold, expectedCount) => {
    const availability = [buildAvailability("T1", { status: "held", ...hold })];
    expect(getNight({ availability, ownHoldId: "own" }).freeCount).toBe(expectedCount);
  });
});

test("alternatives are the later nights with a table, then the nearest earlier ones", () => {
  const nights = [1, 1, 1, 0, 1].map((freeCount, index) => ({
    businessDate: `2027-01-1${index + 4}`,
    freeCount,
  }));
  expect(listAlternativeNights(nights, SATURDAY).map((night) => night.businessDate)).toEqual([
    "2027-01-18",
    "2027-01-15",
    "2027-01-14",
  ]);
});
