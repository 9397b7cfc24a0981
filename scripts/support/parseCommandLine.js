import { parseArgs } from "node:util";
import { OperatorError } from "./operatorError.js";

const COMMON_OPTIONS = {
  project: { type: "string" },
  emulator: { type: "boolean", default: false },
  help: { type: "boolean", default: false },
};

const createUsageError = (reason, usage) => new OperatorError(reason, [`Usage: ${usage}`]);

const parseArguments = (args, { usage, options }) => {
  try {
    return parseArgs({ args, options: { ...COMMON_OPTIONS, ...options }, allowPositionals: true });
  } catch (error) {
    throw createUsageError(error.message, usage);
  }
};

/** Returns `{ values, positionals }`, or throws an OperatorError that carries the usage line. */
export const parseCommandLine = (args, { usage, options, positionalCount = 0 }) => {
  const { values, positionals } = parseArguments(args, { usage, options });
  if (values.help) {
    return { values, positionals };
  }
  if (!values.project) {
    throw createUsageError("Option --project is required.", usage);
  }
  if (positionals.length !== positionalCount) {
    throw createUsageError(
      `Expected ${positionalCount} positional argument(s), received ${positionals.length}.`,
      usage,
    );
  }
  return { values, positionals };
};
