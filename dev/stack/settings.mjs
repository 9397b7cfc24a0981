import { readFileSync } from "node:fs";

/** `filePath` is relative to the project root, the working directory of every npm script. */
export const readJsonFile = (filePath) => JSON.parse(readFileSync(filePath, "utf8"));

export const HOST = "127.0.0.1";
export const TEST_LOGINS_PATH = "dev/seed/testLogins.json";

/** Lets tests and screenshots run beside `npm run dev`, whose offset is 0. */
export const TEST_PORT_OFFSET = 1000;

export const firebaseConfig = readJsonFile("dev/firebaseConfig.json");

/** No two ports share their last two digits, so offsets that are multiples of 100 never collide. */
const BASE_PORTS = {
  ...readJsonFile("dev/emulatorPorts.json"),
  previewPort: 8090,
  hubPort: 4410,
  loggingPort: 4420,
  websocketPort: 4430,
  eventarcPort: 4440,
  tasksPort: 4450,
  inspectorPort: 4470,
};

/** Returns KHAZRI_PORT_OFFSET, or `defaultOffset` if it is not set. */
export const getPortOffset = (defaultOffset = 0) => {
  const text = process.env.KHAZRI_PORT_OFFSET || String(defaultOffset);
  if (!/^\d{1,4}$/.test(text)) {
    throw new Error(`KHAZRI_PORT_OFFSET must be an integer from 0 to 9999, but is "${text}".`);
  }
  return Number(text);
};

export const getPorts = (portOffset) =>
  Object.fromEntries(Object.entries(BASE_PORTS).map(([name, port]) => [name, port + portOffset]));

export const getPreviewUrl = (ports) => `http://${HOST}:${ports.previewPort}`;

/** Returns the environment variables that point the Admin SDK at the emulators. */
export const getEmulatorEnvironment = (ports) => ({
  FIREBASE_AUTH_EMULATOR_HOST: `${HOST}:${ports.authPort}`,
  FIRESTORE_EMULATOR_HOST: `${HOST}:${ports.firestorePort}`,
  METADATA_SERVER_DETECTION: "none",
});
