import { randomUUID } from "node:crypto";
import { doorHost, manager } from "../support/clubFixture.js";

/** Returns requests on the fixture's card `leyla-card`, each with a new clientRequestId. */
export const createCardRequests = (server) => {
  const sendPayment = (operationName, caller, data) =>
    server.callOperation(operationName, caller, {
      clientRequestId: randomUUID(),
      memberCardId: "leyla-card",
      ...data,
    });

  return {
    topUpCard: (amount, overrides) => sendPayment("topUpCard", manager, { amount, ...overrides }),
    chargeCard: (amount, overrides) =>
      sendPayment("chargeCard", doorHost, { amount, ...overrides }),
    setCardBlocked: (blocked) =>
      server.callOperation("setCardBlocked", doorHost, { memberCardId: "leyla-card", blocked }),
    readBalance: async () => (await server.readDocument("memberCards/leyla-card")).balance,
  };
};
