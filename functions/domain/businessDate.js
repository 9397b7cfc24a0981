import dayjs from "dayjs";
import utc from "dayjs/plugin/utc.js";

dayjs.extend(utc);

export const MINUTE_MS = 60 * 1000;
export const HOUR_MS = 60 * MINUTE_MS;

/** The Baku hour at which one business date ends and the next begins. */
export const ROLLOVER_HOUR = 12;

const BAKU_OFFSET_MS = 4 * HOUR_MS;
const DATE_FORMAT = "YYYY-MM-DD";

/** Returns a dayjs value whose fields read as Baku's wall clock at `time` (epoch milliseconds). */
export const toBakuWallClock = (time) => dayjs.utc(time + BAKU_OFFSET_MS);

/** Returns a dayjs value whose date fields are those of `businessDate`. */
export const parseBusinessDate = (businessDate) => dayjs.utc(businessDate);

export const isBusinessDate = (text) => parseBusinessDate(text).format(DATE_FORMAT) === text;

export const getBusinessDate = (time) =>
  toBakuWallClock(time).subtract(ROLLOVER_HOUR, "hour").format(DATE_FORMAT);

export const addDays = (businessDate, dayCount) =>
  parseBusinessDate(businessDate).add(dayCount, "day").format(DATE_FORMAT);

export const countDaysBetween = (firstDate, secondDate) =>
  parseBusinessDate(secondDate).diff(parseBusinessDate(firstDate), "day");

/** Returns epoch milliseconds. An `hour` before the rollover falls on the next calendar day. */
export const getTimeOnBusinessDate = (businessDate, hour, minute = 0) => {
  const hoursFromMidnight = hour < ROLLOVER_HOUR ? hour + 24 : hour;
  const midnight = parseBusinessDate(businessDate).valueOf() - BAKU_OFFSET_MS;
  return midnight + hoursFromMidnight * HOUR_MS + minute * MINUTE_MS;
};

export const isAfterMidnight = (time) => toBakuWallClock(time).hour() < ROLLOVER_HOUR;

export const formatClockTime = (time) => toBakuWallClock(time).format("HH:mm");

export const formatHour = (hour) => `${String(hour).padStart(2, "0")}:00`;

export const formatOpeningHours = ({ openHour, closeHour }) =>
  `${formatHour(openHour)}–${formatHour(closeHour)}`;
