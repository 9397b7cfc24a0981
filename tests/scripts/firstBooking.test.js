import { spawnSync } from "node:child_process";
import { copyFileSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import { addDays, getBusinessDate, getTimeOnBusinessDate } from "@khazri/domain/businessDate";
import Papa from "papaparse";
import { decodeCustomToken } from "../functions/accounts/accountSupport.js";
import { EXAMPLE_CLUB_PATH } from "./support/clubFile.js";
import { setUpEmptyProject } from "./support/setUpEmptyProject.js";

const ROOT_PASSWORD = "north wind 27";

const server = setUpEmptyProject();
let directory;

beforeEach(() => {
  directory = mkdtempSync(path.join(tmpdir(), "khazri-deployment-"));
});

afterEach(() => rmSync(directory, { recursive: true }));

/** Runs the page's `npm run` commands that name a project, on the emulators and `directory`. */
const runDocumentedCommands = (pagePath) => {
  const commands = readFileSync(pagePath, "utf8").match(/^npm run .*PROJECT_ID.*$/gm);
  const resolveWord = (word) =>
    /\.(json|csv)$/.test(word)
      ? path.join(directory, word)
      : word.replace("PROJECT_ID", server.projectId);
  for (const command of commands) {
    const [program, ...args] = command.split(" ").map(resolveWord);
    const result = spawnSync(program, [...args, "--emulator"], {
      encoding: "utf8",
      input: `${ROOT_PASSWORD}\n`,
    });
    expect(result).toMatchObject({ status: 0 });
  }
};

const readTemporaryPassword = () => {
  const csv = readFileSync(
    path.join(directory, `members.${server.projectId}.passwords.csv`),
    "utf8",
  );
  return Papa.parse(csv, { header: true }).data[0].temporaryPassword;
};

const callNow = (operationName, caller, data) =>
  server.callOperation(operationName, caller, data, { now: Date.now() });

/** Returns the caller whose ID token the custom token of `response` would be exchanged for. */
const getCaller = async ({ customToken }) => {
  const { uid, claims } = decodeCustomToken(customToken);
  const { customClaims } = await server.auth.getUser(uid);
  return { id: uid, role: customClaims.role, claims };
};

const signIn = async (loginIdentifier, password) =>
  getCaller(await callNow("createSession", null, { loginIdentifier, password }));

test("the deployment guide takes an empty project to an imported member's first booking", async () => {
  const [, exampleMembers] = readFileSync("docs/import-members.md", "utf8").match(
    /```csv\n(.*?)```/s,
  );
  writeFileSync(path.join(directory, "members.csv"), exampleMembers);
  copyFileSync(EXAMPLE_CLUB_PATH, path.join(directory, "club.json"));
  runDocumentedCommands("docs/deployment.md");

  const newMember = await signIn("050 123 45 67", readTemporaryPassword());
  const member = await getCaller(
    await callNow("changePassword", newMember, { newPassword: "south wind 28" }),
  );
  const tomorrow = addDays(getBusinessDate(Date.now()), 1);
  const { reservationId } = await callNow("createReservation", member, {
    clientRequestId: "first-booking",
    tableId: "T1",
    startAt: new Date(getTimeOnBusinessDate(tomorrow, 23)).toISOString(),
    guests: 4,
    orderLines: [{ menuItemId: "prosecco", qty: 2 }],
  });
  await callNow("confirmReservation", await signIn("root", ROOT_PASSWORD), { reservationId });

  expect(await server.readDocument(`reservations/${reservationId}`)).toMatchObject({
    guestName: "Əli Məmmədov",
    tableLabel: "T1",
    total: 19690,
    status: "confirmed",
  });
}, 180_000);
