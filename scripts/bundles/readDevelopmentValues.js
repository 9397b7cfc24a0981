import { existsSync, readFileSync } from "node:fs";
import path from "node:path";

/** Returns the values of dev/ that a release must not contain, or none if dev/ was deleted. */
export const readDevelopmentValues = (projectRoot) => {
  const developmentDirectory = path.join(projectRoot, "dev");
  if (!existsSync(developmentDirectory)) {
    return [];
  }
  const readJson = (filePath) =>
    JSON.parse(readFileSync(path.join(developmentDirectory, filePath)));

  return [
    { label: "the password of the test logins", text: readJson("seed/testLogins.json").password },
    { label: "the emulator project id", text: readJson("firebaseConfig.json").projectId },
    ...Object.values(readJson("emulatorPorts.json")).map((port) => ({
      label: `the emulator host localhost:${port}`,
      text: `localhost:${port}`,
    })),
  ];
};
