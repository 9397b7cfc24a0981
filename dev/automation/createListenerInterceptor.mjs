/** The app reads its connection status from this document's listener. */
const CONNECTION_PROBE_PATH = "settings/venue";
/** Fails with FAILED_PRECONDITION. The app shows a reservation that the rules deny as "not found". */
const INVALID_QUERY = {
  from: [{ collectionId: "halls" }],
  orderBy: [{ field: { fieldPath: "__name__" }, direction: "DESCENDING" }],
};
/** The SDK ignores the responses for a target ID that it did not allocate. */
const TARGET_ID_OFFSET = 1000000;

/** A request of Firestore's WebChannel is a form with one JSON message in each of these fields. */
const MESSAGE_FIELD_PATTERN = /(?<=___data__=)[^&]*/g;

const getDocumentPath = (target) => target.documents?.documents[0].split("/documents/")[1];

/**
 * Rewrites the requests that start Firestore listeners, so that each new listener gets no response
 * or a refusal while the app stays online.
 */
export const createListenerInterceptor = () => {
  const stalledTargetIds = new Set();
  let outcome = null;
  let exemptPaths = [];

  const rewriteTarget = (target, database) => {
    const { targetId } = target;
    if (!outcome || exemptPaths.includes(getDocumentPath(target))) {
      return target;
    }
    if (outcome === "refused") {
      return {
        targetId,
        query: { parent: `${database}/documents`, structuredQuery: INVALID_QUERY },
      };
    }
    stalledTargetIds.add(targetId);
    return { ...target, targetId: targetId + TARGET_ID_OFFSET };
  };

  const rewriteMessage = (message) => {
    const { addTarget, removeTarget, database } = message;
    if (addTarget) {
      return { ...message, addTarget: rewriteTarget(addTarget, database) };
    }
    if (stalledTargetIds.delete(removeTarget)) {
      return { ...message, removeTarget: removeTarget + TARGET_ID_OFFSET };
    }
    return message;
  };

  return {
    /**
     * @param {"stalled" | "refused"} newOutcome
     * @param {string[]} [documentPaths] The documents whose listeners keep working.
     */
    start: (newOutcome, documentPaths = []) => {
      outcome = newOutcome;
      exemptPaths = [CONNECTION_PROBE_PATH, ...documentPaths];
    },

    rewriteBody: (body) =>
      body.replace(MESSAGE_FIELD_PATTERN, (field) =>
        encodeURIComponent(JSON.stringify(rewriteMessage(JSON.parse(decodeURIComponent(field))))),
      ),
  };
};
