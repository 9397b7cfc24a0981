import { spawnSync } from "node:child_process";
import { once } from "node:events";
import { createServer } from "node:net";
import which from "which";
import { checkEmulatorPrerequisites, checkPortsAreFree, findChromium } from "./prerequisites.mjs";
import { HOST } from "./settings.mjs";

jest.mock("node:child_process");
jest.mock("which");

afterEach(() => jest.resetAllMocks());

test("a missing Java is named", () => {
  spawnSync.mockReturnValue({ status: null });

  expect(checkEmulatorPrerequisites).toThrow("Java is not on PATH.");
});

test("a missing Firebase CLI is named", () => {
  spawnSync.mockReturnValue({ status: 0 });
  which.sync.mockReturnValue(null);

  expect(checkEmulatorPrerequisites).toThrow("The Firebase CLI is not on PATH.");
});

test("a missing Chromium is named", () => {
  which.sync.mockReturnValue(null);

  expect(findChromium).toThrow("Chromium was not found.");
});

test("a busy port is named with its service", async () => {
  const server = createServer().listen(0, HOST);
  await once(server, "listening");
  const { port } = server.address();

  const check = checkPortsAreFree({ previewPort: port }).finally(() => server.close());

  await expect(check).rejects.toThrow(`Port ${port} (previewPort) is in use.`);
});
