import { getBusinessDateError, getOpeningTime, listStartTimeSlots } from "./bookingRules.js";
import { formatClockTime, HOUR_MS, MINUTE_MS } from "./businessDate.js";

export const DEFAULT_GUEST_COUNT = 2;

const DEFAULT_ARRIVAL_DELAY_MS = HOUR_MS;

/** A nearer slot could pass before the guest has finished booking. */
const MIN_LEAD_TIME_MS = 15 * MINUTE_MS;

/**
 * Returns the start time to preselect on `businessDate`: the clock time of `preferredStartAt` if
 * it can be booked, else the first one from an hour after opening. Null if there is none.
 */
export const getDefaultStartTime = ({ preferredStartAt, ...conditions }) => {
  if (getBusinessDateError(conditions)) {
    return null;
  }
  const slots = listStartTimeSlots(conditions).filter((slot) => !slot.isDisabled);
  const preferredClockTime = preferredStartAt && formatClockTime(preferredStartAt);
  const usualStartAt = Math.max(
    getOpeningTime(conditions.businessDate, conditions.settings) + DEFAULT_ARRIVAL_DELAY_MS,
    conditions.now + MIN_LEAD_TIME_MS,
  );
  const slot =
    slots.find(({ startAt }) => formatClockTime(startAt) === preferredClockTime) ??
    slots.find(({ startAt, isOutsideHours }) => !isOutsideHours && startAt >= usualStartAt) ??
    slots.find(({ isOutsideHours }) => !isOutsideHours) ??
    slots[0];
  return slot?.startAt ?? null;
};
