import { connect } from "node:net";
import { once } from "node:events";
import { applicationDefault, deleteApp, initializeApp } from "firebase-admin/app";
import { getAuth } from "firebase-admin/auth";
import { getFirestore } from "firebase-admin/firestore";
import { OperatorError } from "./operatorError.js";

/** The variables through which the Admin SDK finds the emulators, with Firebase's default ports. */
const DEFAULT_EMULATOR_HOSTS = {
  FIRESTORE_EMULATOR_HOST: "127.0.0.1:8080",
  FIREBASE_AUTH_EMULATOR_HOST: "127.0.0.1:9099",
};

/** The Firestore client retries a refused connection for minutes, so the port is checked first. */
const assertEmulatorRunning = async (variableName, host) => {
  const { hostname, port } = new URL(`http://${host}`);
  const socket = connect(Number(port), hostname);
  try {
    await once(socket, "connect");
  } catch {
    throw new OperatorError(`No emulator is running at ${host} (${variableName}).`);
  } finally {
    socket.destroy();
  }
};

const selectEmulators = async () => {
  for (const [variableName, defaultHost] of Object.entries(DEFAULT_EMULATOR_HOSTS)) {
    process.env[variableName] ??= defaultHost;
    await assertEmulatorRunning(variableName, process.env[variableName]);
  }
  // The emulators need no credentials, so the SDK must not probe for a metadata server.
  process.env.METADATA_SERVER_DETECTION = "none";
  return `emulators, Firestore at ${process.env.FIRESTORE_EMULATOR_HOST}`;
};

const selectLiveProject = async () => {
  const variableName = Object.keys(DEFAULT_EMULATOR_HOSTS).find((name) => process.env[name]);
  if (variableName) {
    throw new OperatorError(`${variableName} is set. Pass --emulator, or unset the variable.`);
  }
  try {
    await applicationDefault().getAccessToken();
  } catch (error) {
    throw new OperatorError("No Google credentials. Run: gcloud auth application-default login", [
      error.message,
    ]);
  }
  return "live";
};

/** Prints the target, and resolves with `{ database, auth, close }`. */
export const connectToProject = async ({ projectId, usesEmulator }) => {
  const targetDescription = usesEmulator ? await selectEmulators() : await selectLiveProject();
  console.log(`Target: project ${projectId} (${targetDescription})`);
  const app = initializeApp({ projectId });
  return { database: getFirestore(app), auth: getAuth(app), close: () => deleteApp(app) };
};
