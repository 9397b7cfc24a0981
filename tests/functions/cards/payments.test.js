import { countOutcomes, startRequests } from "../support/countOutcomes.js";
import { DEFAULT_NOW, getErrorCode, setUpTestServer } from "../support/createTestServer.js";
import { createCardRequests } from "./cardRequests.js";

const server = setUpTestServer();
const { topUpCard, chargeCard, setCardBlocked, readBalance } = createCardRequests(server);

describe("topUpCard", () => {
  test("raises the balance together with a transaction", async () => {
    const { transactionId } = await topUpCard(1250);

    expect(await readBalance()).toBe(1250);
    expect(await server.readDocument(`transactions/${transactionId}`)).toMatchObject({
      userId: "leyla",
      cardId: "leyla-card",
      type: "topup",
      amount: 1250,
      at: DEFAULT_NOW,
      businessDate: "2027-01-16",
      createdBy: "manager",
    });
  });

  test("is audited with the holder, the last digits and the amount", async () => {
    await topUpCard(1250);

    expect(await server.readCollection("auditEvents")).toMatchObject([
      { action: "topUpCard", subjectLabel: "Leyla Məmmədova •••• 4821", amount: 1250 },
    ]);
  });

  test.each([0, -100, 12.5, "1250", 100_000_001])("refuses the amount %j", async (amount) => {
    expect(await getErrorCode(topUpCard(amount))).toBe("invalidInput");
  });

  test("refuses an unknown card", async () => {
    expect(await getErrorCode(topUpCard(100, { memberCardId: "missing" }))).toBe("cardNotFound");
  });

  test("one request sent 50 times at once adds the money once", async () => {
    const replies = await Promise.all(
      startRequests(50, () => topUpCard(5000, { clientRequestId: "same" })),
    );

    expect(new Set(replies.map((reply) => reply.transactionId)).size).toBe(1);
    expect(await server.readCollection("transactions")).toHaveLength(1);
    expect(await readBalance()).toBe(5000);
  });

  test("10 different top-ups at once all count", async () => {
    expect(await countOutcomes(startRequests(10, () => topUpCard(100)))).toEqual({ accepted: 10 });
    expect(await readBalance()).toBe(1000);
  });

  test("of 50 different top-ups at once, exactly the accepted ones count", async () => {
    const outcomes = await countOutcomes(startRequests(50, () => topUpCard(100)));

    const { accepted, concurrentChange = 0 } = outcomes;
    expect(accepted + concurrentChange).toBe(50);
    expect(await server.readCollection("transactions")).toHaveLength(accepted);
    expect(await readBalance()).toBe(accepted * 100);
  });

  test("a replay returns the first result even after the card is blocked", async () => {
    const firstReply = await topUpCard(5000, { clientRequestId: "same" });
    await setCardBlocked(true);

    expect(await topUpCard(5000, { clientRequestId: "same" })).toEqual(firstReply);
  });

  test("the result that answers a replay expires after 30 days", async () => {
    await topUpCard(100);

    expect(await server.readCollection("requestResults")).toMatchObject([
      { expiresAt: Date.parse("2027-02-15T11:00:00Z") },
    ]);
  });

  test("a replay in another language returns the first result", async () => {
    const firstReply = await topUpCard(5000, { clientRequestId: "same" });

    expect(await topUpCard(5000, { clientRequestId: "same", language: "ru" })).toEqual(firstReply);
  });

  test("refuses a clientRequestId that was used with another amount", async () => {
    await topUpCard(5000, { clientRequestId: "same" });

    expect(await getErrorCode(topUpCard(500, { clientRequestId: "same" }))).toBe("requestIdReused");
    expect(await readBalance()).toBe(5000);
  });
});

describe("chargeCard", () => {
  beforeEach(() => topUpCard(5000));

  test("records a spend with its description", async () => {
    const { transactionId } = await chargeCard(1800, { description: "Two mojitos" });

    expect(await readBalance()).toBe(3200);
    expect(await server.readDocument(`transactions/${transactionId}`)).toMatchObject({
      type: "spend",
      amount: 1800,
      description: "Two mojitos",
      reservationId: null,
    });
  });

  test("may take the whole balance", async () => {
    await chargeCard(5000);

    expect(await readBalance()).toBe(0);
  });

  test("refuses one qəpik above the balance, and names the balance", async () => {
    await expect(chargeCard(5001)).rejects.toMatchObject({
      details: {
        errorCode: "insufficientBalance",
        detail: "There is not enough on the card. Its balance is 50.00\u00A0₼.",
      },
    });
  });

  test("a refused clientRequestId can be sent again after a top-up", async () => {
    await getErrorCode(chargeCard(6000, { clientRequestId: "same" }));
    await topUpCard(1000);

    expect(await getErrorCode(chargeCard(6000, { clientRequestId: "same" }))).toBe("accepted");
  });

  test("concurrent copies of a charge that empties the card all succeed", async () => {
    const requests = startRequests(20, () => chargeCard(5000, { clientRequestId: "same" }));

    expect(await countOutcomes(requests)).toEqual({ accepted: 20 });
    expect(await server.readCollection("transactions")).toHaveLength(2);
  });

  test("concurrent charges stop at the balance", async () => {
    const requests = startRequests(20, () => chargeCard(1500));

    expect(await countOutcomes(requests)).toEqual({ accepted: 3, insufficientBalance: 17 });
    expect(await server.readCollection("transactions")).toHaveLength(4);
    expect(await readBalance()).toBe(500);
  });
});

describe("a blocked card", () => {
  beforeEach(async () => {
    await topUpCard(5000);
    await setCardBlocked(true);
  });

  test("takes no top-up", async () => {
    expect(await getErrorCode(topUpCard(100))).toBe("cardBlocked");
  });

  test("takes no charge", async () => {
    expect(await getErrorCode(chargeCard(100))).toBe("cardBlocked");
  });

  test("keeps its balance for when it is unblocked", async () => {
    await setCardBlocked(false);

    expect(await getErrorCode(chargeCard(5000))).toBe("accepted");
  });

  test("is audited once when the block is sent twice", async () => {
    await setCardBlocked(true);

    const events = await server.readCollection("auditEvents");
    expect(events.filter((event) => event.action === "setCardBlocked")).toHaveLength(1);
  });
});
