import { HOUR_MS } from "@khazri/domain/businessDate";
import { retryOnConflict } from "./conflicts.js";
import { coreRefusals } from "./coreRefusals.js";
import { deriveId, readDocument } from "./documents.js";
import { Refusal } from "./refusal.js";

/** A TTL policy deletes a result after this time; a later replay would run as a new request. */
const RESULT_LIFETIME_MS = 30 * 24 * HOUR_MS;

/**
 * Commits the writes of `addWrites` at most once per caller and `input.clientRequestId`. The
 * response is stored in the same batch, and a replay returns it before any other check.
 *
 * @param {(batch: FirebaseFirestore.WriteBatch) => Promise<object | void>} addWrites Reads, decides
 *   and adds writes with preconditions; returns the response. Runs again after a write conflict.
 */
export const commitOnce = (input, { database, caller, operationName, now }, addWrites) => {
  const reference = database.doc(`requestResults/${deriveId(caller.id, input.clientRequestId)}`);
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
      const expiresAt = new Date(now + RESULT_LIFETIME_MS);
      await batch.create(reference, { inputHash, response, expiresAt }).commit();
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
