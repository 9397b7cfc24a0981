import { doorHost } from "../support/clubFixture.js";
import { countOutcomes, startRequests } from "../support/countOutcomes.js";
import { getErrorCode, setUpTestServer } from "../support/createTestServer.js";
import { createBillRequests } from "./billRequests.js";

const server = setUpTestServer();
const { bookTable, openBill, addBillLine, removeBillLine, addShortfall, adjustBill, readBill } =
  createBillRequests(server);

let billId;

beforeEach(async () => {
  billId = await openBill();
});

const addCustomLine = (unitPrice, overrides) =>
  addBillLine(billId, { name: "Cake", unitPrice, ...overrides });

const readLines = async () => (await readBill(billId)).orderLines;

describe("addBillLine", () => {
  test("adds a menu item at its price and recalculates the totals", async () => {
    await addBillLine(billId, { menuItemId: "prosecco", qty: 2 });

    expect(await readBill(billId)).toMatchObject({
      subtotal: 28000,
      serviceCharge: 2800,
      total: 30800,
    });
  });

  test("raises the quantity of an item that is already on the bill", async () => {
    await addBillLine(billId, { menuItemId: "platter", qty: 1 });

    expect(await readLines()).toMatchObject([{ menuItemId: "platter", qty: 3 }]);
  });

  test("leaves earlier orders at their price when the menu has changed", async () => {
    await server.database.doc("menuItems/platter").update({ price: 6000 });

    await addBillLine(billId, { menuItemId: "platter", qty: 1 });

    expect(await readLines()).toMatchObject([
      { qty: 2, unitPrice: 5000 },
      { qty: 1, unitPrice: 6000 },
    ]);
  });

  test("adds a free amount from the till", async () => {
    await addCustomLine(4015);

    expect((await readLines())[1]).toMatchObject({ kind: "custom", qty: 1, unitPrice: 4015 });
  });

  test("is audited with the table, the line and its amount", async () => {
    await addBillLine(billId, { menuItemId: "prosecco", qty: 2 });

    expect(await server.readCollection("auditEvents")).toContainEqual(
      expect.objectContaining({ subjectLabel: "T12 · 2 × Prosecco", amount: 18000 }),
    );
  });

  test("refuses a sold-out item", async () => {
    const request = addBillLine(billId, { menuItemId: "vintage", qty: 1 });

    expect(await getErrorCode(request)).toBe("menuItemUnavailable");
  });

  test.each([{}, { name: "Cake" }, { menuItemId: "platter", unitPrice: 1 }])(
    "refuses the line %j",
    async (line) => {
      expect(await getErrorCode(addBillLine(billId, line))).toBe("invalidInput");
    },
  );

  test("refuses a party that is not seated", async () => {
    const request = addBillLine(await bookTable("T2"), { menuItemId: "platter", qty: 1 });

    expect(await getErrorCode(request)).toBe("wrongStatus");
  });

  test.each([
    [99_990_000, "accepted"],
    [99_990_001, "billTooLarge"],
  ])("%i more on a subtotal of 10000 is %s", async (unitPrice, expectedOutcome) => {
    expect(await getErrorCode(addCustomLine(unitPrice))).toBe(expectedOutcome);
  });

  test.each([
    [149, "accepted"],
    [150, "billTooLarge"],
  ])("a new line on a bill of %i lines is %s", async (lineCount, expectedOutcome) => {
    const orderLines = Array(lineCount).fill((await readLines())[0]);
    await server.database.doc(`reservations/${billId}`).update({ orderLines });

    expect(await getErrorCode(addCustomLine(100))).toBe(expectedOutcome);
  });

  test("one request sent 10 times at once adds one line", async () => {
    const requests = startRequests(10, () => addCustomLine(100, { clientRequestId: "same" }));

    expect(await countOutcomes(requests)).toEqual({ accepted: 10 });
    expect(await readLines()).toHaveLength(2);
  });
});

describe("removeBillLine", () => {
  test("removes the whole line by default", async () => {
    await removeBillLine(billId, { lineId: "platter" });

    expect(await readBill(billId)).toMatchObject({ orderLines: [], total: 0 });
  });

  test("a retry of removing one does not remove another", async () => {
    await removeBillLine(billId, { clientRequestId: "same", lineId: "platter", qty: 1 });
    await removeBillLine(billId, { clientRequestId: "same", lineId: "platter", qty: 1 });

    expect(await readLines()).toMatchObject([{ qty: 1 }]);
  });

  test.each([{ lineId: "platter", qty: 3 }, { lineId: "missing" }])("refuses %j", async (line) => {
    expect(await getErrorCode(removeBillLine(billId, line))).toBe("billLineChanged");
  });
});

describe("addMinimumSpendShortfall", () => {
  beforeEach(() => addShortfall(billId));

  test("raises the subtotal to the minimum spend", async () => {
    expect(await readBill(billId)).toMatchObject({
      orderLines: [{ kind: "menu" }, { kind: "shortfall", unitPrice: 15000 }],
      total: 27500,
    });
  });

  test("is refused once the minimum spend is met", async () => {
    expect(await getErrorCode(addShortfall(billId))).toBe("noShortfall");
  });

  test("shrinks by a later order", async () => {
    await addCustomLine(4000);

    expect((await readLines()).at(-1)).toMatchObject({ kind: "shortfall", unitPrice: 11000 });
  });

  test("goes when later orders meet the minimum spend", async () => {
    await addCustomLine(15000);

    expect(await readLines()).toMatchObject([{ kind: "menu" }, { kind: "custom" }]);
  });

  test("can be removed", async () => {
    await removeBillLine(billId, { lineId: "shortfall" });

    expect((await readBill(billId)).subtotal).toBe(10000);
  });
});

describe("adjustBill", () => {
  test("a cancelled service charge stays on the bill but not in the total", async () => {
    await adjustBill(billId, { serviceChargeCancelled: true });

    expect(await readBill(billId)).toMatchObject({ serviceCharge: 1000, total: 10000 });
  });

  test("a discount above the bill brings the total to 0", async () => {
    await adjustBill(billId, { discount: 20000 });

    expect(await readBill(billId)).toMatchObject({ hasDiscount: true, total: 0 });
  });

  test("a discount of 0 removes the discount", async () => {
    await adjustBill(billId, { discount: 500 });

    await adjustBill(billId, { discount: 0 });

    expect(await readBill(billId)).toMatchObject({ hasDiscount: false, total: 11000 });
  });
});

test("cancelling a seated party is audited with the total that goes unpaid", async () => {
  await server.callOperation("cancelReservation", doorHost, { reservationId: billId });

  expect(await server.readCollection("auditEvents")).toContainEqual(
    expect.objectContaining({ action: "cancelReservation", actorId: "door", amount: 11000 }),
  );
});

test("concurrent additions, a removal and a discount all apply", async () => {
  const requests = [
    ...startRequests(8, () => addCustomLine(1000)),
    removeBillLine(billId, { lineId: "platter", qty: 1 }),
    adjustBill(billId, { discount: 300 }),
  ];

  expect(await countOutcomes(requests)).toEqual({ accepted: 10 });
  expect(await readLines()).toHaveLength(9);
  expect(await readBill(billId)).toMatchObject({ subtotal: 13000, total: 14000 });
});
