import { randomUUID } from "node:crypto";
import { deleteApp, initializeApp } from "firebase-admin/app";
import { getAuth } from "firebase-admin/auth";
import { getFirestore } from "firebase-admin/firestore";
import { parseSnapshot, readDocument } from "../../../functions/src/core/documents.js";
import { executeOperation } from "../../../functions/src/core/executeOperation.js";
import * as operations from "../../../functions/src/operations.js";
import { parseBakuTime, writeClubFixture } from "./clubFixture.js";

/** Saturday afternoon, before the fixture's night opens. */
export const DEFAULT_NOW = parseBakuTime("2027-01-16 15:00");

const buildToken = ({ id, role, claims }) => ({
  uid: id,
  role,
  auth_time: DEFAULT_NOW / 1000,
  ...claims,
});

/** Runs the real handlers in-process against a new emulator project with the club fixture. */
export const createTestServer = async () => {
  const projectId = `demo-${randomUUID().slice(0, 18)}`;
  const app = initializeApp({ projectId }, projectId);
  const database = getFirestore(app);
  const auth = getAuth(app);
  await writeClubFixture(database);

  return {
    projectId,
    database,
    auth,

    /** `caller` is a user of the fixture, with any further token `claims`; null is signed out. */
    callOperation: (
      operationName,
      caller,
      data,
      { now = DEFAULT_NOW, clientAddress = "127.0.0.1" } = {},
    ) =>
      executeOperation(operations[operationName], {
        operationName,
        data: { language: "en", ...data },
        token: caller && buildToken(caller),
        database,
        auth,
        now,
        clientAddress,
      }),

    readDocument: (path) => readDocument(database.doc(path)),

    readCollection: async (path) => (await database.collection(path).get()).docs.map(parseSnapshot),

    close: () => deleteApp(app),
  };
};

/** Returns an object that holds a new test server's members during each test of the file. */
export const setUpTestServer = () => {
  const server = {};
  beforeEach(async () => {
    Object.assign(server, await createTestServer());
  });
  afterEach(() => server.close());
  return server;
};

/** Resolves with the `errorCode` of the refusal that `request` rejects with. */
export const getErrorCode = (request) =>
  request.then(
    () => "accepted",
    (error) => error.details?.errorCode ?? Promise.reject(error),
  );
