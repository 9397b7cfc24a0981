import { checkEmulatorPrerequisites, checkPortsAreFree } from "./prerequisites.mjs";
import { startEmulators } from "./startEmulators.mjs";
import { startPreview } from "./startPreview.mjs";

/**
 * Starts the Auth and Firestore emulators and, if `hasApp`, the Functions emulator and the preview.
 * `hasFunctions` starts the Functions emulator without the preview.
 * With `shouldWatch`, the preview follows edits, so a failed first build is not fatal.
 */
export const startStack = async ({
  ports,
  hasApp = true,
  hasFunctions = hasApp,
  bundleUrl,
  shouldWatch = false,
  onExit,
}) => {
  checkEmulatorPrerequisites();
  await checkPortsAreFree(ports);

  console.log(`Starting the Firebase emulators${hasApp ? " and building the preview" : ""}…`);
  const [emulators, isPreviewBuilt] = await Promise.all([
    startEmulators({ ports, hasFunctions, onExit }),
    hasApp && startPreview({ ports, bundleUrl, shouldWatch, onExit }),
  ]);
  if (hasApp && !isPreviewBuilt && !shouldWatch) {
    throw new Error("Stopping, because the preview has no bundle.");
  }
  return emulators;
};
