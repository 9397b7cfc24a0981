import { randomUUID } from "node:crypto";
import { setTimeout as delay } from "node:timers/promises";
import { runContendedBatch } from "./contendedBatch.js";

jest.mock("node:timers/promises");

const createPendingPromise = () => new Promise(() => {});

const prefetchedReader = { getAll: async () => ["prefetched"] };
const database = { batch: () => ({ commit: async () => {} }), getAll: async () => ["current"] };

let reference;

beforeEach(() => {
  delay.mockImplementation(createPendingPromise);
  reference = { path: `tableAvailability/${randomUUID()}` };
});

const runRequest = (addWrites, targetReference = reference) =>
  runContendedBatch({ database, prefetchedReader }, targetReference, addWrites);

const readSnapshot = async (batch, reader) => (await reader.getAll(reference))[0];

describe("runContendedBatch", () => {
  it("answers only the leading request from its prefetched documents", async () => {
    const results = await Promise.all([runRequest(readSnapshot), runRequest(readSnapshot)]);
    expect(results).toEqual(["prefetched", "current"]);
  });

  it("keeps the leading request's error from a waiting request", async () => {
    const results = await Promise.allSettled([
      runRequest(() => Promise.reject(new Error("The request failed."))),
      runRequest(readSnapshot),
    ]);
    expect(results.map(({ status }) => status)).toEqual(["rejected", "fulfilled"]);
  });

  it("lets a new request lead after the leading request has failed", async () => {
    await Promise.allSettled([runRequest(() => Promise.reject(new Error("The request failed.")))]);
    expect(await runRequest(readSnapshot)).toBe("prefetched");
  });

  it("does not wait for a request on another document", async () => {
    runRequest(createPendingPromise);
    expect(await runRequest(readSnapshot, { path: "tableAvailability/other" })).toBe("prefetched");
  });

  it("stops waiting for a stalled request after the timeout", async () => {
    runRequest(createPendingPromise);
    delay.mockResolvedValueOnce();
    expect(await runRequest(readSnapshot)).toBe("current");
  });
});
