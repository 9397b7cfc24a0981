import {
  addDays,
  countDaysBetween,
  getBusinessDate,
  getTimeOnBusinessDate,
  HOUR_MS,
  MINUTE_MS,
  ROLLOVER_HOUR,
} from "./businessDate.js";

// Times are epoch milliseconds. A `get…Error` function returns the server's error code, or null.

export const SLOT_MS = 30 * MINUTE_MS;
export const CANCELLATION_NOTICE_MS = 2 * HOUR_MS;
export const NO_SHOW_DELAY_MS = 60 * MINUTE_MS;

const DISABLED_SLOTS_MS = 2 * HOUR_MS;
const ALL_DAY_HOURS = { openHour: ROLLOVER_HOUR, closeHour: ROLLOVER_HOUR };

const countHoursToOpening = (openHour) => (openHour - ROLLOVER_HOUR + 24) % 24;

/** A `closeHour` equal to the rollover hour is the end of the business date, not its start. */
const countHoursToClosing = (closeHour) => countHoursToOpening(closeHour) || 24;

export const isOpenAllDay = ({ openHour, closeHour }) =>
  openHour === ROLLOVER_HOUR && closeHour === ROLLOVER_HOUR;

/** Hours must lie within one business date. 12 to 12 is open all day. */
export const areOpeningHoursValid = ({ openHour, closeHour }) =>
  countHoursToOpening(openHour) < countHoursToClosing(closeHour);

export const getOpeningTime = (businessDate, { openHour }) =>
  getTimeOnBusinessDate(businessDate, openHour);

export const getClosingTime = (businessDate, { closeHour }) =>
  getTimeOnBusinessDate(businessDate, ROLLOVER_HOUR) + countHoursToClosing(closeHour) * HOUR_MS;

export const getCancellationDeadline = (startAt) => startAt - CANCELLATION_NOTICE_MS;

export const isPastCancellationDeadline = (startAt, now) => now > getCancellationDeadline(startAt);

export const getNoShowTime = (startAt) => startAt + NO_SHOW_DELAY_MS;

export const getMaxPartySize = (table, settings) =>
  Math.min(table.seats, settings.maxGuestsPerTable);

/** @returns {"invalidPartySize" | null} */
export const getPartySizeError = ({ guests, table, settings }) =>
  Number.isInteger(guests) && guests >= 1 && guests <= getMaxPartySize(table, settings)
    ? null
    : "invalidPartySize";

/** An admin may take the half hour in progress. */
const hasSlotPassed = (startAt, now, isAdmin) => (isAdmin ? startAt + SLOT_MS : startAt) <= now;

const isOutsideOpeningHours = (startAt, settings) => {
  const businessDate = getBusinessDate(startAt);
  return (
    startAt < getOpeningTime(businessDate, settings) ||
    startAt >= getClosingTime(businessDate, settings)
  );
};

/**
 * Checks the time of night alone; `getStartTimeError` checks the date too.
 *
 * @returns {"startTimeNotOnSlot" | "startTimePassed" | "outsideOpeningHours" | null}
 */
export const getSlotError = ({ startAt, settings, now, isAdmin = false }) => {
  if (startAt % SLOT_MS !== 0) {
    return "startTimeNotOnSlot";
  }
  if (hasSlotPassed(startAt, now, isAdmin)) {
    return "startTimePassed";
  }
  return !isAdmin && isOutsideOpeningHours(startAt, settings) ? "outsideOpeningHours" : null;
};

/**
 * A closed date has no opening hours, so it does not bind an admin.
 *
 * @returns {"datePassed" | "tooFarAhead" | "clubClosed" | null}
 */
export const getBusinessDateError = ({ businessDate, settings, now, isAdmin = false }) => {
  const daysAhead = countDaysBetween(getBusinessDate(now), businessDate);
  if (daysAhead < 0) {
    return "datePassed";
  }
  if (daysAhead > settings.maxDaysAhead) {
    return "tooFarAhead";
  }
  return !isAdmin && settings.closedDates.includes(businessDate) ? "clubClosed" : null;
};

export const getStartTimeError = ({ startAt, ...conditions }) =>
  getSlotError({ startAt, ...conditions }) ??
  getBusinessDateError({ businessDate: getBusinessDate(startAt), ...conditions });

/**
 * Returns the night's remaining slots in order. A guest gets the opening hours and, disabled, the
 * two hours after closing; an admin gets the whole business date.
 *
 * @returns {{ startAt: number, isOutsideHours: boolean, isDisabled: boolean }[]}
 */
export const listStartTimeSlots = ({ businessDate, settings, now, isAdmin = false }) => {
  const hours = isAdmin ? ALL_DAY_HOURS : settings;
  const firstTime = getOpeningTime(businessDate, hours);
  const endTime = Math.min(
    getClosingTime(businessDate, hours) + DISABLED_SLOTS_MS,
    getClosingTime(businessDate, ALL_DAY_HOURS),
  );
  const slotCount = (endTime - firstTime) / SLOT_MS;
  return Array.from({ length: slotCount }, (_, index) => firstTime + index * SLOT_MS)
    .filter((startAt) => !hasSlotPassed(startAt, now, isAdmin))
    .map((startAt) => {
      const isOutsideHours = isOutsideOpeningHours(startAt, settings);
      return { startAt, isOutsideHours, isDisabled: isOutsideHours && !isAdmin };
    });
};

/**
 * Returns the business dates up to `maxDaysAhead`, without tonight once its last slot has passed.
 * Closed dates are included, so that a picker can mark them; see `getBusinessDateError`.
 */
export const listBookableDates = ({ settings, now, isAdmin = false }) => {
  const tonight = getBusinessDate(now);
  const dates = Array.from({ length: settings.maxDaysAhead + 1 }, (_, index) =>
    addDays(tonight, index),
  );
  const slots = listStartTimeSlots({ businessDate: tonight, settings, now, isAdmin });
  return slots.some((slot) => !slot.isDisabled) ? dates : dates.slice(1);
};
