import { createMenuLine, priceOrderLines, toRequestedLines } from "./orderLines.js";

const platter = { id: "platter", name: "Fruit platter", price: 5000, available: true };
const existingLines = [createMenuLine({ ...platter, price: 4000 }, 2)];
const customLine = { lineId: "line-1", kind: "custom", menuItemId: null, qty: 1, unitPrice: 700 };

const pricePlatters = (qty, overrides) =>
  priceOrderLines({
    requestedLines: [{ menuItemId: "platter", qty }],
    menuItems: [platter],
    ...overrides,
  });

describe("priceOrderLines", () => {
  it("copies the name and the price from the menu", () => {
    expect(pricePlatters(2).orderLines).toMatchObject([
      { kind: "menu", menuItemId: "platter", name: "Fruit platter", qty: 2, unitPrice: 5000 },
    ]);
  });

  it("reports an item that is not on the menu", () => {
    expect(pricePlatters(1, { menuItems: [] })).toEqual({
      orderLines: [],
      unavailableItemIds: ["platter"],
    });
  });

  it("keeps an existing line's price", () => {
    expect(pricePlatters(3, { existingLines }).orderLines).toMatchObject([
      { qty: 3, unitPrice: 4000 },
    ]);
  });

  it.each([
    [2, []],
    [3, ["platter"]],
  ])("with 2 ordered before it sold out, answers %d with unavailable %j", (qty, expectedIds) => {
    const menuItems = [{ ...platter, available: false }];
    expect(pricePlatters(qty, { menuItems, existingLines }).unavailableItemIds).toEqual(
      expectedIds,
    );
  });

  it("keeps a line that staff added from the till", () => {
    expect(pricePlatters(1, { existingLines: [customLine] }).orderLines).toContain(customLine);
  });
});

describe("toRequestedLines", () => {
  it("merges the lines of one item and drops the till's", () => {
    const orderLines = [...existingLines, customLine, createMenuLine(platter, 1, "line-2")];
    expect(toRequestedLines(orderLines)).toEqual([{ menuItemId: "platter", qty: 3 }]);
  });
});
