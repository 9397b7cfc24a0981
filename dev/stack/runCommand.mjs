import { constants } from "node:os";

const STOP_SIGNALS = ["SIGINT", "SIGTERM", "SIGHUP"];

/**
 * Runs `main({ onExit })` and exits with the code that it resolves with. The callbacks passed to
 * `onExit` run first, also after an error or a signal.
 */
export const runCommand = async (main) => {
  const exitCallbacks = [];
  let isExiting = false;

  const exitProcess = async (exitCode, error) => {
    if (isExiting) {
      return;
    }
    isExiting = true;
    if (error) {
      // A subclass such as TypeError is a defect, whose stack trace is needed.
      console.error(error.name === "Error" ? error.message : error);
    }
    await Promise.allSettled(exitCallbacks.map(async (callback) => callback()));
    process.exit(exitCode);
  };

  for (const signal of STOP_SIGNALS) {
    process.on(signal, () => exitProcess(128 + constants.signals[signal]));
  }
  process.on("uncaughtException", (error) => exitProcess(1, error));

  try {
    await exitProcess(await main({ onExit: (callback) => exitCallbacks.push(callback) }));
  } catch (error) {
    await exitProcess(1, error);
  }
};
