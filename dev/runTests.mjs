import { execFileSync, spawn } from "node:child_process";
import { once } from "node:events";
import { createRequire } from "node:module";
import { findChromium } from "./stack/prerequisites.mjs";
import { runCommand } from "./stack/runCommand.mjs";
import {
  getEmulatorEnvironment,
  getPortOffset,
  getPorts,
  TEST_PORT_OFFSET,
} from "./stack/settings.mjs";
import { startStack } from "./stack/startStack.mjs";

const JEST_PATH = createRequire(import.meta.url).resolve("jest/bin/jest");

/** Each stage is one Jest run. End-to-end tests share one database, so they run serially. */
const STAGES = [
  { projects: ["app", "node"], jestOptions: [] },
  { projects: ["server"], jestOptions: [], needsEmulators: true },
  { projects: ["e2e"], jestOptions: ["--runInBand"], needsEmulators: true, needsApp: true },
];

/** Splits `--selectProjects a b` from the other arguments. `projects` is null without it. */
const parseArguments = (allArguments) => {
  const optionIndex = allArguments.indexOf("--selectProjects");
  if (optionIndex === -1) {
    return { projects: null, jestArguments: allArguments };
  }
  const knownProjects = STAGES.flatMap((stage) => stage.projects);
  let endIndex = optionIndex + 1;
  while (knownProjects.includes(allArguments[endIndex])) {
    endIndex += 1;
  }
  return {
    projects: allArguments.slice(optionIndex + 1, endIndex),
    jestArguments: allArguments.toSpliced(optionIndex, endIndex - optionIndex),
  };
};

/** `options` must not be empty: it ends the project list, which would otherwise take file paths. */
const createJestCommand = (stage, options, jestArguments) => [
  JEST_PATH,
  "--selectProjects",
  ...stage.projects,
  ...options,
  ...jestArguments,
];

const hasMatchingTests = (stage, jestArguments) => {
  const command = createJestCommand(stage, ["--listTests", "--json"], jestArguments);
  return JSON.parse(execFileSync(process.execPath, command, { stdio: "pipe" })).length > 0;
};

const selectStages = ({ projects, jestArguments }) =>
  STAGES.map((stage) => ({
    ...stage,
    projects: stage.projects.filter((project) => projects?.includes(project) ?? true),
  })).filter((stage) => stage.projects.length > 0 && hasMatchingTests(stage, jestArguments));

await runCommand(async ({ onExit }) => {
  const { projects, jestArguments } = parseArguments(process.argv.slice(2));
  const stages = selectStages({ projects, jestArguments });
  if (stages.length === 0) {
    throw new Error(`No test files match the arguments: ${process.argv.slice(2).join(" ")}`);
  }

  const portOffset = getPortOffset(TEST_PORT_OFFSET);
  const ports = getPorts(portOffset);
  const hasApp = stages.some((stage) => stage.needsApp);
  if (hasApp) {
    findChromium();
  }
  if (stages.some((stage) => stage.needsEmulators)) {
    await startStack({ ports, hasApp, onExit });
  }

  const env = { ...process.env, ...getEmulatorEnvironment(ports), KHAZRI_PORT_OFFSET: portOffset };
  const failedProjects = [];
  for (const stage of stages) {
    const options = ["--passWithNoTests", ...stage.jestOptions];
    const command = createJestCommand(stage, options, jestArguments);
    const jestProcess = spawn(process.execPath, command, { env, stdio: "inherit" });
    onExit(() => jestProcess.kill());
    const [exitCode] = await once(jestProcess, "exit");
    if (exitCode !== 0) {
      failedProjects.push(...stage.projects);
    }
  }
  if (failedProjects.length > 0) {
    throw new Error(`Tests failed in these projects: ${failedProjects.join(", ")}`);
  }
  return 0;
});
