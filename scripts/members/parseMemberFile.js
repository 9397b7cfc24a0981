import { normalizeSearchText } from "@khazri/domain/search";
import { OperatorError } from "../support/operatorError.js";
import { parseMemberRow } from "./memberRow.js";
import { parseMemberTable } from "./memberTable.js";

/**
 * @typedef {object} FileMember The rows that share a phone.
 * @property {number} rowNumber Of the first of them.
 * @property {string} displayName
 * @property {string} phone
 * @property {string | null} username
 * @property {FileCard[]} cards
 *
 * @typedef {{ rowNumber: number, cardNumber: string, balance: number, purchasedAt: ?number }} FileCard
 */

/** The chance that this many real card numbers all end in 0 is 1 in 100,000. */
const MIN_ROUNDED_CARD_COUNT = 5;

export const isSameName = (firstName, secondName) =>
  normalizeSearchText(firstName) === normalizeSearchText(secondName);

/** Throws one error that lists `problems` (`{ rowNumber, cause }`), if there are any. */
export const assertNoProblems = (problems) => {
  if (problems.length > 0) {
    throw new OperatorError(
      `The file has ${problems.length} problem(s). Nothing was written.`,
      problems.map(({ rowNumber, cause }) => `Row ${rowNumber}: ${cause}`),
    );
  }
};

const listConflicts = ({ name, phone, username, cardNumber }, index) => {
  const member = index.membersByPhone.get(phone);
  const usernameOwner = index.membersByUsername.get(username);
  const cardRowNumber = index.rowNumbersByCard.get(cardNumber);
  return [
    member &&
      !isSameName(member.displayName, name) &&
      `phone ${phone} belongs to "${member.displayName}" in row ${member.rowNumber}`,
    member?.username &&
      username &&
      member.username !== username &&
      `username "${username}" differs from "${member.username}" of the same phone`,
    usernameOwner &&
      usernameOwner !== member &&
      `username "${username}" belongs to the member in row ${usernameOwner.rowNumber}`,
    cardRowNumber && `card number ${cardNumber} repeats row ${cardRowNumber}`,
  ].filter(Boolean);
};

const addRow = (index, rowNumber, { name, phone, username, cardNumber, balance, purchasedAt }) => {
  if (!index.membersByPhone.has(phone)) {
    index.membersByPhone.set(phone, { rowNumber, displayName: name, phone, username, cards: [] });
  }
  const member = index.membersByPhone.get(phone);
  if (username) {
    member.username = username;
    index.membersByUsername.set(username, member);
  }
  if (cardNumber) {
    member.cards.push({ rowNumber, cardNumber, balance: balance ?? 0, purchasedAt });
    index.rowNumbersByCard.set(cardNumber, rowNumber);
  }
};

/** Excel keeps 15 digits of a number, so a 16-digit card silently ends in 0. */
const assertCardsNotRounded = (cardNumbers) => {
  const areAllRounded = cardNumbers.every((cardNumber) => cardNumber.endsWith("0"));
  if (areAllRounded && cardNumbers.length >= MIN_ROUNDED_CARD_COUNT) {
    throw new OperatorError(
      "Every card number ends in 0: the spreadsheet has rounded them to 15 digits. " +
        "Format the column as text and enter them again.",
    );
  }
};

/**
 * Validates the whole CSV file, and throws an OperatorError that names every faulty row.
 *
 * @returns {{ members: FileMember[], ignoredHeaders: string[] }}
 */
export const parseMemberFile = (bytes) => {
  const { rows, ignoredHeaders } = parseMemberTable(bytes);
  if (rows.length === 0) {
    throw new OperatorError("The file has a header row but no members.");
  }
  const index = {
    membersByPhone: new Map(),
    membersByUsername: new Map(),
    rowNumbersByCard: new Map(),
  };
  const problems = [];
  for (const { rowNumber, ...row } of rows) {
    const { values, causes = listConflicts(values, index) } = parseMemberRow(row);
    problems.push(...causes.map((cause) => ({ rowNumber, cause })));
    if (causes.length === 0) {
      addRow(index, rowNumber, values);
    }
  }
  assertNoProblems(problems);
  assertCardsNotRounded([...index.rowNumbersByCard.keys()]);
  return { members: [...index.membersByPhone.values()], ignoredHeaders };
};
