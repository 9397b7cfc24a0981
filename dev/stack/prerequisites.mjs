import { spawnSync } from "node:child_process";
import { once } from "node:events";
import { createServer } from "node:net";
import which from "which";
import { HOST } from "./settings.mjs";

const CHROMIUM_COMMANDS = ["chromium", "chromium-browser", "google-chrome"];

export const checkEmulatorPrerequisites = () => {
  // macOS has a `java` stub on PATH even without a runtime, so the command has to run.
  if (spawnSync("java", ["-version"]).status !== 0) {
    throw new Error("Java is not on PATH. Install Java 17 or later for the Firestore emulator.");
  }
  if (!which.sync("firebase", { nothrow: true })) {
    throw new Error("The Firebase CLI is not on PATH. Run: npm install -g firebase-tools@14");
  }
};

export const findChromium = () => {
  const commands = process.env.CHROMIUM_PATH ? [process.env.CHROMIUM_PATH] : CHROMIUM_COMMANDS;
  const executablePath = commands
    .map((command) => which.sync(command, { nothrow: true }))
    .find(Boolean);
  if (!executablePath) {
    throw new Error("Chromium was not found. Put it on PATH, or set CHROMIUM_PATH to its binary.");
  }
  return executablePath;
};

const checkPortIsFree = async (name, port) => {
  const server = createServer().listen(port, HOST);
  try {
    await once(server, "listening");
  } catch (error) {
    throw new Error(
      `Port ${port} (${name}) is in use. Stop its process, or add 100 to KHAZRI_PORT_OFFSET.`,
      { cause: error },
    );
  }
  await once(server.close(), "close");
};

export const checkPortsAreFree = async (ports) => {
  for (const [name, port] of Object.entries(ports)) {
    await checkPortIsFree(name, port);
  }
};
