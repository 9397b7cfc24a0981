import { setTimeout as delay } from "node:timers/promises";
import { runConditionalBatch } from "./conflicts.js";

/** Keeps a stalled request from blocking its document's other requests. The app gives up at 20 s. */
const MAX_WAIT_MS = 5000;

/** The request of this instance that is trying to write a document, by the document's path. */
const leadingRequestsByPath = new Map();

/**
 * `runConditionalBatch` for a document that many requests race to write. While one request of this
 * instance tries, the others wait for it and then read again, so they are refused without sending a
 * commit that would fail. This only saves work: the preconditions still decide every race.
 */
export const runContendedBatch = async (context, { path }, addWrites) => {
  if (leadingRequestsByPath.has(path)) {
    const timeout = delay(MAX_WAIT_MS, undefined, { ref: false });
    await Promise.race([Promise.allSettled([leadingRequestsByPath.get(path)]), timeout]);
    // Without `prefetchedReader`, whose snapshots predate the leading request's commit.
    return runConditionalBatch({ database: context.database }, addWrites);
  }
  const request = runConditionalBatch(context, addWrites).finally(() =>
    leadingRequestsByPath.delete(path),
  );
  leadingRequestsByPath.set(path, request);
  return request;
};
