import { mkdtemp, readFile, rm, stat, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import { saveTemporaryPasswords } from "./passwordFile.js";

const ali = { displayName: "Əli", phone: "+994501234567", username: "ali" };
const leyla = { displayName: "Leyla", phone: "+994552345678", username: null };

let directory;
let filePath;

beforeEach(async () => {
  directory = await mkdtemp(path.join(tmpdir(), "khazri-passwords-"));
  filePath = path.join(directory, "passwords.csv");
});

afterEach(() => rm(directory, { recursive: true }));

test("only the owner can read the file", async () => {
  await saveTemporaryPasswords(filePath, [ali]);

  expect((await stat(filePath)).mode.toString(8)).toBe("100600");
});

test("no cell can run as a formula", async () => {
  await saveTemporaryPasswords(filePath, [{ ...ali, displayName: "=1+1" }]);

  expect(await readFile(filePath, "utf8")).toContain(`"'=1+1","'+994501234567",ali,`);
});

test("a later run keeps the saved passwords and adds the new ones", async () => {
  const firstPasswords = await saveTemporaryPasswords(filePath, [ali]);

  const passwords = await saveTemporaryPasswords(filePath, [ali, leyla]);

  expect([...passwords]).toEqual([...firstPasswords, [leyla.phone, expect.any(String)]]);
});

test("another file is never overwritten", async () => {
  await writeFile(filePath, "name,phone\n");

  await expect(saveTemporaryPasswords(filePath, [ali])).rejects.toThrow("not an unedited");
  expect(await readFile(filePath, "utf8")).toBe("name,phone\n");
});
