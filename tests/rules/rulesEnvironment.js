import { randomUUID } from "node:crypto";
import { readFile } from "node:fs/promises";
import { initializeTestEnvironment } from "@firebase/rules-unit-testing";
import { doc, setLogLevel, writeBatch } from "firebase/firestore";

const SIGNED_IN_AT = Date.parse("2027-01-16T12:00:00Z");
const admin = { role: "admin" };

/** Each caller's `users` document (null if deleted) and token claims. The key is the uid. */
const CALLERS = {
  owner: { user: { role: "guest", language: "az" }, claim: "guest" },
  otherGuest: { user: { role: "guest" }, claim: "guest" },
  admin: { user: admin, claim: "admin" },
  restrictedAdmin: { user: { ...admin, isRestricted: true }, claim: "admin" },
  claimOnlyAdmin: { user: { role: "guest" }, claim: "admin" },
  documentOnlyAdmin: { user: admin, claim: "guest" },
  disabledAdmin: { user: { ...admin, disabled: true }, claim: "admin" },
  temporaryPasswordAdmin: { user: { ...admin, mustChangePassword: true }, claim: "admin" },
  revokedAdmin: {
    user: { ...admin, sessionsValidFrom: new Date(SIGNED_IN_AT + 1000) },
    claim: "admin",
  },
  lateExchangeAdmin: {
    user: { ...admin, sessionsValidFrom: new Date(SIGNED_IN_AT) },
    claim: "admin",
    verifiedAt: SIGNED_IN_AT - 1000,
  },
  deletedAdmin: { user: null, claim: "admin" },
};

export const SIGNED_IN_CALLERS = Object.keys(CALLERS);
export const ALL_CALLERS = ["signedOut", ...SIGNED_IN_CALLERS];
export const ADMIN_CALLERS = ["admin", "restrictedAdmin"];

export const getTimeAfterSignIn = (seconds) => new Date(SIGNED_IN_AT + seconds * 1000);

/** Resolves with "allowed", or with the error code that `request` rejects with. */
export const getOutcome = (request) =>
  request.then(
    () => "allowed",
    (error) => error.code,
  );

const createCallerContext = (environment, callerName) =>
  callerName === "signedOut"
    ? environment.unauthenticatedContext()
    : environment.authenticatedContext(callerName, {
        role: CALLERS[callerName].claim,
        auth_time: SIGNED_IN_AT / 1000,
        verifiedAt: (CALLERS[callerName].verifiedAt ?? SIGNED_IN_AT) / 1000,
      });

/** Loads firestore.rules into a new emulator project, and resets the callers before each test. */
export const setUpRules = () => {
  let environment;
  let databases;

  /** Writes `{ path: fields }`, bypassing the rules. */
  const writeDocuments = (fieldsByPath) =>
    environment.withSecurityRulesDisabled((context) => {
      const database = context.firestore();
      const batch = writeBatch(database);
      for (const [path, fields] of Object.entries(fieldsByPath)) {
        batch.set(doc(database, path), fields);
      }
      return batch.commit();
    });

  beforeAll(async () => {
    // The SDK logs every denied write.
    setLogLevel("silent");
    environment = await initializeTestEnvironment({
      projectId: `demo-${randomUUID().slice(0, 18)}`,
      firestore: { rules: await readFile("firestore.rules", "utf8") },
    });
    databases = Object.fromEntries(
      ALL_CALLERS.map((name) => [name, createCallerContext(environment, name).firestore()]),
    );
  });

  beforeEach(() => {
    const existingCallers = Object.entries(CALLERS).filter(([, { user }]) => user);
    return writeDocuments(
      Object.fromEntries(existingCallers.map(([uid, { user }]) => [`users/${uid}`, user])),
    );
  });

  afterAll(() => environment.cleanup());

  return {
    writeDocuments,

    getDatabase: (callerName) => databases[callerName],

    /** Runs `sendRequest(database)` as every caller; resolves with `{ callerName: outcome }`. */
    collectOutcomes: async (sendRequest) =>
      Object.fromEntries(
        await Promise.all(
          ALL_CALLERS.map(async (name) => [name, await getOutcome(sendRequest(databases[name]))]),
        ),
      ),
  };
};

/** Returns the result of collectOutcomes when exactly `allowedCallers` are allowed. */
export const allowOnly = (allowedCallers) =>
  Object.fromEntries(
    ALL_CALLERS.map((name) => [
      name,
      allowedCallers.includes(name) ? "allowed" : "permission-denied",
    ]),
  );
