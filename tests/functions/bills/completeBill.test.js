import { createCardRequests } from "../cards/cardRequests.js";
import { countOutcomes, startRequests } from "../support/countOutcomes.js";
import { getErrorCode, setUpTestServer } from "../support/createTestServer.js";
import { BILL_TIME, createBillRequests } from "./billRequests.js";

const server = setUpTestServer();
const { bookTable, openBill, addBillLine, completeBill, readBill } = createBillRequests(server);
const { topUpCard, setCardBlocked, readBalance } = createCardRequests(server);

let billId;

beforeEach(async () => {
  billId = await openBill();
  await topUpCard(8000);
});

const payAtTill = (overrides) => completeBill(billId, { expectedTotal: 11000, ...overrides });

const payByCard = (cardAmount, overrides) =>
  payAtTill({ memberCardId: "leyla-card", cardAmount, ...overrides });

const readSpends = async () =>
  (await server.readCollection("transactions")).filter(({ type }) => type === "spend");

test("the bill gets a 12-digit barcode", async () => {
  const { barcode } = await payAtTill();

  expect(barcode).toMatch(/^\d{12}$/);
  expect(await readBill(billId)).toMatchObject({
    status: "billCompleted",
    completedAt: BILL_TIME,
    barcode,
  });
});

test("with no card, the till takes the total", async () => {
  await payAtTill();

  expect(await readBill(billId)).toMatchObject({ cardAmount: 0, tillAmount: 11000 });
});

test("the till takes what the card does not", async () => {
  await payByCard(8000);

  expect(await readBill(billId)).toMatchObject({
    cardAmount: 8000,
    tillAmount: 3000,
    paidCardId: "leyla-card",
    paidCardLastDigits: "4821",
  });
});

test("the card's part is a spend that points to the bill", async () => {
  await payByCard(6000);

  expect(await readSpends()).toMatchObject([{ amount: 6000, reservationId: billId }]);
  expect(await readBalance()).toBe(2000);
});

test("a card amount of 0 writes no transaction", async () => {
  await payByCard(0);

  expect(await readSpends()).toEqual([]);
});

test("the table is free again", async () => {
  await payAtTill();

  expect(await server.readDocument("tableAvailability/2027-01-16_T12")).toBeNull();
});

test("a refused card leaves the bill open and the table reserved", async () => {
  expect(await getErrorCode(payByCard(8001))).toBe("insufficientBalance");

  expect(await readBill(billId)).toMatchObject({ status: "seated", barcode: null });
  expect(await server.readCollection("tableAvailability")).toMatchObject([{ status: "reserved" }]);
});

describe("refusals", () => {
  test("a total that changed since the admin saw it", async () => {
    await addBillLine(billId, { menuItemId: "prosecco", qty: 1 });

    expect(await getErrorCode(payAtTill())).toBe("totalChanged");
  });

  test("a card amount above the total", async () => {
    await topUpCard(8000);

    expect(await getErrorCode(payByCard(11001))).toBe("cardAmountAboveTotal");
  });

  test("another member's card", async () => {
    const request = payByCard(100, { memberCardId: "ilqar-card" });

    expect(await getErrorCode(request)).toBe("cardNotOfGuest");
  });

  test("a blocked card", async () => {
    await setCardBlocked(true);

    expect(await getErrorCode(payByCard(100))).toBe("cardBlocked");
  });

  test.each([{ cardAmount: 100 }, { memberCardId: "leyla-card" }])("%j alone", async (payment) => {
    expect(await getErrorCode(payAtTill(payment))).toBe("invalidInput");
  });

  test("a party that is not seated", async () => {
    const request = completeBill(await bookTable("T2"), { expectedTotal: 11000 });

    expect(await getErrorCode(request)).toBe("wrongStatus");
  });
});

describe("concurrency", () => {
  test("one request sent 20 times at once pays once and returns one barcode", async () => {
    const replies = await Promise.all(
      startRequests(20, () => payByCard(8000, { clientRequestId: "same" })),
    );

    expect(new Set(replies.map((reply) => reply.barcode)).size).toBe(1);
    expect(await readSpends()).toHaveLength(1);
  });

  test("of 5 different requests for one bill, one completes it", async () => {
    const outcomes = await countOutcomes(startRequests(5, () => payByCard(1000)));

    expect(outcomes).toEqual({ accepted: 1, wrongStatus: 4 });
    expect(await readSpends()).toHaveLength(1);
  });

  test("of two bills on a card that covers one, one is paid", async () => {
    const payment = { expectedTotal: 11000, memberCardId: "leyla-card", cardAmount: 6000 };
    const billIds = [billId, await openBill("T2")];

    const outcomes = await countOutcomes(billIds.map((id) => completeBill(id, payment)));

    expect(outcomes).toEqual({ accepted: 1, insufficientBalance: 1 });
    expect(await readSpends()).toHaveLength(1);
    expect(await readBalance()).toBe(2000);
  });

  test("a line that races the payment is never on a bill that was paid without it", async () => {
    const line = { menuItemId: "prosecco", qty: 1 };

    const outcomes = await countOutcomes([payAtTill(), addBillLine(billId, line)]);

    const { status, total } = await readBill(billId);
    expect([
      { outcomes: { accepted: 1, wrongStatus: 1 }, status: "billCompleted", total: 11000 },
      { outcomes: { accepted: 1, totalChanged: 1 }, status: "seated", total: 20900 },
    ]).toContainEqual({ outcomes, status, total });
  });
});
