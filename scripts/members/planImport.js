import { deriveId, parseSnapshot } from "../../functions/src/core/documents.js";
import { assertNoProblems, isSameName } from "./parseMemberFile.js";

/**
 * @typedef {object} MemberPlan What is left to write for one member of the file.
 * @property {import("./parseMemberFile.js").FileMember} member
 * @property {string} userId
 * @property {boolean} isNew
 * @property {boolean} isDeleted
 * @property {object} [user] The stored `displayName`, `phone` and `username`.
 * @property {string[]} storedCardNumbers
 * @property {import("./parseMemberFile.js").FileCard[]} newCards
 */

const readFields = async (collection, fieldNames) =>
  (await collection.select(...fieldNames).get()).docs.map(parseSnapshot);

const mapByField = (documents, fieldName) =>
  new Map(
    documents
      .filter((document) => document[fieldName])
      .map((document) => [document[fieldName], document]),
  );

/** A replaced card still answers to its former numbers, or its balance would be imported again. */
const listCardVersions = ({ userId, cardNumber, formerCardNumbers = [] }) =>
  [cardNumber, ...formerCardNumbers].map((number) => ({ userId, cardNumber: number }));

const readStoredMembers = async (database) => {
  const [users, cards] = await Promise.all([
    readFields(database.collection("users"), ["displayName", "phone", "username"]),
    readFields(database.collection("memberCards"), ["userId", "cardNumber", "formerCardNumbers"]),
  ]);
  const cardNumbersByUserId = new Map();
  for (const { userId, cardNumber } of cards) {
    cardNumbersByUserId.set(userId, [...(cardNumbersByUserId.get(userId) ?? []), cardNumber]);
  }
  return {
    usersById: mapByField(users, "id"),
    usersByPhone: mapByField(users, "phone"),
    usersByUsername: mapByField(users, "username"),
    cardsByNumber: mapByField(cards.flatMap(listCardVersions), "cardNumber"),
    cardNumbersByUserId,
  };
};

const planMember = (member, stored) => {
  // The derived id finds an imported member again after their phone has changed.
  const userId = stored.usersByPhone.get(member.phone)?.id ?? deriveId("import", member.phone);
  const user = stored.usersById.get(userId);
  const storedCardNumbers = stored.cardNumbersByUserId.get(userId) ?? [];
  // A deleted account leaves its cards behind, and must not come back with the next import.
  const isDeleted = !user && storedCardNumbers.length > 0;
  const newCards = member.cards.filter(({ cardNumber }) => !stored.cardsByNumber.has(cardNumber));
  return {
    member,
    userId,
    isNew: !user && !isDeleted,
    isDeleted,
    user,
    storedCardNumbers,
    newCards,
  };
};

const listConflicts = ({ member, userId, isNew, isDeleted, user, newCards }, stored) => {
  const { rowNumber, displayName, phone, username, cards } = member;
  const hasStoredCard = newCards.length < cards.length;
  const memberCauses = [
    user &&
      !hasStoredCard &&
      !isSameName(user.displayName, displayName) &&
      `phone ${phone} belongs to the existing member "${user.displayName}"`,
    isNew && stored.usersByUsername.has(username) && `username "${username}" is taken`,
    isDeleted &&
      newCards.length > 0 &&
      `the member with phone ${phone} has deleted their account; add them in the app first`,
  ].filter(Boolean);
  const foreignCards = cards.filter(
    ({ cardNumber }) => (stored.cardsByNumber.get(cardNumber)?.userId ?? userId) !== userId,
  );
  return [
    ...memberCauses.map((cause) => ({ rowNumber, cause })),
    ...foreignCards.map((card) => ({
      rowNumber: card.rowNumber,
      cause: `card number ${card.cardNumber} belongs to another existing member`,
    })),
  ];
};

/**
 * Compares `members` with the database, and throws an OperatorError that names every conflict.
 *
 * @returns {Promise<MemberPlan[]>} Only the members for whom something is left to write.
 */
export const planImport = async (database, members) => {
  const stored = await readStoredMembers(database);
  const plans = members.map((member) => planMember(member, stored));
  assertNoProblems(plans.flatMap((plan) => listConflicts(plan, stored)));
  return plans.filter(({ isNew, newCards }) => isNew || newCards.length > 0);
};
