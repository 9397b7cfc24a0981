import { isRootUser } from "@khazri/domain/roles";
import { getLoginReference, getUserReference } from "../accounts/accountDocuments.js";
import { accountRefusals } from "../accounts/accountRefusals.js";
import { parseSnapshot, readDocument } from "../core/documents.js";
import { memberRefusals } from "./memberRefusals.js";

export const readMemberSnapshot = async (database, userId) => {
  const snapshot = await getUserReference(database, userId).get();
  if (!snapshot.exists) {
    throw memberRefusals.memberNotFound({ userId });
  }
  return snapshot;
};

/** Resolves with `{ snapshot, member }` of an existing user other than root. */
export const readEditableMember = async (database, userId) => {
  const snapshot = await readMemberSnapshot(database, userId);
  const member = parseSnapshot(snapshot);
  if (isRootUser(member)) {
    throw accountRefusals.rootProtected();
  }
  return { snapshot, member };
};

/** Keeps a manager from locking themself out. */
export const readOtherMember = async ({ database, caller }, userId) => {
  const { member } = await readEditableMember(database, userId);
  if (userId === caller.id) {
    throw memberRefusals.ownAccount();
  }
  return member;
};

const assertLoginAvailable = async (database, { login, userId, createRefusal }) => {
  const loginEntry = login && (await readDocument(getLoginReference(database, login)));
  if (loginEntry && loginEntry.userId !== userId) {
    throw createRefusal({ userId: loginEntry.userId });
  }
};

/** Throws if `phone` or `username` belongs to a user other than `userId`. */
export const assertLoginsAvailable = async (database, userId, { phone, username }) => {
  const { phoneTaken, usernameTaken } = memberRefusals;
  await assertLoginAvailable(database, { login: phone, userId, createRefusal: phoneTaken });
  await assertLoginAvailable(database, { login: username, userId, createRefusal: usernameTaken });
};
