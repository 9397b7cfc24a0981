import { priceOrderLines } from "@khazri/domain/orderLines";
import { calculateTotals } from "@khazri/domain/totals";
import { parseSnapshot } from "../core/documents.js";
import { reservationRefusals } from "./reservationRefusals.js";

export const listMenuItemReferences = (database, requestedLines) =>
  requestedLines.map(({ menuItemId }) => database.doc(`menuItems/${menuItemId}`));

/**
 * Returns order lines priced from the stored menu, or throws `menuItemUnavailable`.
 *
 * @param {import("../core/prefetch.js").Reader} reader
 * @param {{ menuItemId: string, qty: number }[]} requestedLines
 * @param {object[]} [existingLines] Lines whose copied prices are kept; see priceOrderLines.
 */
export const readPricedLines = async (reader, database, requestedLines, existingLines) => {
  const references = listMenuItemReferences(database, requestedLines);
  const snapshots = references.length > 0 ? await reader.getAll(...references) : [];
  const { orderLines, unavailableItemIds } = priceOrderLines({
    requestedLines,
    menuItems: snapshots.map(parseSnapshot).filter(Boolean),
    existingLines,
  });
  if (unavailableItemIds.length > 0) {
    throw reservationRefusals.menuItemUnavailable({ menuItemIds: unavailableItemIds });
  }
  return orderLines;
};

/** Returns a reservation's bill fields: the lines, the percentage and the totals. */
export const buildBill = ({ orderLines, serviceChargePct, ...adjustments }) => ({
  orderLines,
  serviceChargePct,
  ...calculateTotals({ orderLines, serviceChargePct, ...adjustments }),
});

/** Throws `totalChanged` with the new `bill` if the caller saw another total. */
export const assertExpectedTotal = (bill, expectedTotal) => {
  if ((expectedTotal ?? bill.total) !== bill.total) {
    throw reservationRefusals.totalChanged({ expectedTotal, bill });
  }
};
