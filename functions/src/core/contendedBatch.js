import { runConditionalBatch } from "./conflicts.js";

/** The request of this instance that is trying to write a document, by the document's path. */
const leadingRequestsByPath = new Map();

/**
 * `runConditionalBatch` for a document that many requests race to write. While one request of this
 * instance tries, the others wait for it and then read again, so they are refused without sending a
 * commit that would fail. This only saves work: the preconditions still decide every race.
 */
export const runContendedBatch = async (context, { path }, addWrites) => {
  if (leadingRequestsByPath.has(path)) {
    await Promise.allSettled([leadingRequestsByPath.get(path)]);
    // Without `prefetchedReader`, whose snapshots predate the leading request's commit.
    return runConditionalBatch({ database: context.database }, addWrites);
  }
  const request = runConditionalBatch(context, addWrites).finally(() =>
    leadingRequestsByPath.delete(path),
  );
  leadingRequestsByPath.set(path, request);
  return request;
};
