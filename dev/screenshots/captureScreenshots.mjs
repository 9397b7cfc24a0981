import { parseArgs } from "node:util";
import { createBackendDriver } from "../automation/createBackendDriver.mjs";
import { launchBrowser } from "../automation/launchBrowser.mjs";
import { runCommand } from "../stack/runCommand.mjs";
import { getPortOffset, getPorts, TEST_PORT_OFFSET } from "../stack/settings.mjs";
import { startStack } from "../stack/startStack.mjs";
import { captureInParallel } from "./captureInParallel.mjs";
import { loadScenes } from "./loadScenes.mjs";
import { runScene } from "./runScene.mjs";

const createVariant = (language, width, height) => ({
  name: `${language}-${width}`,
  language,
  viewport: { width, height },
});

const VARIANTS = [
  createVariant("az", 390, 844),
  createVariant("en", 390, 844),
  createVariant("ru", 390, 844),
  createVariant("ru", 320, 568),
];

const OPTIONS = {
  variant: { type: "string", multiple: true, default: VARIANTS.map(({ name }) => name) },
  "reuse-stack": { type: "boolean", default: false },
  parallel: { type: "boolean", default: false },
};

await runCommand(async ({ onExit }) => {
  const { values, positionals } = parseArgs({ options: OPTIONS, allowPositionals: true });
  const scenes = await loadScenes(positionals);
  const variants = VARIANTS.filter(({ name }) => values.variant.includes(name));
  if (scenes.length === 0) {
    throw new Error(`No scene in dev/screenshots/scenes matches: ${positionals.join(" ")}`);
  }
  if (variants.length === 0) {
    throw new Error(`--variant must be one of: ${OPTIONS.variant.default.join(", ")}`);
  }
  if (values.parallel) {
    return captureInParallel({ variants, filters: positionals, onExit });
  }

  const browser = await launchBrowser();
  onExit(() => browser.close());
  const ports = getPorts(getPortOffset(values["reuse-stack"] ? 0 : TEST_PORT_OFFSET));
  if (!values["reuse-stack"]) {
    await startStack({ ports, onExit });
  }
  const backend = createBackendDriver(ports);

  const failedRuns = [];
  for (const variant of variants) {
    for (const scene of scenes) {
      const runName = `${variant.name} ${scene.id}`;
      try {
        await runScene({ scene, variant, browser, backend, ports });
        console.log(`ok      ${runName}`);
      } catch (error) {
        failedRuns.push(runName);
        console.error(`FAILED  ${runName}\n${error.stack}\n`);
      }
    }
  }
  if (failedRuns.length > 0) {
    throw new Error(`Failed scenes, with their screens in test-results/: ${failedRuns.join(", ")}`);
  }
  console.log("The screenshots are in screenshots/.");
  return 0;
});
