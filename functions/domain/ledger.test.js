import { getRefundableAmount, getSignedAmount, isReversibleTopUp } from "./ledger.js";

test.each([
  ["topup", 500],
  ["refund", 500],
  ["spend", -500],
  ["topupReversal", -500],
])("a %s of 500 changes the balance by %i", (type, expectedChange) => {
  expect(getSignedAmount({ type, amount: 500 })).toBe(expectedChange);
});

test("a spend is refundable up to what earlier refunds left", () => {
  expect(getRefundableAmount({ type: "spend", amount: 500, refundedAmount: 120 })).toBe(380);
});

test("a top-up is not refundable", () => {
  expect(getRefundableAmount({ type: "topup", amount: 500 })).toBe(0);
});

test.each([
  [{ type: "topup" }, true],
  [{ type: "topup", isReversed: true }, false],
  [{ type: "spend" }, false],
])("isReversibleTopUp(%j) is %s", (transaction, expectedResult) => {
  expect(isReversibleTopUp(transaction)).toBe(expectedResult);
});
