import { spawn } from "node:child_process";
import { once } from "node:events";
import { getPortOffset, TEST_PORT_OFFSET } from "../stack/settings.mjs";

const STACK_PORT_STEP = 100;

/** Runs this command once per variant, each on its own stack. Resolves with the exit code. */
export const captureInParallel = async ({ variants, filters, onExit }) => {
  const exits = variants.map(({ name }, index) => {
    const portOffset = getPortOffset(TEST_PORT_OFFSET) + index * STACK_PORT_STEP;
    const child = spawn(process.execPath, [process.argv[1], ...filters, "--variant", name], {
      env: { ...process.env, KHAZRI_PORT_OFFSET: portOffset },
      stdio: "inherit",
    });
    const exit = once(child, "exit");
    onExit(() => {
      child.kill();
      return exit;
    });
    return exit;
  });
  return (await Promise.all(exits)).every(([exitCode]) => exitCode === 0) ? 0 : 1;
};
