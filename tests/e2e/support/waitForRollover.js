import { getBusinessDate, MINUTE_MS } from "@khazri/domain/businessDate";
import { waitUntil } from "../../../dev/automation/waitUntil.mjs";

/** No test takes longer than this. */
const ROLLOVER_MARGIN_MS = 5 * MINUTE_MS;

export const ROLLOVER_TIMEOUT_MS = ROLLOVER_MARGIN_MS + MINUTE_MS;

/** Waits if 12:00 in Baku is near: a test's seed and assertions must share one business date. */
export const waitForRollover = () => {
  const isRolloverFar = () =>
    getBusinessDate(Date.now()) === getBusinessDate(Date.now() + ROLLOVER_MARGIN_MS);
  return waitUntil(isRolloverFar, { timeout: ROLLOVER_TIMEOUT_MS });
};
