import { Platform } from "react-native";
import callFunction from "./callFunction";

const MAX_FRAME_COUNT = 20;
const MAX_FRAME_LENGTH = 180;
const FRAME_PATTERN = /^\s+at /;

/** Keeps only code locations: an error's message can hold a name, a phone or a card number. */
const extractFrames = (stack) =>
  stack
    .split("\n")
    .filter((line) => FRAME_PATTERN.test(line))
    .slice(0, MAX_FRAME_COUNT)
    .map((line) => line.slice(0, MAX_FRAME_LENGTH))
    .join("\n");

const createFunctionCrashReporter = () => ({
  report: (error, { componentStack, isFatal = false } = {}) => {
    const request = {
      errorName: error?.name ?? "Error",
      stack: extractFrames((error?.stack ?? "").replace(error?.message, "")),
      componentStack: extractFrames(componentStack ?? ""),
      platform: Platform.OS,
      isFatal,
    };
    // A report that cannot be sent is dropped; reporting that failure would loop.
    callFunction("reportCrash", request).catch(() => {});
  },
});

export default createFunctionCrashReporter;
