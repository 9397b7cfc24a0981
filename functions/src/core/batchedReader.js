import { setTimeout as delay } from "node:timers/promises";

/** Keeps a stalled read from delaying the requests after it. */
const MAX_WAIT_MS = 20;

const readersByDatabase = new WeakMap();

const createBatchedReader = (database) => {
  let openBatch = null;
  let previousRead = Promise.resolve();

  const createBatch = () => {
    const references = [];
    const timeout = delay(MAX_WAIT_MS, undefined, { ref: false });
    const read = Promise.race([previousRead, timeout]).then(() => {
      openBatch = null;
      return database.getAll(...references);
    });
    previousRead = Promise.allSettled([read]);
    return { references, read };
  };

  const getAll = async (...requestedReferences) => {
    openBatch ??= createBatch();
    const { references, read } = openBatch;
    const startIndex = references.length;
    references.push(...requestedReferences);
    return (await read).slice(startIndex, startIndex + requestedReferences.length);
  };

  return { getAll };
};

/**
 * Returns the Reader that the instance's concurrent requests share. Calls made while a read is in
 * flight are sent together as the next one, in which the SDK fetches a repeated document once.
 * It caches nothing: a call never joins a read that has started, so it sees every earlier commit.
 * One invalid id fails the whole read, so ids from a request must have passed `idSchema`.
 *
 * @returns {import("./prefetch.js").Reader}
 */
export const getBatchedReader = (database) => {
  if (!readersByDatabase.has(database)) {
    readersByDatabase.set(database, createBatchedReader(database));
  }
  return readersByDatabase.get(database);
};
