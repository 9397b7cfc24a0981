import { normalizeUsername } from "@khazri/domain/memberSchemas";
import { normalizePhone } from "@khazri/domain/phone";
import { createSearchTokens } from "@khazri/domain/search";
import { deriveId } from "../core/documents.js";

/** A login is an E.164 phone or a lower-case username. A username may contain a phone's digits. */
export const normalizeLogin = (loginIdentifier) =>
  (/^\p{L}/u.test(loginIdentifier) ? null : normalizePhone(loginIdentifier)) ??
  normalizeUsername(loginIdentifier);

export const listLogins = ({ phone, username }) => [phone, username].filter(Boolean);

/** The id is a hash, since typed text may not be a valid document id. */
export const getLoginReference = (database, login) => database.doc(`logins/${deriveId(login)}`);

export const getUserReference = (database, userId) => database.doc(`users/${userId}`);

export const getPhotoReference = (database, userId) => database.doc(`userPhotos/${userId}`);

export const getCredentialsReference = (database, userId) => database.doc(`credentials/${userId}`);

/**
 * Adds a new account to `writer`. The commit fails with ALREADY_EXISTS
 * if the id, the phone or the username is in use. The Auth user is created at the first sign-in.
 *
 * @param {object} account The `users` fields (`phone` in E.164, `username` in lower case), and:
 * @param {string} account.id
 * @param {string} account.passwordHash From hashPassword or createTemporaryPassword.
 * @param {string[]} [account.cardNumbers] For `searchTokens`; the caller writes the cards.
 */
export const addAccount = (writer, { database, now }, account) => {
  const { id, passwordHash, cardNumbers, ...fields } = account;
  const user = {
    username: null,
    phone: null,
    role: "guest",
    isRestricted: false,
    disabled: false,
    mustChangePassword: false,
    createdAt: new Date(now),
    ...fields,
  };
  writer.create(getUserReference(database, id), {
    ...user,
    searchTokens: createSearchTokens(user, cardNumbers),
  });
  writer.create(getCredentialsReference(database, id), { passwordHash, isUnclaimed: true });
  for (const login of listLogins(user)) {
    writer.create(getLoginReference(database, login), { userId: id });
  }
};

/** Returns the `sessionsValidFrom` that revokes earlier sessions. `auth_time` is whole seconds. */
export const getRevocationTime = (now) => new Date(Math.floor(now / 1000) * 1000);

/** Adds a new password to `writer` and revokes the user's sessions. Revoke refresh tokens after. */
export const addPasswordChange = (writer, { database, now }, change) => {
  const { userId, passwordHash, mustChangePassword } = change;
  writer.set(getCredentialsReference(database, userId), { passwordHash, isUnclaimed: false });
  writer.update(getUserReference(database, userId), {
    mustChangePassword,
    sessionsValidFrom: getRevocationTime(now),
  });
};
