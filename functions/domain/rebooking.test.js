import { createMenuLine } from "./orderLines.js";
import { planRebooking } from "./rebooking.js";
import { applySettingsDefaults } from "./settings.js";

const prosecco = { id: "prosecco", name: "Prosecco", price: 9000, available: true };
const line = createMenuLine(prosecco, 2);
const source = { guests: 6, minSpend: 25000, serviceChargePct: 10, orderLines: [line] };

const planWith = (overrides) =>
  planRebooking({
    source,
    table: { seats: 6, minSpend: 25000 },
    menuItems: [prosecco],
    settings: applySettingsDefaults(),
    ...overrides,
  });

test("unchanged terms repeat the party and the order", () => {
  expect(planWith()).toEqual({
    guests: 6,
    requestedLines: [{ menuItemId: "prosecco", qty: 2 }],
    changes: [],
  });
});

test("a new item price is reported", () => {
  expect(planWith({ menuItems: [{ ...prosecco, price: 9500 }] }).changes).toEqual([
    { kind: "itemPrice", previous: 9000, current: 9500, line },
  ]);
});

test("a sold-out item is reported and left out", () => {
  expect(planWith({ menuItems: [{ ...prosecco, available: false }] })).toMatchObject({
    requestedLines: [],
    changes: [{ kind: "itemUnavailable", line }],
  });
});

test("a new minimum spend is reported", () => {
  expect(planWith({ table: { seats: 6, minSpend: 30000 } }).changes).toEqual([
    { kind: "minSpend", previous: 25000, current: 30000 },
  ]);
});

test("a party that no longer fits is reduced and reported", () => {
  expect(planWith({ table: { seats: 4, minSpend: 25000 } })).toMatchObject({
    guests: 4,
    changes: [{ kind: "guests", previous: 6, current: 4 }],
  });
});

test("a new service charge is reported", () => {
  expect(planWith({ settings: applySettingsDefaults({ serviceChargePct: 12 }) }).changes).toEqual([
    { kind: "serviceCharge", previous: 10, current: 12 },
  ]);
});

test("a line from the till is not repeated", () => {
  const orderLines = [{ kind: "custom", menuItemId: null, qty: 1, unitPrice: 1500 }];
  expect(planWith({ source: { ...source, orderLines } })).toMatchObject({
    requestedLines: [],
    changes: [],
  });
});

test("a removed table leaves the party as it was", () => {
  expect(planWith({ table: undefined })).toMatchObject({ guests: 6, changes: [] });
});
