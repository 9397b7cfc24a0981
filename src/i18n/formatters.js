import { isOpenAllDay } from "@khazri/domain/bookingRules";
import {
  formatClockTime,
  formatOpeningHours,
  getBusinessDate,
  isAfterMidnight,
  parseBusinessDate,
  toBakuWallClock,
} from "@khazri/domain/businessDate";
import { getTranslatedField, LANGUAGES } from "@khazri/domain/languages";
import { formatAmount, formatMoney, formatMoneyInput } from "@khazri/domain/money";
import i18n from "./i18n";

/** Every time is shown in Baku time, whatever the phone's zone. */
const createFormatters = (language) => {
  const t = i18n.getFixedT(language);
  const names = t("calendar", { returnObjects: true });

  const getDateParts = (date) => ({
    weekday: names.weekdaysShort[date.day()],
    weekdayLong: names.weekdays[date.day()],
    day: date.date(),
    month: names.monthsShort[date.month()],
    monthLong: names.months[date.month()],
    year: date.year(),
  });

  const getNightParts = (businessDate) => getDateParts(parseBusinessDate(businessDate));
  const getTimeParts = (time) => getDateParts(toBakuWallClock(time));

  const formatNight = (businessDate) => {
    const { weekday, day, month } = getNightParts(businessDate);
    return `${weekday} ${day} ${month}`;
  };

  const formatArrivalTime = (startAt) =>
    isAfterMidnight(startAt)
      ? `${formatClockTime(startAt)} (${getTimeParts(startAt).weekday})`
      : formatClockTime(startAt);

  return {
    /** `{ weekday, weekdayLong, day, month, monthLong, year }` of a business date. */
    getNightParts,
    /** The same parts, of the calendar day on which a time falls. */
    getTimeParts,
    /** "Sat 16 Jan" */
    formatNight,
    /** "23:00", or "01:00 (Sun)" after midnight */
    formatArrivalTime,
    /** "Sat 16 Jan · 01:00 (Sun)" */
    formatStartAt: (startAt) =>
      `${formatNight(getBusinessDate(startAt))} · ${formatArrivalTime(startAt)}`,
    /** "3 Mar 2026" */
    formatDate: (time) => {
      const { day, month, year } = getTimeParts(time);
      return `${day} ${month} ${year}`;
    },
    /** "9 Jan, 02:41" */
    formatDateTime: (time) => {
      const { day, month } = getTimeParts(time);
      return `${day} ${month}, ${formatClockTime(time)}`;
    },
    /** "January 2027" */
    formatMonth: (time) => {
      const { monthLong, year } = getTimeParts(time);
      return `${monthLong} ${year}`;
    },
    /** "22:00–04:00", or "Open 24 hours" */
    formatOpeningHours: (settings) =>
      isOpenAllDay(settings) ? t("floor.openAllDay") : formatOpeningHours(settings),
    /** "1,234.50" */
    formatAmount: (amount) => formatAmount(amount, language),
    /** "1,234.50 ₼" */
    formatMoney: (amount) => formatMoney(amount, language),
    /** "250 ₼": as formatMoney, without a zero fraction */
    formatPrice: (amount) => formatMoney(amount, language, { isCompact: true }),
    /** "1234.50" or "250": a value for MoneyField */
    formatMoneyInput: (amount) => formatMoneyInput(amount, language),
    translateField: (document, fieldName) => getTranslatedField(document, fieldName, language),
  };
};

const formattersByLanguage = Object.fromEntries(
  LANGUAGES.map((language) => [language, createFormatters(language)]),
);

export const getFormatters = (language) => formattersByLanguage[language];
