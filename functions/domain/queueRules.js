import { getClosingTime, getOpeningTime } from "./bookingRules.js";
import {
  HOUR_MS,
  MINUTE_MS,
  ROLLOVER_HOUR,
  getBusinessDate,
  getTimeOnBusinessDate,
} from "./businessDate.js";

export const QUEUE_CALL_TIMEOUT_MS = 10 * MINUTE_MS;
export const ACTIVE_QUEUE_STATES = ["waiting", "called"];

const QUEUE_LEAD_TIME_MS = HOUR_MS;

/** Returns `opensAt` (inclusive) and `closesAt` (exclusive), both within `businessDate`. */
export const getQueueHours = (businessDate, settings) => ({
  opensAt: Math.max(
    getTimeOnBusinessDate(businessDate, ROLLOVER_HOUR),
    getOpeningTime(businessDate, settings) - QUEUE_LEAD_TIME_MS,
  ),
  closesAt: getClosingTime(businessDate, settings),
});

/** @returns {"open" | "notOpenYet" | "closedForNight" | "closedDate"} */
export const getQueueStatus = (settings, now) => {
  const businessDate = getBusinessDate(now);
  if (settings.closedDates.includes(businessDate)) {
    return "closedDate";
  }
  const { opensAt, closesAt } = getQueueHours(businessDate, settings);
  if (now < opensAt) {
    return "notOpenYet";
  }
  return now < closesAt ? "open" : "closedForNight";
};

export const getMaxQueueGuestCount = (settings) => settings.maxGuestsPerTable;

/** Returns the 1-based position of `queueEntryId`, or null if it is not waiting. */
export const getQueuePosition = (waitingEntryIds, queueEntryId) => {
  const index = waitingEntryIds.indexOf(queueEntryId);
  return index === -1 ? null : index + 1;
};

export const estimateWaitMinutes = (position, settings) => position * settings.queueMinutesPerParty;

export const getCallExpiryTime = (queueEntry) => queueEntry.calledAt + QUEUE_CALL_TIMEOUT_MS;

/** In milliseconds, clamped to the call's duration because a phone's clock offset is inexact. */
export const getRemainingCallTime = (queueEntry, now) =>
  Math.min(Math.max(getCallExpiryTime(queueEntry) - now, 0), QUEUE_CALL_TIMEOUT_MS);

/** Returns the entry's state at `now`: a call expires on time, before the sweep stores that. */
export const getQueueEntryState = (queueEntry, now) =>
  queueEntry.state === "called" && now >= getCallExpiryTime(queueEntry)
    ? "expired"
    : queueEntry.state;

export const isQueueEntryActive = (queueEntry, now) =>
  ACTIVE_QUEUE_STATES.includes(getQueueEntryState(queueEntry, now));
