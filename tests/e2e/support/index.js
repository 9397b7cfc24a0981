// Importing this module registers the hooks and matchers of an end-to-end test file.
import path from "node:path";
import { createBackendDriver } from "../../../dev/automation/createBackendDriver.mjs";
import { launchApp } from "../../../dev/automation/launchApp.mjs";
import { launchBrowser } from "../../../dev/automation/launchBrowser.mjs";
import { getPortOffset, getPorts } from "../../../dev/stack/settings.mjs";
import { locatorMatchers } from "./locatorMatchers";
import { ROLLOVER_TIMEOUT_MS, waitForRollover } from "./waitForRollover";

export * from "./navigation";
export { signIn, TEST_PASSWORD } from "../../../dev/automation/signIn.mjs";
export { createTranslator } from "../../../dev/automation/translations.mjs";
export { waitUntil } from "../../../dev/automation/waitUntil.mjs";

const ports = getPorts(getPortOffset());
const backend = createBackendDriver(ports);
const openApps = [];
let browser;

export const {
  auth,
  callFunctionAs,
  database,
  findDocuments,
  getUserId,
  openClubAllDay,
  readDocument,
  updateSettings,
} = backend;

/** Opens the app on a new phone, which closes after the test. See launchApp for `options`. */
export const openApp = async (options) => {
  const app = await launchApp(browser, ports, options);
  openApps.push(app);
  return app;
};

const getScreenshotPath = (appIndex) => {
  const { testPath, currentTestName } = expect.getState();
  const testName = currentTestName.replace(/[^\p{L}\d]+/gu, "-").slice(0, 120);
  const directory = path.join("test-results", path.basename(testPath, ".test.js"));
  return path.join(directory, `${testName}-${appIndex + 1}.png`);
};

const closeApp = async (app, appIndex) => {
  try {
    if (globalThis.hasTestFailed || app.errors.length > 0) {
      await app.page.screenshot({ path: getScreenshotPath(appIndex) });
    }
  } finally {
    await app.close();
  }
};

expect.extend(locatorMatchers);

beforeAll(async () => {
  browser = await launchBrowser();
});

beforeEach(waitForRollover, ROLLOVER_TIMEOUT_MS);

beforeEach(() => backend.reset());

afterEach(async () => {
  const apps = openApps.splice(0);
  const pageErrors = apps.flatMap((app) => app.errors);
  await Promise.all(apps.map(closeApp));
  if (pageErrors.length > 0) {
    throw new Error(
      `The page reported errors or warnings:\n\n${[...new Set(pageErrors)].join("\n\n")}`,
    );
  }
});

afterAll(() => Promise.all([browser?.close(), backend.close()]));
