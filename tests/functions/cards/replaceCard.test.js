import { randomUUID } from "node:crypto";
import { doorHost } from "../support/clubFixture.js";
import { startRequests } from "../support/countOutcomes.js";
import { getErrorCode, setUpTestServer } from "../support/createTestServer.js";
import { createCardRequests } from "./cardRequests.js";

const LOST_NUMBER = "9940120077334821";
const NEW_NUMBER = "9940555500001111";

const server = setUpTestServer();
const { setCardBlocked, topUpCard } = createCardRequests(server);

const replaceCard = (overrides) =>
  server.callOperation("replaceCard", doorHost, {
    clientRequestId: randomUUID(),
    memberCardId: "leyla-card",
    ...overrides,
  });

test("a blocked card's balance is usable under the new number", async () => {
  await topUpCard(12000);
  await setCardBlocked(true);

  await replaceCard({ cardNumber: NEW_NUMBER });

  expect(await server.readDocument("memberCards/leyla-card")).toMatchObject({
    cardNumber: NEW_NUMBER,
    balance: 12000,
    blocked: false,
  });
});

test("the lost number finds no member", async () => {
  await replaceCard();

  const lookup = server.callOperation("findMemberByCard", doorHost, { cardNumber: LOST_NUMBER });

  expect(await getErrorCode(lookup)).toBe("unknownCardNumber");
});

test("the member is searched by the new number and not by the lost one", async () => {
  await replaceCard({ cardNumber: NEW_NUMBER });

  const { searchTokens } = await server.readDocument("users/leyla");

  expect(searchTokens.filter((token) => token.length === 16)).toEqual([NEW_NUMBER]);
});

test("a former number is not issued again", async () => {
  await replaceCard({ cardNumber: NEW_NUMBER });
  await replaceCard();

  expect(await getErrorCode(replaceCard({ cardNumber: NEW_NUMBER }))).toBe("cardNumberTaken");
});

test("one request sent 10 times at once renumbers the card once", async () => {
  await Promise.all(startRequests(10, () => replaceCard({ clientRequestId: "request-1" })));

  const { formerCardNumbers } = await server.readDocument("memberCards/leyla-card");

  expect(formerCardNumbers).toEqual([LOST_NUMBER]);
});

test("a deleted member's card is refused", async () => {
  await server.database.doc("users/leyla").delete();

  expect(await getErrorCode(replaceCard())).toBe("memberNotFound");
});
