import { mockFunctions } from "@tests/app/support/mockFunctions";
import createFunctionCrashReporter from "./createFunctionCrashReporter";

const reportError = (message) => {
  const { reportCrash } = mockFunctions({ reportCrash: () => ({}) });
  const error = new TypeError(message);
  error.stack = `TypeError: ${message}\n    at renderCard (index.bundle:1:200)`;
  createFunctionCrashReporter().report(error, { isFatal: true });
  return reportCrash.mock.calls[0][0];
};

test("reports the error's name and stack frames", () => {
  expect(reportError("failed")).toEqual({
    errorName: "TypeError",
    stack: "    at renderCard (index.bundle:1:200)",
    componentStack: "",
    platform: "ios",
    isFatal: true,
  });
});

test("omits a message that holds personal data, even one shaped like a frame", () => {
  const report = reportError("No card for\n  at Leyla +994501234567");
  expect(JSON.stringify(report)).not.toContain("Leyla");
});
