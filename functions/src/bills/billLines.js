import { MAX_LINE_QTY } from "@khazri/domain/reservationSchemas";
import { calculateShortfall, calculateTotals } from "@khazri/domain/totals";

// Pure edits of a bill's `orderLines`. Each returns a new array.

const SHORTFALL_LINE = {
  lineId: "shortfall",
  kind: "shortfall",
  menuItemId: null,
  name: "Up to minimum spend",
  translations: {
    az: { name: "Minimum məbləğə tamamlama" },
    ru: { name: "Доплата до минимума" },
  },
  qty: 1,
};

export const isShortfallLine = (line) => line.kind === "shortfall";

export const createCustomLine = ({ lineId, name, qty, unitPrice }) => ({
  lineId,
  kind: "custom",
  menuItemId: null,
  name,
  translations: {},
  qty,
  unitPrice,
});

/** A `qty` of 0 removes the line. */
export const setLineQty = (orderLines, lineId, qty) =>
  orderLines
    .map((line) => (line.lineId === lineId ? { ...line, qty } : line))
    .filter((line) => line.qty > 0);

/** A menu item that is already on the bill at the same price raises that line's `qty`. */
export const addLine = (orderLines, newLine) => {
  const matchingLine = orderLines.find(
    (line) =>
      line.kind === "menu" &&
      line.menuItemId === newLine.menuItemId &&
      line.unitPrice === newLine.unitPrice &&
      line.qty + newLine.qty <= MAX_LINE_QTY,
  );
  return matchingLine
    ? setLineQty(orderLines, matchingLine.lineId, matchingLine.qty + newLine.qty)
    : [...orderLines, newLine];
};

/** Ends the lines with one shortfall line that raises the subtotal to `minSpend`, if it is lower. */
export const applyShortfall = (orderLines, minSpend) => {
  const orderedLines = orderLines.filter((line) => !isShortfallLine(line));
  const { subtotal } = calculateTotals({ orderLines: orderedLines, serviceChargePct: 0 });
  const unitPrice = calculateShortfall({ subtotal, minSpend });
  return unitPrice > 0 ? [...orderedLines, { ...SHORTFALL_LINE, unitPrice }] : orderedLines;
};

/** Recalculates the shortfall line, if the bill has one, so that it is never paid on top of orders. */
export const refreshShortfall = (orderLines, minSpend) =>
  orderLines.some(isShortfallLine) ? applyShortfall(orderLines, minSpend) : orderLines;
