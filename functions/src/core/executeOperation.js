import { DEFAULT_LANGUAGE, LANGUAGES } from "@khazri/domain/languages";
import { HttpsError } from "firebase-functions/https";
import * as v from "valibot";
import { getBatchedReader } from "./batchedReader.js";
import { authorizeCaller } from "./callerGuard.js";
import { coreRefusals } from "./coreRefusals.js";
import { parseSnapshot } from "./documents.js";
import { createPrefetchedReader } from "./prefetch.js";
import { Refusal } from "./refusal.js";

/**
 * @typedef {object} Operation
 * @property {"anyone" | "signedIn" | "member" | "admin" | "manager"} access
 * @property {object} schema The valibot schema of the request.
 * @property {(input: object, context: OperationContext) => Promise<object | void>} handler
 * @property {(input: object, context: { database: object, callerId: string }) => object[]}
 *   [listPrefetchReferences] Documents to read in the same round trip as the caller's.
 *
 * @typedef {object} OperationContext
 * @property {string} operationName
 * @property {object | null} caller See authorizeCaller; null when `access` is "anyone".
 * @property {FirebaseFirestore.Firestore} database
 * @property {import("./prefetch.js").Reader} [prefetchedReader] Absent when `access` is "anyone".
 * @property {import("firebase-admin/auth").Auth} auth
 * @property {number} now Epoch milliseconds.
 * @property {string} clientAddress
 */

const languageSchema = v.fallback(v.picklist(LANGUAGES), DEFAULT_LANGUAGE);

const getValidInput = (parseResult) => {
  if (!parseResult.success) {
    const [issue] = parseResult.issues;
    throw coreRefusals.invalidInput({
      fieldPath: v.getDotPath(issue) ?? "request",
      reason: `${issue.type} check failed`,
    });
  }
  return parseResult.output;
};

const loadCaller = async ({ access, listPrefetchReferences }, parseResult, token, database) => {
  if (access === "anyone") {
    return { caller: null };
  }
  if (!token) {
    throw coreRefusals.signInRequired();
  }
  const userReference = database.doc(`users/${token.uid}`);
  const references =
    parseResult.success && listPrefetchReferences
      ? listPrefetchReferences(parseResult.output, { database, callerId: token.uid })
      : [];
  const prefetchedReader = await createPrefetchedReader(getBatchedReader(database), [
    userReference,
    ...references,
  ]);
  const [userSnapshot] = await prefetchedReader.getAll(userReference);
  return { caller: authorizeCaller(access, parseSnapshot(userSnapshot), token), prefetchedReader };
};

const toHttpsError = ({ status, message, errorCode, detail, data }, language) =>
  new HttpsError(status, message, { errorCode, detail: detail[language], data });

/** Authorizes the caller, validates `data` and runs the handler of `operation`. */
export const executeOperation = async (operation, { data, token, ...context }) => {
  try {
    // A caller without access gets that refusal even when the input is invalid too.
    const parseResult = v.safeParse(operation.schema, data ?? {}, { abortEarly: true });
    const callerContext = await loadCaller(operation, parseResult, token, context.database);
    const input = getValidInput(parseResult);
    return (await operation.handler(input, { ...context, ...callerContext })) ?? {};
  } catch (error) {
    if (error instanceof Refusal) {
      throw toHttpsError(error, v.parse(languageSchema, data?.language));
    }
    throw error;
  }
};
