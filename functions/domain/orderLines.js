/**
 * @typedef {object} OrderLine
 * @property {string} lineId
 * @property {"menu" | "custom" | "shortfall"} kind
 * @property {string | null} menuItemId
 * @property {string} name
 * @property {object} translations
 * @property {number} qty
 * @property {number} unitPrice In qəpik, copied from the menu when the line was created.
 *
 * @typedef {{ menuItemId: string, qty: number }} RequestedLine
 */

/** @returns {OrderLine} */
export const createMenuLine = (menuItem, qty, lineId = menuItem.id) => ({
  lineId,
  kind: "menu",
  menuItemId: menuItem.id,
  name: menuItem.name,
  translations: menuItem.translations ?? {},
  qty,
  unitPrice: menuItem.price,
});

const isMenuLine = (line) => line.kind === "menu";

/** @returns {RequestedLine[]} */
export const toRequestedLines = (orderLines) => {
  const quantities = new Map();
  for (const { menuItemId, qty } of orderLines.filter(isMenuLine)) {
    quantities.set(menuItemId, (quantities.get(menuItemId) ?? 0) + qty);
  }
  return Array.from(quantities, ([menuItemId, qty]) => ({ menuItemId, qty }));
};

const priceLine = ({ menuItemId, qty }, menuItems, existingLines) => {
  const menuItem = menuItems.find((item) => item.id === menuItemId);
  const existingLine = existingLines.find((line) => line.menuItemId === menuItemId);
  if (existingLine && (menuItem?.available || qty <= existingLine.qty)) {
    return { ...existingLine, qty };
  }
  return menuItem?.available ? createMenuLine(menuItem, qty) : null;
};

/**
 * Prices `requestedLines` from `menuItems`. An item in `existingLines` keeps its copied price, and
 * may stay, but not grow, after it leaves the menu. Existing lines that are not menu items stay.
 *
 * @returns {{ orderLines: OrderLine[], unavailableItemIds: string[] }}
 */
export const priceOrderLines = ({ requestedLines, menuItems, existingLines = [] }) => {
  const pricedLines = requestedLines.map((line) => priceLine(line, menuItems, existingLines));
  return {
    orderLines: [
      ...pricedLines.filter(Boolean),
      ...existingLines.filter((line) => !isMenuLine(line)),
    ],
    unavailableItemIds: requestedLines
      .filter((_, index) => !pricedLines[index])
      .map((line) => line.menuItemId),
  };
};
