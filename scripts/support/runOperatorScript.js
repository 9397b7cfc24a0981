import { connectToProject } from "./connectToProject.js";
import { OperatorError } from "./operatorError.js";
import { parseCommandLine } from "./parseCommandLine.js";

const runWithProject = async (script) => {
  const { values, positionals } = parseCommandLine(process.argv.slice(2), script);
  if (values.help) {
    console.log(`Usage: ${script.usage}`);
    return;
  }
  const { database, auth, close } = await connectToProject({
    projectId: values.project,
    usesEmulator: values.emulator,
  });
  try {
    await script.run({ values, positionals, database, auth, now: Date.now() });
  } finally {
    await close();
  }
};

/**
 * Parses the command line, connects to the project of `--project` (on the local emulators with
 * `--emulator`) and calls `run`. An OperatorError is printed and sets exit code 1.
 *
 * @param {object} script
 * @param {string} script.usage
 * @param {object} [script.options] Further options, in the format of `util.parseArgs`.
 * @param {number} [script.positionalCount]
 * @param {(context: object) => Promise<void>} script.run
 *   Receives `{ values, positionals, database, auth, now }`.
 */
export const runOperatorScript = async (script) => {
  try {
    await runWithProject(script);
  } catch (error) {
    if (!(error instanceof OperatorError)) {
      throw error;
    }
    console.error([`Error: ${error.message}`, ...error.problems].join("\n  "));
    process.exitCode = 1;
  }
};
