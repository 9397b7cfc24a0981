import { doorHost, manager } from "../support/clubFixture.js";
import { getErrorCode, setUpTestServer } from "../support/createTestServer.js";

const clientRequestId = "request-1";

const server = setUpTestServer();

const sendTopUp = () =>
  server.callOperation("topUpCard", manager, {
    clientRequestId,
    memberCardId: "leyla-card",
    amount: 5000,
  });

const resolveTransaction = (caller = manager) =>
  server.callOperation("resolveTransaction", caller, { clientRequestId });

test("reports a committed request", async () => {
  await sendTopUp();

  expect(await resolveTransaction()).toEqual({ isCommitted: true });
});

test("reports a request that never arrived", async () => {
  expect(await resolveTransaction()).toEqual({ isCommitted: false });
});

test("gives the same outcome when it is repeated", async () => {
  await resolveTransaction();

  expect(await resolveTransaction()).toEqual({ isCommitted: false });
});

test("a request that arrives after it is refused", async () => {
  await resolveTransaction();

  expect(await getErrorCode(sendTopUp())).toBe("requestIdReused");
});

test("in a race with the request, the outcome agrees with the balance", async () => {
  const [{ value: outcome }] = await Promise.allSettled([resolveTransaction(), sendTopUp()]);

  const { balance } = await server.readDocument("memberCards/leyla-card");

  expect(balance).toBe(outcome.isCommitted ? 5000 : 0);
});

test("does not cancel another admin's request", async () => {
  await resolveTransaction(doorHost);

  await sendTopUp();

  expect(await server.readDocument("memberCards/leyla-card")).toMatchObject({ balance: 5000 });
});
