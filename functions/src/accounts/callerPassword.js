import { readDocument } from "../core/documents.js";
import { getCredentialsReference } from "./accountDocuments.js";
import { accountRefusals } from "./accountRefusals.js";
import { verifyPassword } from "./passwords.js";
import { getUserSubject, recordAttempt, withdrawAttempt } from "./throttle.js";

const MAX_FAILURES = 10;

export const isCallerPassword = async ({ database, caller }, password) => {
  const credentials = await readDocument(getCredentialsReference(database, caller.id));
  return verifyPassword(password, credentials?.passwordHash);
};

/** Throttled, so that whoever holds an unlocked phone cannot guess its owner's password. */
export const assertCallerPassword = async (context, password) => {
  const throttles = [{ subject: getUserSubject(context.caller.id), limit: MAX_FAILURES }];
  await recordAttempt(context, throttles);
  if (!(await isCallerPassword(context, password))) {
    throw accountRefusals.wrongPassword();
  }
  await withdrawAttempt(context, throttles);
};
