import * as v from "valibot";
import { areOpeningHoursValid } from "./bookingRules.js";
import {
  amountSchema,
  businessDateSchema,
  createIntegerSchema,
  createRequiredTextSchema,
  createTextSchema,
  MAX_NAME_LENGTH,
  nameSchema,
} from "./fieldSchemas.js";
import { LANGUAGES } from "./languages.js";

export const MENU_ICONS = [
  "sparkling",
  "wine",
  "spirit",
  "cocktail",
  "beer",
  "soft",
  "food",
  "fruit",
  "dessert",
  "shisha",
];
const STANDING_TABLE_STATUSES = ["free", "unavailable"];
export const MAX_ANNOUNCEMENT_TITLE_LENGTH = 80;
export const MAX_ANNOUNCEMENT_BODY_LENGTH = 1000;
export const MAX_CATEGORY_LENGTH = 40;
export const MAX_SEATS = 100;

const MAX_CLOSED_DATE_COUNT = 366;
const MAX_URL_LENGTH = 2000;

const percentageSchema = v.pipe(
  v.number("notANumber"),
  v.minValue(0, "tooSmall"),
  v.maxValue(100, "tooLarge"),
  v.check((percentage) => Number(percentage.toFixed(2)) === percentage, "tooManyDecimals"),
);

/** Checks each field alone; reservationSettingsSchema also checks the pair of hours. */
export const reservationSettingsFieldsSchema = v.object({
  mobileReservationEnabled: v.boolean("required"),
  openHour: createIntegerSchema(0, 23),
  closeHour: createIntegerSchema(0, 23),
  maxDaysAhead: createIntegerSchema(0, 365),
  maxGuestsPerTable: createIntegerSchema(1, MAX_SEATS),
  maxTablesPerGuest: createIntegerSchema(1, 50),
  serviceChargePct: percentageSchema,
  autoConfirm: v.boolean("required"),
  queueMinutesPerParty: createIntegerSchema(1, 120),
  closedDates: v.pipe(
    v.array(businessDateSchema),
    v.maxLength(MAX_CLOSED_DATE_COUNT, "tooLong"),
    v.transform((dates) => [...new Set(dates)].sort()),
  ),
});

export const reservationSettingsSchema = v.pipe(
  reservationSettingsFieldsSchema,
  v.forward(
    v.partialCheck([["openHour"], ["closeHour"]], areOpeningHoursValid, "invalidOpeningHours"),
    ["closeHour"],
  ),
);

/** Builds the schema of `translations` from `{ fieldName: maxLength }`. Every part is optional. */
const createTranslationsSchema = (maxLengthByField) => {
  const fieldEntries = Object.entries(maxLengthByField).map(([fieldName, maxLength]) => [
    fieldName,
    createTextSchema(maxLength),
  ]);
  const translationSchema = v.partial(v.object(Object.fromEntries(fieldEntries)));
  return v.partial(v.object(v.entriesFromList(LANGUAGES, translationSchema)));
};

/** The fields of a table that a manager edits in the app. */
export const tableSchema = v.object({
  seats: createIntegerSchema(1, MAX_SEATS),
  minSpend: amountSchema,
  status: v.picklist(STANDING_TABLE_STATUSES, "invalidOption"),
});

export const menuItemSchema = v.object({
  name: nameSchema,
  category: createRequiredTextSchema(MAX_CATEGORY_LENGTH),
  icon: v.picklist(MENU_ICONS, "invalidOption"),
  price: amountSchema,
  available: v.boolean("required"),
  translations: v.nullish(
    createTranslationsSchema({ name: MAX_NAME_LENGTH, category: MAX_CATEGORY_LENGTH }),
  ),
});

/** Accepts an https URL, or a blank field; outputs null for the latter. */
export const imageUrlSchema = v.pipe(
  createTextSchema(MAX_URL_LENGTH),
  v.regex(/^(https:\/\/[^\s/?#]+\S*)?$/, "invalidHttpsUrl"),
  v.transform((url) => url || null),
);

export const announcementSchema = v.object({
  title: createRequiredTextSchema(MAX_ANNOUNCEMENT_TITLE_LENGTH),
  body: createRequiredTextSchema(MAX_ANNOUNCEMENT_BODY_LENGTH),
  imageUrl: v.nullish(imageUrlSchema),
  translations: v.nullish(
    createTranslationsSchema({
      title: MAX_ANNOUNCEMENT_TITLE_LENGTH,
      body: MAX_ANNOUNCEMENT_BODY_LENGTH,
    }),
  ),
});
