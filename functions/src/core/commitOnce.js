import { HOUR_MS } from "@khazri/domain/businessDate";
import { retryOnConflict } from "./conflicts.js";
import { coreRefusals } from "./coreRefusals.js";
import { deriveId, readDocument } from "./documents.js";
import { Refusal } from "./refusal.js";

/** A TTL policy deletes a result after this time; a later replay would run as a new request. */
const RESULT_LIFETIME_MS = 30 * 24 * HOUR_MS;

const getResultReference = ({ database, caller }, clientRequestId) =>
  database.doc(`requestResults/${deriveId(caller.id, clientRequestId)}`);

const buildResult = ({ now }, fields) => ({
  ...fields,
  expiresAt: new Date(now + RESULT_LIFETIME_MS),
});

/**
 * Commits the writes of `addWrites` at most once per caller and `input.clientRequestId`. The
 * response is stored in the same batch, and a replay returns it before any other check.
 *
 * @param {(batch: FirebaseFirestore.WriteBatch) => Promise<object | void>} addWrites Reads, decides
 *   and adds writes with preconditions; returns the response. Runs again after a write conflict.
 */
export const commitOnce = (input, context, addWrites) => {
  const { database, operationName } = context;
  const reference = getResultReference(context, input.clientRequestId);
  const inputHash = deriveId(operationName, input);

  const readStoredResponse = async () => {
    const storedResult = await readDocument(reference);
    if (storedResult && storedResult.inputHash !== inputHash) {
      throw coreRefusals.requestIdReused(input);
    }
    return storedResult?.response;
  };

  const commitRequest = async () => {
    const batch = database.batch();
    try {
      const response = (await addWrites(batch)) ?? {};
      await batch.create(reference, buildResult(context, { inputHash, response })).commit();
      return response;
    } catch (error) {
      // A concurrent copy of this request can cause the refusal, as by spending the balance.
      const storedResponse = error instanceof Refusal && (await readStoredResponse());
      if (storedResponse) {
        return storedResponse;
      }
      throw error;
    }
  };

  return retryOnConflict(async () => (await readStoredResponse()) ?? commitRequest());
};

/**
 * Resolves with whether `commitOnce` has committed the caller's `clientRequestId`. If it has not,
 * an empty result takes the id, so a copy that is still in transit gets `requestIdReused`.
 */
export const finalizeRequest = (clientRequestId, context) =>
  retryOnConflict(async () => {
    const reference = getResultReference(context, clientRequestId);
    const storedResult = await readDocument(reference);
    if (!storedResult) {
      await reference.create(buildResult(context, { inputHash: null, response: null }));
    }
    return Boolean(storedResult?.response);
  });
