import { randomUUID } from "node:crypto";
import { manager } from "../support/clubFixture.js";
import { countOutcomes, startRequests } from "../support/countOutcomes.js";
import { getErrorCode, setUpTestServer } from "../support/createTestServer.js";
import { createCardRequests } from "./cardRequests.js";

const server = setUpTestServer();
const { topUpCard, chargeCard, setCardBlocked, readBalance } = createCardRequests(server);

const reverseTopUp = ({ transactionId }) =>
  server.callOperation("reverseTopUp", manager, { transactionId });

const refundTransaction = ({ transactionId }, amount, clientRequestId = randomUUID()) =>
  server.callOperation("refundTransaction", manager, { clientRequestId, transactionId, amount });

const readTransaction = ({ transactionId }) => server.readDocument(`transactions/${transactionId}`);

describe("reverseTopUp", () => {
  test("takes the top-up back and links the two transactions", async () => {
    const topUp = await topUpCard(5000);

    const reversal = await reverseTopUp(topUp);

    expect(await readBalance()).toBe(0);
    expect(await readTransaction(topUp)).toMatchObject({ isReversed: true });
    expect(await readTransaction(reversal)).toMatchObject({
      type: "topupReversal",
      amount: 5000,
      sourceTransactionId: topUp.transactionId,
    });
  });

  test("10 reversals at once take it back once", async () => {
    const topUp = await topUpCard(5000);

    const replies = await Promise.all(startRequests(10, () => reverseTopUp(topUp)));

    expect(new Set(replies.map((reply) => reply.transactionId)).size).toBe(1);
    expect(await server.readCollection("transactions")).toHaveLength(2);
  });

  test("refuses a top-up that is partly spent", async () => {
    const topUp = await topUpCard(5000);
    await chargeCard(1);

    expect(await getErrorCode(reverseTopUp(topUp))).toBe("insufficientBalance");
  });

  test("refuses a spend", async () => {
    await topUpCard(5000);

    expect(await getErrorCode(reverseTopUp(await chargeCard(100)))).toBe("notATopUp");
  });

  test("refuses an unknown transaction", async () => {
    expect(await getErrorCode(reverseTopUp({ transactionId: "none" }))).toBe("transactionNotFound");
  });
});

describe("refundTransaction", () => {
  let topUp;
  let spend;

  beforeEach(async () => {
    topUp = await topUpCard(5000);
    spend = await chargeCard(3000);
  });

  test("returns part of a spend to its card", async () => {
    const refund = await refundTransaction(spend, 1000);

    expect(await readBalance()).toBe(3000);
    expect(await readTransaction(spend)).toMatchObject({ refundedAmount: 1000 });
    expect(await readTransaction(refund)).toMatchObject({
      type: "refund",
      amount: 1000,
      sourceTransactionId: spend.transactionId,
    });
  });

  test.each([
    [2000, "accepted"],
    [2001, "refundTooLarge"],
  ])("after 1000 of 3000 is refunded, %i more is %s", async (amount, expectedOutcome) => {
    await refundTransaction(spend, 1000);

    expect(await getErrorCode(refundTransaction(spend, amount))).toBe(expectedOutcome);
  });

  test("concurrent refunds never exceed the spend", async () => {
    const requests = startRequests(10, () => refundTransaction(spend, 1200));

    expect(await countOutcomes(requests)).toEqual({ accepted: 2, refundTooLarge: 8 });
    expect(await server.readCollection("transactions")).toHaveLength(4);
    expect(await readBalance()).toBe(4400);
  });

  test("a replay of a full refund returns the first result", async () => {
    const firstReply = await refundTransaction(spend, 3000, "same");

    expect(await refundTransaction(spend, 3000, "same")).toEqual(firstReply);
  });

  test("applies to a blocked card", async () => {
    await setCardBlocked(true);

    expect(await getErrorCode(refundTransaction(spend, 3000))).toBe("accepted");
  });

  test("refuses a top-up", async () => {
    expect(await getErrorCode(refundTransaction(topUp, 100))).toBe("notASpend");
  });
});
