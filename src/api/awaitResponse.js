import { ApiError, toApiError } from "./ApiError";

export const REQUEST_TIMEOUT_MS = 20000;

/** Awaits an SDK request under the app's own timeout. Rejects only with an ApiError. */
export const awaitResponse = async (request, timeoutMs = REQUEST_TIMEOUT_MS) => {
  let timeoutId;
  const timeout = new Promise((_resolve, reject) => {
    const message = `No response within ${timeoutMs} ms.`;
    timeoutId = setTimeout(() => reject(new ApiError({ kind: "unreachable", message })), timeoutMs);
  });
  try {
    return await Promise.race([request, timeout]);
  } catch (error) {
    throw toApiError(error);
  } finally {
    clearTimeout(timeoutId);
  }
};
