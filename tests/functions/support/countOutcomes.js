import { getErrorCode } from "./createTestServer.js";

/** Resolves with the count of `requests` per error code; successes count as `accepted`. */
export const countOutcomes = async (requests) => {
  const counts = {};
  for (const outcome of await Promise.all(requests.map(getErrorCode))) {
    counts[outcome] = (counts[outcome] ?? 0) + 1;
  }
  return counts;
};

/** Starts `requestCount` requests at once. */
export const startRequests = (requestCount, sendRequest) =>
  Array.from({ length: requestCount }, (_, index) => sendRequest(index));
