import { randomInt } from "node:crypto";

/** Returns `length` cryptographically random characters of `alphabet`. */
export const generateRandomText = (alphabet, length) =>
  Array.from({ length }, () => alphabet[randomInt(alphabet.length)]).join("");

export const generateDigits = (digitCount) => generateRandomText("0123456789", digitCount);
