// Gradle and Xcode run this before a release build. Xcode shows lines that start with "error:".
import { readFileSync } from "node:fs";
import { assertReleaseConfig } from "../src/native/assertReleaseConfig.mjs";

try {
  assertReleaseConfig(JSON.parse(readFileSync(new URL("../firebaseConfig.json", import.meta.url))));
} catch (error) {
  console.error(`error: ${error.message}`);
  process.exitCode = 1;
}
