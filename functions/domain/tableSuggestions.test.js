import { applySettingsDefaults } from "./settings.js";
import { suggestTables } from "./tableSuggestions.js";

const buildTable = (id, overrides) => ({
  id,
  hallId: "main",
  seats: 6,
  minSpend: 25000,
  x: 0,
  y: 0,
  w: 48,
  h: 48,
  ...overrides,
});

const listSuggestedIds = (freeTables, guests = 4) =>
  suggestTables({
    referenceTable: buildTable("T12"),
    freeTables,
    guests,
    settings: applySettingsDefaults(),
  }).map(({ id }) => id);

test("the nearest table of a similar price comes first", () => {
  const tables = [buildTable("far", { x: 200 }), buildTable("near", { x: 60, minSpend: 30000 })];
  expect(listSuggestedIds(tables)).toEqual(["near", "far"]);
});

test("a table in the same hall comes before one in another hall", () => {
  const tables = [buildTable("terrace", { hallId: "terrace" }), buildTable("main", { x: 300 })];
  expect(listSuggestedIds(tables)).toEqual(["main", "terrace"]);
});

test("a similar price in another hall comes before a much higher price next door", () => {
  const tables = [
    buildTable("vip", { x: 60, minSpend: 90000 }),
    buildTable("terrace", { hallId: "terrace" }),
  ];
  expect(listSuggestedIds(tables)).toEqual(["terrace", "vip"]);
});

test("a table that does not seat the party is left out", () => {
  expect(listSuggestedIds([buildTable("small", { seats: 4 })], 5)).toEqual([]);
});

test("the reference table is left out", () => {
  expect(listSuggestedIds([buildTable("T12")])).toEqual([]);
});

test("at most three tables are suggested", () => {
  const tables = [4, 3, 2, 1].map((index) => buildTable(`T${index}`, { x: index * 60 }));
  expect(listSuggestedIds(tables)).toEqual(["T1", "T2", "T3"]);
});
