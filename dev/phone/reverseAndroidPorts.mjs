// Runs before `npm run android`: maps each emulator port of a USB device to this computer.
import { execFileSync } from "node:child_process";
import { readFileSync } from "node:fs";
import path from "node:path";
import { parseDeviceSerials } from "./parseDeviceSerials.mjs";

const { ANDROID_HOME } = process.env;
const adbPath = ANDROID_HOME ? path.join(ANDROID_HOME, "platform-tools", "adb") : "adb";
const runAdb = (...adbArguments) => execFileSync(adbPath, adbArguments, { encoding: "utf8" });

const ports = JSON.parse(readFileSync(new URL("../emulatorPorts.json", import.meta.url)));

try {
  for (const serial of parseDeviceSerials(runAdb("devices"))) {
    for (const port of Object.values(ports)) {
      runAdb("-s", serial, "reverse", `tcp:${port}`, `tcp:${port}`);
    }
  }
} catch (error) {
  console.error(
    error.code === "ENOENT"
      ? `${adbPath} was not found. Install Android Studio and set ANDROID_HOME.`
      : error.message,
  );
  process.exitCode = 1;
}
