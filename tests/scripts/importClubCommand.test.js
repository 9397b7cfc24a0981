import { spawnSync } from "node:child_process";
import { EXAMPLE_CLUB_PATH } from "./support/clubFile.js";
import { setUpEmptyProject } from "./support/setUpEmptyProject.js";

const server = setUpEmptyProject();

const runCommand = (...args) =>
  spawnSync(process.execPath, ["scripts/importClub.mjs", ...args], { encoding: "utf8" });

const runOnEmulator = (...args) => runCommand(...args, "--project", server.projectId, "--emulator");

test("imports the file into the named project", async () => {
  runOnEmulator(EXAMPLE_CLUB_PATH);
  expect(await server.readCollection("tables")).toHaveLength(2);
});

test("prints the target first", () => {
  const [firstLine] = runOnEmulator(EXAMPLE_CLUB_PATH).stdout.split("\n");
  expect(firstLine).toContain(`Target: project ${server.projectId} (emulators`);
});

test("prints the parsed values on a dry run", () => {
  expect(runOnEmulator(EXAMPLE_CLUB_PATH, "--dry-run").stdout).toContain(
    "Table V1: V1, vip, rect, 8 seats, minimum 1,200.00\u00A0₼, free, 80 × 50 at 230, 90",
  );
});

test("writes nothing on a dry run", async () => {
  expect(runOnEmulator(EXAMPLE_CLUB_PATH, "--dry-run").status).toBe(0);
  expect(await server.database.listCollections()).toEqual([]);
});

test("fails without --project", () => {
  expect(runCommand(EXAMPLE_CLUB_PATH, "--emulator")).toMatchObject({
    status: 1,
    stderr: expect.stringMatching(/^Error: Option --project is required.\n {2}Usage: /),
  });
});

test("fails on a mistyped option", () => {
  expect(runOnEmulator(EXAMPLE_CLUB_PATH, "--dryrun")).toMatchObject({
    status: 1,
    stderr: expect.stringContaining("Unknown option '--dryrun'"),
  });
});

test("fails with one line for a missing file", () => {
  expect(runOnEmulator("missing.json")).toMatchObject({
    status: 1,
    stderr: expect.stringMatching(/^Error: Cannot read missing.json: [^\n]+\n$/),
  });
});

test("refuses a live target while an emulator variable is set", () => {
  expect(runCommand(EXAMPLE_CLUB_PATH, "--project", server.projectId)).toMatchObject({
    status: 1,
    stderr: "Error: FIRESTORE_EMULATOR_HOST is set. Pass --emulator, or unset the variable.\n",
  });
});
