import { existsSync } from "node:fs";
import { rename, rm, writeFile } from "node:fs/promises";
import { normalizePhone } from "@khazri/domain/phone";
import Papa from "papaparse";
import { generateTemporaryPassword } from "../../functions/src/accounts/passwords.js";
import { OperatorError } from "../support/operatorError.js";
import { readInputFile } from "../support/readInputFile.js";

const COLUMNS = ["name", "phone", "username", "temporaryPassword"];
const OWNER_ONLY_MODE = 0o600;

/** Without it, Excel reads UTF-8 as the system's legacy encoding. */
const BYTE_ORDER_MARK = "\uFEFF";

const readEntries = async (filePath) => {
  if (!existsSync(filePath)) {
    return [];
  }
  const { data, meta } = Papa.parse(String(await readInputFile(filePath)), {
    header: true,
    skipEmptyLines: true,
  });
  const isIntact = (entry) => normalizePhone(entry.phone ?? "") && entry.temporaryPassword;
  if (meta.fields.join() !== COLUMNS.join() || !data.every(isIntact)) {
    throw new OperatorError(
      `${filePath} is not an unedited password file. Move it, or pass another --passwords path.`,
    );
  }
  return data;
};

/** The rename is atomic, so an interruption leaves either the old file or the new one. */
const writeEntries = async (filePath, entries) => {
  const csv = Papa.unparse(entries, { columns: COLUMNS, escapeFormulae: true });
  const temporaryPath = `${filePath}.tmp`;
  try {
    await rm(temporaryPath, { force: true });
    await writeFile(temporaryPath, `${BYTE_ORDER_MARK}${csv}\r\n`, {
      flag: "wx",
      mode: OWNER_ONLY_MODE,
      flush: true,
    });
    await rename(temporaryPath, filePath);
  } catch (error) {
    throw new OperatorError(`Cannot write ${filePath}: ${error.message}`);
  }
};

/**
 * Saves a temporary password for each of `members` before any account exists. A resumed import
 * keeps the passwords that the file already holds, so every line of it stays valid.
 *
 * @returns {Promise<Map<string, string>>} The passwords by E.164 phone.
 */
export const saveTemporaryPasswords = async (filePath, members) => {
  const entries = await readEntries(filePath);
  const savedPhones = new Set(entries.map(({ phone }) => normalizePhone(phone)));
  for (const { displayName, phone, username } of members) {
    if (!savedPhones.has(phone)) {
      const temporaryPassword = generateTemporaryPassword();
      entries.push({ name: displayName, phone, username, temporaryPassword });
    }
  }
  await writeEntries(filePath, entries);
  return new Map(entries.map((entry) => [normalizePhone(entry.phone), entry.temporaryPassword]));
};
