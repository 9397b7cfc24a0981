import { addAccount } from "../../../functions/src/accounts/accountDocuments.js";
import { hashPassword } from "../../../functions/src/accounts/passwords.js";
import { DEFAULT_NOW, getErrorCode, setUpTestServer } from "../support/createTestServer.js";

export const PASSWORD = "north wind 27";

export const member = {
  id: "nigar",
  displayName: "Nigar Əliyeva",
  phone: "+994507654321",
  username: "nigar",
  role: "guest",
};

const passwordHashRequest = hashPassword(PASSWORD);

/** Returns a test server that also has `member`, whose password is PASSWORD. */
export const setUpAccountServer = () => {
  const server = setUpTestServer();
  beforeEach(async () => {
    const { database } = server;
    const batch = database.batch();
    const passwordHash = await passwordHashRequest;
    addAccount(batch, { database, now: DEFAULT_NOW }, { ...member, passwordHash });
    await batch.commit();
  });
  return server;
};

export const requestSession = (server, loginIdentifier, password, options) =>
  server.callOperation("createSession", null, { loginIdentifier, password }, options);

/** Resolves with "accepted", or with the refusal's error code. */
export const getSignInOutcome = (...parameters) => getErrorCode(requestSession(...parameters));

export const decodeCustomToken = (customToken) =>
  JSON.parse(Buffer.from(customToken.split(".")[1], "base64url"));

/** Sends `count` wrong passwords for `loginIdentifier`, one after another. */
export const failSignIns = async (server, loginIdentifier, count, options) => {
  for (let index = 0; index < count; index += 1) {
    await getSignInOutcome(server, loginIdentifier, "wrong password", options);
  }
};
