import { initializeApp } from "firebase/app";
import { connectAuthEmulator, initializeAuth } from "firebase/auth";
import { connectFirestoreEmulator, getFirestore } from "firebase/firestore";
import { connectFunctionsEmulator, getFunctions } from "firebase/functions";

const FUNCTIONS_REGION = "europe-west3";

let clients = null;

/**
 * Creates the Firebase clients once, before any service is called.
 *
 * @param {object} options
 * @param {{ host: string, authPort: number, firestorePort: number, functionsPort: number }} [options.emulators]
 */
export const connectFirebase = ({ firebaseConfig, authPersistence, emulators }) => {
  if (clients) {
    return;
  }
  const app = initializeApp(firebaseConfig);
  const auth = initializeAuth(app, { persistence: authPersistence });
  const database = getFirestore(app);
  const functions = getFunctions(app, FUNCTIONS_REGION);
  if (emulators) {
    const { host, authPort, firestorePort, functionsPort } = emulators;
    connectAuthEmulator(auth, `http://${host}:${authPort}`, { disableWarnings: true });
    connectFirestoreEmulator(database, host, firestorePort);
    connectFunctionsEmulator(functions, host, functionsPort);
  }
  clients = { auth, authPersistence, database, functions };
};

export const getFirebaseClients = () => clients;
