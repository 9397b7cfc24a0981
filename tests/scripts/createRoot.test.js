import { spawnSync } from "node:child_process";
import { PASSWORD, getSignInOutcome } from "../functions/accounts/accountSupport.js";
import { setUpEmptyProject } from "./support/setUpEmptyProject.js";

const NEW_PASSWORD = "south wind 28";

const server = setUpEmptyProject();

const runCreateRoot = (password, ...args) =>
  spawnSync(
    process.execPath,
    ["scripts/createRoot.mjs", "--project", server.projectId, "--emulator", ...args],
    { encoding: "utf8", input: `${password}\n` },
  );

test("creates an unrestricted admin named root", async () => {
  runCreateRoot(PASSWORD);

  expect(await server.readCollection("users")).toMatchObject([
    { username: "root", role: "admin", isRestricted: false, mustChangePassword: false },
  ]);
});

test("lets root sign in with the piped password", async () => {
  runCreateRoot(PASSWORD);

  expect(await getSignInOutcome(server, "root", PASSWORD)).toBe("accepted");
});

test("refuses a short password and writes nothing", async () => {
  expect(runCreateRoot("short")).toMatchObject({
    status: 1,
    stderr: "Error: The password must have 8 to 128 characters.\n",
  });
  expect(await server.readCollection("users")).toEqual([]);
});

test("keeps the password of an existing root", async () => {
  runCreateRoot(PASSWORD);

  expect(runCreateRoot(NEW_PASSWORD).stderr).toContain("User root exists");
  expect(await getSignInOutcome(server, "root", PASSWORD)).toBe("accepted");
});

test("replaces the password with --reset-password", async () => {
  runCreateRoot(PASSWORD);

  runCreateRoot(NEW_PASSWORD, "--reset-password");

  expect(await getSignInOutcome(server, "root", NEW_PASSWORD)).toBe("accepted");
  expect(await getSignInOutcome(server, "root", PASSWORD)).toBe("invalidCredentials");
});

test("refuses --reset-password before root exists", () => {
  expect(runCreateRoot(PASSWORD, "--reset-password").stderr).toContain("root does not exist");
});
