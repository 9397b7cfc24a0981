const BASIS_POINTS = 10000;

/** Rounds half up in integers: `serviceChargePct` has at most two decimals. */
const calculateServiceCharge = (subtotal, serviceChargePct) =>
  Math.floor((subtotal * Math.round(serviceChargePct * 100) + BASIS_POINTS / 2) / BASIS_POINTS);

/** Returns a reservation's money fields, in qəpik. */
export const calculateTotals = ({
  orderLines,
  serviceChargePct,
  serviceChargeCancelled = false,
  discount = 0,
}) => {
  const subtotal = orderLines.reduce((sum, line) => sum + line.qty * line.unitPrice, 0);
  const serviceCharge = calculateServiceCharge(subtotal, serviceChargePct);
  const total = Math.max(0, subtotal + (serviceChargeCancelled ? 0 : serviceCharge) - discount);
  return {
    subtotal,
    serviceCharge,
    serviceChargeCancelled,
    discount,
    hasDiscount: discount > 0,
    total,
  };
};

export const calculateShortfall = ({ subtotal, minSpend }) => Math.max(0, minSpend - subtotal);

/** Returns the least that a party pays: the total with the subtotal raised to `minSpend`. */
export const calculateMinimumTotal = (bill) => {
  const unitPrice = Math.max(bill.subtotal, bill.minSpend);
  return calculateTotals({ ...bill, orderLines: [{ qty: 1, unitPrice }] }).total;
};
