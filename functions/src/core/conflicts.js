import { setTimeout as delay } from "node:timers/promises";
import { GrpcStatus } from "firebase-admin/firestore";
import { getBatchedReader } from "./batchedReader.js";
import { coreRefusals } from "./coreRefusals.js";

const MAX_ATTEMPT_COUNT = 12;
const BACKOFF_STEP_MS = 20;

/** What a commit fails with when a precondition does not hold, or when it loses a lock. */
const CONFLICT_CODES = [
  GrpcStatus.ALREADY_EXISTS,
  GrpcStatus.FAILED_PRECONDITION,
  GrpcStatus.NOT_FOUND,
  GrpcStatus.ABORTED,
];

/** A query that lacks its index also fails with FAILED_PRECONDITION, and no retry fixes that. */
const isWriteConflict = (error) =>
  CONFLICT_CODES.includes(error.code) && !/requires an? .*index/.test(error.message);

/**
 * Runs `attempt` again whenever its commit loses a race. An attempt reads, decides and commits one
 * batch with preconditions, so the loser's next attempt sees the winner's write and can say why it
 * refuses. Throws the `concurrentChange` refusal when the attempts run out.
 *
 * @param {(attemptIndex: number) => Promise<T>} attempt
 * @returns {Promise<T>}
 * @template T
 */
export const retryOnConflict = async (attempt) => {
  for (let attemptIndex = 0; attemptIndex < MAX_ATTEMPT_COUNT; attemptIndex += 1) {
    try {
      return await attempt(attemptIndex);
    } catch (error) {
      if (!isWriteConflict(error)) {
        throw error;
      }
      await delay(Math.random() * attemptIndex * BACKOFF_STEP_MS);
    }
  }
  throw coreRefusals.concurrentChange();
};

/** Adds a write of `fields` to `writer` that fails if the document changed since `snapshot`. */
export const writeIfUnchanged = (writer, snapshot, fields) =>
  snapshot.exists
    ? writer.update(snapshot.ref, fields, { lastUpdateTime: snapshot.updateTime })
    : writer.create(snapshot.ref, fields);

export const deleteIfUnchanged = (writer, snapshot) =>
  writer.delete(snapshot.ref, { lastUpdateTime: snapshot.updateTime });

/**
 * Runs `addWrites(batch, reader)` and commits the batch, with `retryOnConflict`. Unlike a
 * transaction it takes no read locks, so `addWrites` must write with preconditions. The first
 * attempt's `reader` answers from the operation's prefetched documents.
 */
export const runConditionalBatch = ({ database, prefetchedReader }, addWrites) => {
  const batchedReader = getBatchedReader(database);
  const firstReader = prefetchedReader ?? batchedReader;
  return retryOnConflict(async (attemptIndex) => {
    const batch = database.batch();
    const result = await addWrites(batch, attemptIndex === 0 ? firstReader : batchedReader);
    await batch.commit();
    return result;
  });
};
