import { randomBytes, scrypt, timingSafeEqual } from "node:crypto";
import { promisify } from "node:util";
import { generateRandomText } from "../core/randomText.js";

/** scrypt's N. A chosen password needs the full cost; a random one is protected by its entropy. */
const CHOSEN_PASSWORD_COST = 2 ** 15;
const TEMPORARY_PASSWORD_COST = 2 ** 10;
const MAX_MEMORY_BYTES = 64 * 1024 * 1024;
const SALT_BYTES = 16;
const KEY_BYTES = 32;

/** Without the characters that are misread for one another: i, l, o, 0 and 1. */
const LETTERS = "abcdefghjkmnpqrstuvwxyz";
const LETTERS_AND_DIGITS = `${LETTERS}23456789`;
const TEMPORARY_PASSWORD_LENGTH = 10;

const deriveKey = (password, salt, cost) =>
  promisify(scrypt)(password.normalize("NFKC"), salt, KEY_BYTES, {
    cost,
    maxmem: MAX_MEMORY_BYTES,
  });

const createHash = async (password, cost) => {
  const salt = randomBytes(SALT_BYTES).toString("base64url");
  const key = await deriveKey(password, salt, cost);
  return ["scrypt", cost, salt, key.toString("base64url")].join("$");
};

/** Returns "scrypt$cost$salt$key". */
export const hashPassword = (password) => createHash(password, CHOSEN_PASSWORD_COST);

const spendVerificationTime = (password) => deriveKey(password, "", CHOSEN_PASSWORD_COST);

/** Derives one full-cost key for any `passwordHash`, even none, so timing reveals no account. */
export const verifyPassword = async (password, passwordHash) => {
  if (!passwordHash) {
    await spendVerificationTime(password);
    return false;
  }
  const [, cost, salt, expectedKey] = passwordHash.split("$");
  if (Number(cost) < CHOSEN_PASSWORD_COST) {
    await spendVerificationTime(password);
  }
  const key = await deriveKey(password, salt, Number(cost));
  return timingSafeEqual(key, Buffer.from(expectedKey, "base64url"));
};

/** Has 49 random bits and starts with a letter, so spreadsheets keep it as text. */
export const generateTemporaryPassword = () =>
  generateRandomText(LETTERS, 1) +
  generateRandomText(LETTERS_AND_DIGITS, TEMPORARY_PASSWORD_LENGTH - 1);

export const hashTemporaryPassword = (password) => createHash(password, TEMPORARY_PASSWORD_COST);

export const createTemporaryPassword = async () => {
  const temporaryPassword = generateTemporaryPassword();
  return { temporaryPassword, passwordHash: await hashTemporaryPassword(temporaryPassword) };
};
