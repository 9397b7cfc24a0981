import { SLOT_MS } from "@khazri/domain/bookingRules";
import {
  addDays,
  getBusinessDate,
  getTimeOnBusinessDate,
  MINUTE_MS,
  ROLLOVER_HOUR,
} from "@khazri/domain/businessDate";

export const getNightDate = (now, nightOffset) => addDays(getBusinessDate(now), nightOffset);

/** Returns `clockTime` ("HH:mm", Baku) on the night `nightOffset` business dates from `now`. */
export const getNightTime = (now, nightOffset, clockTime) =>
  getTimeOnBusinessDate(getNightDate(now, nightOffset), ...clockTime.split(":").map(Number));

/**
 * Returns a start time on the current business date, `slotOffset` half hours from 23:00 or, later
 * than that, from `now`. A positive offset is therefore never overdue, even after closing.
 */
export const getTonightSlot = (now, slotOffset) => {
  const baseTime = Math.max(now - (now % SLOT_MS), getNightTime(now, 0, "23:00"));
  return Math.min(baseTime + slotOffset * SLOT_MS, getNightTime(now, 0, "11:30"));
};

/** Returns the time `minuteCount` minutes before `now`, but not before the last rollover. */
export const getRecentTime = (now, minuteCount) =>
  Math.max(
    now - minuteCount * MINUTE_MS,
    getTimeOnBusinessDate(getBusinessDate(now), ROLLOVER_HOUR),
  );
