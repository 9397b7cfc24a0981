import { isRootUser } from "@khazri/domain/roles";
import { getLoginReference, getUserReference } from "../accounts/accountDocuments.js";
import { accountRefusals } from "../accounts/accountRefusals.js";
import { cardRefusals } from "../cards/cardRefusals.js";
import { parseSnapshot, readDocument } from "../core/documents.js";
import { memberRefusals } from "./memberRefusals.js";

/** Resolves with `{ snapshot, member }` of an existing user other than root. */
export const readEditableMember = async (database, userId) => {
  const snapshot = await getUserReference(database, userId).get();
  const member = parseSnapshot(snapshot);
  if (!member) {
    throw cardRefusals.memberNotFound({ userId });
  }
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
