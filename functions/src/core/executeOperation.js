import { DEFAULT_LANGUAGE, LANGUAGES } from "@khazri/domain/languages";
import { HttpsError } from "firebase-functions/https";
import * as v from "valibot";
import { authorizeCaller } from "./callerGuard.js";
import { coreRefusals } from "./coreRefusals.js";
import { readDocument } from "./documents.js";
import { Refusal } from "./refusal.js";

/**
 * @typedef {object} Operation
 * @property {"anyone" | "signedIn" | "member" | "admin" | "manager"} access
 * @property {object} schema The valibot schema of the request.
 * @property {(input: object, context: OperationContext) => Promise<object | void>} handler
 *
 * @typedef {object} OperationContext
 * @property {string} operationName
 * @property {object | null} caller See authorizeCaller; null when `access` is "anyone".
 * @property {FirebaseFirestore.Firestore} database
 * @property {import("firebase-admin/auth").Auth} auth
 * @property {number} now Epoch milliseconds.
 * @property {string} clientAddress
 */

const languageSchema = v.fallback(v.picklist(LANGUAGES), DEFAULT_LANGUAGE);

const parseInput = (schema, data) => {
  const result = v.safeParse(schema, data ?? {}, { abortEarly: true });
  if (!result.success) {
    const [issue] = result.issues;
    throw coreRefusals.invalidInput({
      fieldPath: v.getDotPath(issue) ?? "request",
      reason: `${issue.type} check failed`,
    });
  }
  return result.output;
};

const loadCaller = async (access, token, database) => {
  if (access === "anyone") {
    return null;
  }
  if (!token) {
    throw coreRefusals.signInRequired();
  }
  return authorizeCaller(access, await readDocument(database.doc(`users/${token.uid}`)), token);
};

const toHttpsError = ({ status, message, errorCode, detail, data }, language) =>
  new HttpsError(status, message, { errorCode, detail: detail[language], data });

/** Authorizes the caller, validates `data` and runs the handler of `operation`. */
export const executeOperation = async (operation, { data, token, ...context }) => {
  try {
    const caller = await loadCaller(operation.access, token, context.database);
    const input = parseInput(operation.schema, data);
    return (await operation.handler(input, { ...context, caller })) ?? {};
  } catch (error) {
    if (error instanceof Refusal) {
      throw toHttpsError(error, v.parse(languageSchema, data?.language));
    }
    throw error;
  }
};
