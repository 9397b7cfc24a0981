import { setTimeout as sleep } from "node:timers/promises";

export const DEFAULT_TIMEOUT_MS = 20000;

const POLL_INTERVAL_MS = 50;

/** Calls `readValue` until `isExpected` accepts its result or the time is up. */
export const pollValue = async (readValue, isExpected, timeout = DEFAULT_TIMEOUT_MS) => {
  const deadline = Date.now() + timeout;
  let value = await readValue();
  while (!isExpected(value) && Date.now() < deadline) {
    await sleep(POLL_INTERVAL_MS);
    value = await readValue();
  }
  return value;
};

/** Resolves with the first truthy result of `condition`. */
export const waitUntil = async (condition, { timeout = DEFAULT_TIMEOUT_MS } = {}) => {
  const value = await pollValue(condition, Boolean, timeout);
  if (!value) {
    throw new Error(`The condition was still ${value} after ${timeout} ms: ${condition}`);
  }
  return value;
};
