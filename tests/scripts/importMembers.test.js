import { spawnSync } from "node:child_process";
import { mkdtempSync, readFileSync, readdirSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import Papa from "papaparse";
import { saveTemporaryPasswords } from "../../scripts/members/passwordFile.js";
import { getSignInOutcome, setUpAccountServer } from "../functions/accounts/accountSupport.js";
import { manager } from "../functions/support/clubFixture.js";

const HEADER = "\uFEFFname;phone;card number;balance;username";
const ALI_ROW = "Əli Məmmədov;070 345 67 89;9994000000000001;12,50";
const ALI_PHONE = "+994703456789";

const server = setUpAccountServer();
let directory;

beforeEach(() => {
  directory = mkdtempSync(path.join(tmpdir(), "khazri-import-"));
});

afterEach(() => rmSync(directory, { recursive: true }));

const importRows = (rows, ...args) => {
  const filePath = path.join(directory, "members.csv");
  writeFileSync(filePath, [HEADER, ...rows, ""].join("\r\n"));
  return spawnSync(
    process.execPath,
    ["scripts/importMembers.mjs", filePath, "--project", server.projectId, "--emulator", ...args],
    { encoding: "utf8" },
  );
};

const getPasswordPath = () => path.join(directory, `members.${server.projectId}.passwords.csv`);

const readFirstPassword = () =>
  Papa.parse(readFileSync(getPasswordPath(), "utf8"), { header: true }).data[0].temporaryPassword;

const findAli = async () =>
  (await server.readCollection("users")).find(({ displayName }) => displayName === "Əli Məmmədov");

const readCards = async (userId) =>
  (await server.readCollection("memberCards"))
    .filter((card) => card.userId === userId)
    .sort((first, second) => first.cardNumber.localeCompare(second.cardNumber));

const readImportedCollections = () =>
  Promise.all(["users", "credentials", "memberCards", "transactions"].map(server.readCollection));

test("creates a member who must change the password", async () => {
  importRows([ALI_ROW]);

  expect(await findAli()).toMatchObject({
    phone: ALI_PHONE,
    role: "guest",
    mustChangePassword: true,
    searchTokens: expect.arrayContaining(["9994000000000001"]),
  });
});

test("hands over a password that signs in", async () => {
  importRows([ALI_ROW]);

  expect(await getSignInOutcome(server, ALI_PHONE, readFirstPassword())).toBe("accepted");
});

test("records the opening balance as a top-up", async () => {
  importRows([ALI_ROW]);

  const [card] = await readCards((await findAli()).id);
  expect(card.balance).toBe(1250);
  expect(await server.readCollection("transactions")).toMatchObject([
    { cardId: card.id, type: "topup", amount: 1250 },
  ]);
});

test("makes the first of a member's cards primary", async () => {
  importRows([ALI_ROW, "Əli Məmmədov;0703456789;9994000000000002;"]);

  expect(await readCards((await findAli()).id)).toMatchObject([
    { cardNumber: "9994000000000001", isPrimary: true },
    { cardNumber: "9994000000000002", isPrimary: false, balance: 0 },
  ]);
});

test("adds a card to an existing member", async () => {
  importRows(["Leyla Məmmədova;0501234567;9994000000000002;5"]);

  expect(await readCards("leyla")).toMatchObject([
    { cardNumber: "9940120077334821", isPrimary: true },
    { cardNumber: "9994000000000002", isPrimary: false, balance: 500 },
  ]);
});

test("prints the parsed result and writes nothing on a dry run", async () => {
  const { stdout } = importRows([ALI_ROW], "--dry-run");

  expect(stdout).toContain("Əli Məmmədov, +994703456789\n  card 9994000000000001, 12.50\u00A0₼");
  expect(await findAli()).toBeUndefined();
  expect(readdirSync(directory)).toEqual(["members.csv"]);
});

test.each([
  ["Aysel;0994567890;9994000000000001;1", "card number 9994000000000001 repeats row 2"],
  ["Aysel;0994567890;9940120077334821;1", "card number 9940120077334821 belongs to another"],
  ["Aysel;0501234567;9994000000000002;1", "phone +994501234567 belongs to the existing member"],
  ["Aysel;0994567890;;;nigar", 'username "nigar" is taken'],
])("names the row %s and imports no other row", async (row, expectedCause) => {
  expect(importRows([ALI_ROW, row])).toMatchObject({
    status: 1,
    stderr: expect.stringContaining(`Row 3: ${expectedCause}`),
  });
  expect(await findAli()).toBeUndefined();
});

test("creates no account if the passwords cannot be saved", async () => {
  const { stderr } = importRows([ALI_ROW], "--passwords", path.join(directory, "missing", "a.csv"));

  expect(stderr).toContain("Cannot write");
  expect(await findAli()).toBeUndefined();
});

test("resumes with the passwords of an interrupted run", async () => {
  await saveTemporaryPasswords(getPasswordPath(), [{ displayName: "Əli", phone: ALI_PHONE }]);
  const savedPassword = readFirstPassword();

  importRows([ALI_ROW]);

  expect(await getSignInOutcome(server, ALI_PHONE, savedPassword)).toBe("accepted");
});

test("reports progress and skips the members already stored", () => {
  const rows = Array.from({ length: 70 }, (_, index) => `Member ${index};0503000${index + 100}`);
  importRows(rows.slice(0, 5));

  expect(importRows(rows).stdout).toMatch(/Imported 64 of 65\nImported 65 of 65\n$/);
});

describe("a second run", () => {
  const expectNoChange = async () => {
    const documentsBefore = await readImportedCollections();
    expect(importRows([ALI_ROW]).status).toBe(0);
    expect(await readImportedCollections()).toEqual(documentsBefore);
  };

  beforeEach(() => {
    importRows([ALI_ROW]);
  });

  test("changes nothing", expectNoChange);

  test("does not duplicate a member whose name and phone have changed", async () => {
    const changes = { displayName: "Əli M.", phone: "0994567890" };
    await server.callOperation("updateMember", manager, {
      userId: (await findAli()).id,
      ...changes,
    });

    await expectNoChange();
  });

  test("does not restore a deleted account", async () => {
    const ali = await findAli();
    await server.database.doc(`users/${ali.id}`).update({ mustChangePassword: false });
    await server.callOperation("deleteAccount", ali, { password: readFirstPassword() });

    await expectNoChange();
  });
});

test("does not import a card again after it was replaced", async () => {
  importRows([ALI_ROW]);
  const userId = (await findAli()).id;
  const [card] = await readCards(userId);
  await server.callOperation("replaceCard", manager, {
    clientRequestId: "request-1",
    memberCardId: card.id,
  });

  expect(importRows([ALI_ROW]).stdout).toContain("Nothing was written.");
  expect(await readCards(userId)).toMatchObject([{ id: card.id, balance: 1250 }]);
});
