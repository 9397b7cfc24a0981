import { MINUTE_MS } from "@khazri/domain/businessDate";
import { sweepNight } from "../functions/src/sweep/sweepNight.js";
import { connectBackend } from "./stack/connectBackend.mjs";
import { runCommand } from "./stack/runCommand.mjs";
import { getPortOffset, getPorts, getPreviewUrl, TEST_LOGINS_PATH } from "./stack/settings.mjs";
import { startStack } from "./stack/startStack.mjs";

/** The Functions emulator never fires scheduled functions. */
const scheduleSweep = (database) =>
  setInterval(() => {
    sweepNight({ database, now: Date.now() }).catch((error) =>
      console.error("sweepNight failed:", error),
    );
  }, MINUTE_MS);

await runCommand(async ({ onExit }) => {
  const ports = getPorts(getPortOffset());
  const emulators = await startStack({ ports, shouldWatch: true, onExit });

  const backend = connectBackend(ports);
  await backend.reset();
  const sweepInterval = scheduleSweep(backend.database);
  onExit(() => clearInterval(sweepInterval));

  console.log(`
Xəzri is running. Press Ctrl-C to stop.

  Preview       ${getPreviewUrl(ports)}
  Test logins   ${TEST_LOGINS_PATH}
  Server log    ${emulators.logPath}
  For phones    run "npm start" in another terminal
`);
  await emulators.failure;
});
