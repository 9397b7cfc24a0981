import { randomUUID } from "node:crypto";
import { addMemberCard } from "../../../functions/src/cards/cardDocuments.js";
import { buildMemberCard, doorHost, writeDocuments } from "../support/clubFixture.js";
import { countOutcomes, startRequests } from "../support/countOutcomes.js";
import { DEFAULT_NOW, getErrorCode, setUpTestServer } from "../support/createTestServer.js";

const server = setUpTestServer();

const issueCard = (overrides) =>
  server.callOperation("issueCard", doorHost, {
    clientRequestId: randomUUID(),
    userId: "leyla",
    ...overrides,
  });

const readCard = ({ memberCardId }) => server.readDocument(`memberCards/${memberCardId}`);

const readCardsOf = async (userId) =>
  (await server.readCollection("memberCards")).filter((card) => card.userId === userId);

test("a first card is primary, empty and has a generated number", async () => {
  expect(await readCard(await issueCard({ userId: "manager" }))).toMatchObject({
    cardNumber: expect.stringMatching(/^9940\d{12}$/),
    balance: 0,
    isPrimary: true,
    blocked: false,
    purchasedAt: DEFAULT_NOW,
  });
});

test("a second card is not primary and takes the next gradient", async () => {
  expect(await readCard(await issueCard())).toMatchObject({
    isPrimary: false,
    gradientFrom: "#A9772B",
  });
});

test("a card takes the typed number and the chosen gradient", async () => {
  const reply = await issueCard({ cardNumber: "9994 0000 0000 0001", gradientName: "violet" });

  expect(await readCard(reply)).toMatchObject({
    cardNumber: "9994000000000001",
    gradientFrom: "#9B3FA8",
  });
});

test("the member can be searched by the new card and the old one", async () => {
  await issueCard({ cardNumber: "9994000000000001" });

  expect((await server.readDocument("users/leyla")).searchTokens).toEqual(
    expect.arrayContaining(["9994000000000001", "0001", "4821", "leyla"]),
  );
});

test("another member's card number is refused", async () => {
  expect(await getErrorCode(issueCard({ cardNumber: "9940120077330937" }))).toBe("cardNumberTaken");
});

test("one number issued to several members at once goes to one", async () => {
  const requests = ["leyla", "ilqar", "manager", "door"].map((userId) =>
    issueCard({ userId, cardNumber: "9994000000000001" }),
  );

  expect(await countOutcomes(requests)).toEqual({ accepted: 1, cardNumberTaken: 3 });
  expect(await server.readCollection("memberCards")).toHaveLength(3);
});

test("of several first cards issued at once, one is primary", async () => {
  await Promise.all(startRequests(5, () => issueCard({ userId: "manager" })));

  expect((await readCardsOf("manager")).filter((card) => card.isPrimary)).toHaveLength(1);
});

test("one request sent 10 times at once issues one card", async () => {
  const requests = startRequests(10, () =>
    issueCard({ clientRequestId: "same", cardNumber: "9994000000000001" }),
  );

  expect(await countOutcomes(requests)).toEqual({ accepted: 10 });
  expect(await readCardsOf("leyla")).toHaveLength(2);
});

test("an unknown member is refused", async () => {
  expect(await getErrorCode(issueCard({ userId: "missing" }))).toBe("memberNotFound");
});

test("a 21st card is refused", async () => {
  const memberCards = Array.from({ length: 20 }, (_, index) =>
    buildMemberCard(`card-${index}`, { userId: "manager", cardNumber: `99940000000000${index}` }),
  );
  await writeDocuments(server.database, { memberCards });

  expect(await getErrorCode(issueCard({ userId: "manager" }))).toBe("tooManyCards");
});

test("an opening balance is a top-up that belongs to no night", async () => {
  const batch = server.database.batch();
  const memberCardId = addMemberCard(
    batch,
    { database: server.database, now: DEFAULT_NOW },
    { userId: "manager", cardNumber: "9994000000000001", openingBalance: 1250 },
  );
  await batch.commit();

  expect(await readCard({ memberCardId })).toMatchObject({ balance: 1250 });
  expect(await server.readCollection("transactions")).toMatchObject([
    { cardId: memberCardId, type: "topup", amount: 1250, businessDate: null },
  ]);
});
