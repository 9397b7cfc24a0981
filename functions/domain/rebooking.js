import { getMaxPartySize } from "./bookingRules.js";
import { priceOrderLines, toRequestedLines } from "./orderLines.js";

/**
 * @typedef {object} RebookingChange
 * @property {"minSpend" | "guests" | "serviceCharge" | "itemPrice" | "itemUnavailable"} kind
 * @property {number} [previous]
 * @property {number} [current]
 * @property {import("./orderLines.js").OrderLine} [line] The source's line, for an item's change.
 */

const listDifference = (kind, previous, current, fields) =>
  previous === current ? [] : [{ kind, previous, current, ...fields }];

const listItemChanges = (source, currentLines) =>
  toRequestedLines(source.orderLines).flatMap(({ menuItemId }) => {
    const hasSameItem = (line) => line.menuItemId === menuItemId;
    const line = source.orderLines.find(hasSameItem);
    const currentLine = currentLines.find(hasSameItem);
    return currentLine
      ? listDifference("itemPrice", line.unitPrice, currentLine.unitPrice, { line })
      : [{ kind: "itemUnavailable", line }];
  });

/**
 * Repeats the party and the menu lines of the reservation `source` on today's terms.
 *
 * @param {object} [parameters.table] The source's table, unless the club has removed it.
 * @returns {{ guests: number, requestedLines: object[], changes: RebookingChange[] }}
 */
export const planRebooking = ({ source, table, menuItems, settings }) => {
  const maxPartySize = table ? getMaxPartySize(table, settings) : settings.maxGuestsPerTable;
  const guests = Math.min(source.guests, maxPartySize);
  const requestedLines = toRequestedLines(source.orderLines);
  const { orderLines } = priceOrderLines({ requestedLines, menuItems });
  return {
    guests,
    requestedLines: toRequestedLines(orderLines),
    changes: [
      ...(table ? listDifference("minSpend", source.minSpend, table.minSpend) : []),
      ...listDifference("guests", source.guests, guests),
      ...listItemChanges(source, orderLines),
      ...listDifference("serviceCharge", source.serviceChargePct, settings.serviceChargePct),
    ],
  };
};
