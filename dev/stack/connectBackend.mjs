import { deleteApp, initializeApp } from "firebase-admin/app";
import { getAuth } from "firebase-admin/auth";
import { getFirestore } from "firebase-admin/firestore";
import { seedClub } from "../seed/seedClub.js";
import { fetchFromEmulator } from "./fetchFromEmulator.mjs";
import { firebaseConfig, getEmulatorEnvironment, HOST } from "./settings.mjs";

const { projectId } = firebaseConfig;

const deleteEmulatorData = async (port, resourcePath) => {
  const url = `http://${HOST}:${port}/emulator/v1/projects/${projectId}/${resourcePath}`;
  const response = await fetchFromEmulator(url, { method: "DELETE" }).catch((error) => {
    throw new Error(`No emulator answers on port ${port}. Is the stack running?`, { cause: error });
  });
  if (!response.ok) {
    throw new Error(`DELETE ${url} returned HTTP ${response.status}.`);
  }
};

/** Connects the Admin SDK to the emulators on `ports`. */
export const connectBackend = (ports) => {
  Object.assign(process.env, getEmulatorEnvironment(ports));
  const app = initializeApp({ projectId });
  const database = getFirestore(app);
  const auth = getAuth(app);

  return {
    database,
    auth,

    /** Replaces all documents and accounts with the seed. */
    reset: async () => {
      await Promise.all([
        deleteEmulatorData(ports.firestorePort, "databases/(default)/documents"),
        deleteEmulatorData(ports.authPort, "accounts"),
      ]);
      await seedClub({ database, now: Date.now() });
    },

    close: () => deleteApp(app),
  };
};
