import { calculateNightSummary } from "./nightSummary.js";

const summary = calculateNightSummary({
  reservations: [
    { status: "pending", guests: 2, total: 100 },
    { status: "confirmed", guests: 3, total: 200 },
    { status: "seated", guests: 4, total: 11000 },
    { status: "billCompleted", guests: 5, total: 30000, cardAmount: 20000, tillAmount: 10000 },
    { status: "noShow", guests: 6, total: 400 },
    { status: "cancelled", guests: 7, total: 800 },
  ],
  transactions: [
    { type: "topup", amount: 50000 },
    { type: "topup", amount: 9000 },
    { type: "topupReversal", amount: 9000 },
    { type: "spend", amount: 20000, reservationId: "paid" },
    { type: "spend", amount: 1500, reservationId: null },
    { type: "refund", amount: 500 },
  ],
});

test("parties and guests count only those who arrived", () => {
  expect(summary).toMatchObject({ partyCount: 2, guestCount: 9 });
});

test("the other reservations are counted by outcome", () => {
  expect(summary).toMatchObject({ expectedPartyCount: 2, noShowCount: 1, cancelledCount: 1 });
});

test("open bills are the seated reservations", () => {
  expect(summary).toMatchObject({ openBillCount: 1, openBillAmount: 11000 });
});

test("a bill paid by card is not also a bar charge", () => {
  expect(summary).toMatchObject({ cardAmount: 20000, tillAmount: 10000, barChargeAmount: 1500 });
});

test("takings are bills and bar charges less refunds", () => {
  expect(summary).toMatchObject({ refundAmount: 500, takingsAmount: 31000 });
});

test("a reversed top-up is not counted", () => {
  expect(summary.topUpAmount).toBe(50000);
});
