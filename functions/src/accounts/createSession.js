import { loginSchema } from "@khazri/domain/memberSchemas";
import { coreRefusals } from "../core/coreRefusals.js";
import { parseSnapshot, readDocument } from "../core/documents.js";
import {
  getCredentialsReference,
  getLoginReference,
  getUserReference,
  normalizeLogin,
} from "./accountDocuments.js";
import { accountRefusals } from "./accountRefusals.js";
import { assertAddressAllowed, recordAddressFailure } from "./addressThrottle.js";
import { createSignInToken } from "./authUsers.js";
import { verifyPassword } from "./passwords.js";
import { getLoginSubject, recordAttempt, withdrawAttempt } from "./throttle.js";

const MAX_FAILURES_PER_LOGIN_AND_ADDRESS = 10;
const MAX_FAILURES_PER_LOGIN = 100;

/** Read in place of a real id, so that an unknown login takes as many reads as a known one. */
const UNKNOWN_USER_ID = "unknown-user";

const readAccount = async (database, login) => {
  const loginEntry = await readDocument(getLoginReference(database, login));
  const userId = loginEntry?.userId ?? UNKNOWN_USER_ID;
  const snapshots = await database.getAll(
    getUserReference(database, userId),
    getCredentialsReference(database, userId),
  );
  const [user, credentials] = snapshots.map(parseSnapshot);
  return { user, credentials };
};

export const createSession = {
  access: "anyone",
  schema: loginSchema,
  handler: async ({ loginIdentifier, password }, context) => {
    const { database, clientAddress } = context;
    const login = normalizeLogin(loginIdentifier);
    const subject = getLoginSubject(login);
    const throttles = [
      { subject, clientAddress, limit: MAX_FAILURES_PER_LOGIN_AND_ADDRESS },
      { subject, limit: MAX_FAILURES_PER_LOGIN },
    ];
    await assertAddressAllowed(context);
    await recordAttempt(context, throttles);
    const { user, credentials } = await readAccount(database, login);
    if (!(await verifyPassword(password, credentials?.passwordHash))) {
      await recordAddressFailure(context);
      throw accountRefusals.invalidCredentials();
    }
    await withdrawAttempt(context, throttles);
    if (user.disabled) {
      throw coreRefusals.accountDisabled();
    }
    if (credentials.isUnclaimed) {
      await getCredentialsReference(database, user.id).update({ isUnclaimed: false });
    }
    return { customToken: await createSignInToken(context, user) };
  },
};
