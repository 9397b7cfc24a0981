import { readFileSync } from "node:fs";
import path from "node:path";
import { fileURLToPath } from "node:url";
import { buildBundle } from "./bundles/buildBundle.js";
import { findBundleProblems, formatMegabytes } from "./bundles/findBundleProblems.js";
import { readDevelopmentValues } from "./bundles/readDevelopmentValues.js";

const PLATFORMS = ["android", "ios"];

const projectRoot = fileURLToPath(new URL("..", import.meta.url));
const developmentValues = readDevelopmentValues(projectRoot);

for (const platform of PLATFORMS) {
  const bundle = buildBundle({ projectRoot, platform });
  console.log(
    `${platform}: ${formatMegabytes(bundle.bytecode.length)} of Hermes bytecode ` +
      `from ${bundle.modulePaths.length} modules`,
  );
  for (const problem of findBundleProblems(bundle, developmentValues)) {
    console.error(`Error: the ${platform} bundle ${problem}.`);
    process.exitCode = 1;
  }
}

if (!JSON.parse(readFileSync(path.join(projectRoot, "firebaseConfig.json"))).projectId) {
  console.log("firebaseConfig.json is empty: these bundles can be measured but will not start.");
}
