import { randomUUID } from "node:crypto";
import { doorHost, parseBakuTime } from "../support/clubFixture.js";

const QUEUE_TIME = "2027-01-16 23:00";

/** Returns queue requests that run at `at` (Baku time), by default while the queue is open. */
export const createQueueRequests = (server) => {
  const sendRequest = (operationName, caller, { at = QUEUE_TIME, ...data } = {}) =>
    server.callOperation(operationName, caller, data, { now: parseBakuTime(at) });

  const createEntryAction = (operationName) => (queueEntryId, overrides) =>
    sendRequest(operationName, doorHost, { queueEntryId, ...overrides });

  return {
    joinQueue: async (user, overrides) =>
      (await sendRequest("joinQueue", user, { guestCount: 2, ...overrides })).queueEntryId,
    leaveQueue: (user) => sendRequest("leaveQueue", user),
    addWalkIn: async (overrides) => {
      const walkIn = { clientRequestId: randomUUID(), guestName: "Nigar", guestCount: 3 };
      return (await sendRequest("addQueueWalkIn", doorHost, { ...walkIn, ...overrides }))
        .queueEntryId;
    },
    callEntry: createEntryAction("callQueueEntry"),
    admitEntry: createEntryAction("admitQueueEntry"),
    removeEntry: createEntryAction("removeQueueEntry"),
    readEntry: (queueEntryId) => server.readDocument(`queueEntries/${queueEntryId}`),
    readWaitingIds: async () => (await server.readDocument("queues/2027-01-16")).waitingEntryIds,
  };
};
