import { write } from "firebase-functions/logger";
import { getErrorCode, setUpTestServer } from "../support/createTestServer.js";

jest.mock("firebase-functions/logger");

const server = setUpTestServer();

const reportCrash = (overrides) =>
  server.callOperation("reportCrash", null, {
    errorName: "TypeError",
    stack: "    at render (index.bundle:1:20)",
    platform: "android",
    isFatal: true,
    ...overrides,
  });

const getLoggedEntry = () => write.mock.lastCall[0];

test("logs the frames without the error's message or unknown fields", async () => {
  await reportCrash({
    stack: "TypeError: no card for +994501234567\n    at render (index.bundle:1:20)",
    userId: "leyla",
  });

  expect(getLoggedEntry()).toEqual({
    severity: "ERROR",
    message: "App crash: TypeError",
    errorName: "TypeError",
    stack: "    at render (index.bundle:1:20)",
    componentStack: "",
    platform: "android",
    isFatal: true,
  });
});

test("truncates a long stack to 8,000 characters", async () => {
  await reportCrash({ stack: `    at ${"a".repeat(20_000)}` });

  expect(getLoggedEntry().stack).toHaveLength(8000);
});

test("refuses the 21st report from one address", async () => {
  for (let index = 0; index < 20; index += 1) {
    await reportCrash();
  }

  expect(await getErrorCode(reportCrash())).toBe("tooManyAttempts");
});
