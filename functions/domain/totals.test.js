import fc from "fast-check";
import { calculateMinimumTotal, calculateShortfall, calculateTotals } from "./totals.js";

const PROPERTY_OPTIONS = { seed: 20270116 };

const buildBill = (overrides) => ({
  orderLines: [{ qty: 2, unitPrice: 5000 }],
  serviceChargePct: 10,
  ...overrides,
});

const billArbitrary = fc.record({
  orderLines: fc.array(
    fc.record({ qty: fc.integer({ min: 1, max: 99 }), unitPrice: fc.nat(1_000_000) }),
  ),
  serviceChargePct: fc.nat(10000).map((basisPoints) => basisPoints / 100),
  serviceChargeCancelled: fc.boolean(),
  discount: fc.nat(100_000_000),
});

describe("calculateTotals", () => {
  it("adds the service charge to the subtotal", () => {
    expect(calculateTotals(buildBill())).toMatchObject({
      subtotal: 10000,
      serviceCharge: 1000,
      hasDiscount: false,
      total: 11000,
    });
  });

  it("keeps a cancelled service charge visible but out of the total", () => {
    expect(calculateTotals(buildBill({ serviceChargeCancelled: true }))).toMatchObject({
      serviceCharge: 1000,
      total: 10000,
    });
  });

  it.each([
    [1, 4015, 402],
    [3, 1335, 401],
    [1, 4014, 401],
  ])("rounds the charge on %d × %d half up to %d", (qty, unitPrice, expectedCharge) => {
    const totals = calculateTotals(buildBill({ orderLines: [{ qty, unitPrice }] }));
    expect(totals.serviceCharge).toBe(expectedCharge);
  });

  it("stops a large discount at zero", () => {
    expect(calculateTotals(buildBill({ discount: 20000 })).total).toBe(0);
  });

  it("always gives a whole, non-negative total", () => {
    const property = fc.property(billArbitrary, (bill) => {
      const { total } = calculateTotals(bill);
      return Number.isInteger(total) && total >= 0;
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });

  it("gives the same totals when a line is split in two", () => {
    const splitLine = (line) => [
      { ...line, qty: 1 },
      { ...line, qty: line.qty - 1 },
    ];
    const property = fc.property(billArbitrary, (bill) => {
      const orderLines = bill.orderLines.flatMap(splitLine);
      expect(calculateTotals({ ...bill, orderLines })).toEqual(calculateTotals(bill));
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });

  it("takes off exactly the discount, down to zero", () => {
    const property = fc.property(billArbitrary, (bill) => {
      const fullTotal = calculateTotals({ ...bill, discount: 0 }).total;
      expect(fullTotal - calculateTotals(bill).total).toBe(Math.min(bill.discount, fullTotal));
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });

  it("keeps the charge within half a qəpik of the exact percentage", () => {
    const property = fc.property(billArbitrary, (bill) => {
      const { subtotal, serviceCharge } = calculateTotals(bill);
      const error = serviceCharge * 10000 - subtotal * Math.round(bill.serviceChargePct * 100);
      return error > -5000 && error <= 5000;
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });
});

describe("minimum spend", () => {
  it.each([
    [10000, 15000],
    [30000, 0],
  ])("leaves a subtotal of %d short by %d", (subtotal, expectedShortfall) => {
    expect(calculateShortfall({ subtotal, minSpend: 25000 })).toBe(expectedShortfall);
  });

  it("adds the service charge to the least a party pays", () => {
    expect(calculateMinimumTotal(buildBill({ subtotal: 10000, minSpend: 25000 }))).toBe(27500);
  });
});
