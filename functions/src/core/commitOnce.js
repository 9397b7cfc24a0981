import { retryOnConflict } from "./conflicts.js";
import { deriveId, readDocument } from "./documents.js";
import { defineRefusals, Refusal } from "./refusal.js";

const replayRefusals = defineRefusals({
  requestIdReused: ({ clientRequestId }) => ({
    status: "already-exists",
    message: `clientRequestId ${clientRequestId} was already committed with different input.`,
    detail: {
      az: "Bu əməliyyat artıq başqa məlumatlarla icra olunub. Təkrarlamazdan əvvəl nəticəni yoxlayın.",
      en: "This already went through with different details. Check the result before repeating it.",
      ru: "Операция уже выполнена с другими данными. Проверьте результат, прежде чем повторять.",
    },
  }),
});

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
      throw replayRefusals.requestIdReused(input);
    }
    return storedResult?.response;
  };

  const commitRequest = async () => {
    const batch = database.batch();
    try {
      const response = (await addWrites(batch)) ?? {};
      await batch.create(reference, { inputHash, response, createdAt: new Date(now) }).commit();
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
