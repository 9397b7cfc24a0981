import { randomInt } from "node:crypto";

/** Returns `digitCount` cryptographically random decimal digits. */
export const generateDigits = (digitCount) =>
  Array.from({ length: digitCount }, () => randomInt(10)).join("");
