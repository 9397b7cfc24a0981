import { areOpeningHoursValid } from "@khazri/domain/bookingRules";
import {
  menuItemSchema,
  reservationSettingsFieldsSchema,
  tableSchema,
} from "@khazri/domain/clubSchemas";
import {
  createIntegerSchema,
  createRequiredTextSchema,
  idSchema,
  nameSchema,
  phoneSchema,
} from "@khazri/domain/fieldSchemas";
import { LANGUAGES } from "@khazri/domain/languages";
import { createMoneyInputSchema } from "@khazri/domain/money";
import * as v from "valibot";

// Every object is strict, so that a mistyped key is an error and not a silent default.

const FEATURE_TYPES = ["stairs", "exit", "bar", "stage", "danceFloor", "vipZone"];
const MAX_HALL_SIZE = 5000;

const addressSchema = createRequiredTextSchema(200);
const tableLabelSchema = createRequiredTextSchema(8);
const featureLabelSchema = createRequiredTextSchema(40);
const coordinateSchema = createIntegerSchema(0, MAX_HALL_SIZE);
const sizeSchema = createIntegerSchema(1, MAX_HALL_SIZE);

const boundsEntries = { x: coordinateSchema, y: coordinateSchema, w: sizeSchema, h: sizeSchema };

/** Accepts manat as a JSON number or as text; outputs qəpik. */
const manatSchema = v.pipe(
  v.union([v.number(), v.string()], "invalidAmount"),
  v.transform(String),
  createMoneyInputSchema(),
);

const createDegreesSchema = (limit) =>
  v.pipe(v.number("notANumber"), v.minValue(-limit, "tooSmall"), v.maxValue(limit, "tooLarge"));

const createStrictTranslationsSchema = (fieldEntries) => {
  const translationSchema = v.partial(v.strictObject(fieldEntries));
  return v.optional(v.partial(v.strictObject(v.entriesFromList(LANGUAGES, translationSchema))), {});
};

const createListSchema = (itemSchema) => v.pipe(v.array(itemSchema), v.nonEmpty("required"));

const venueSchema = v.strictObject({
  name: nameSchema,
  address: addressSchema,
  phone: phoneSchema,
  latitude: createDegreesSchema(90),
  longitude: createDegreesSchema(180),
  translations: createStrictTranslationsSchema({ name: nameSchema, address: addressSchema }),
});

const settingsSchema = v.pipe(
  v.strictObject({
    ...v.partial(reservationSettingsFieldsSchema).entries,
    openHour: reservationSettingsFieldsSchema.entries.openHour,
    closeHour: reservationSettingsFieldsSchema.entries.closeHour,
  }),
  v.forward(
    v.partialCheck([["openHour"], ["closeHour"]], areOpeningHoursValid, "invalidOpeningHours"),
    ["closeHour"],
  ),
);

const hallTableSchema = v.strictObject({
  id: idSchema,
  label: tableLabelSchema,
  kind: v.optional(v.picklist(["table", "vip"]), "table"),
  shape: v.picklist(["round", "rect"]),
  seats: tableSchema.entries.seats,
  ...boundsEntries,
  minSpend: manatSchema,
  status: v.optional(tableSchema.entries.status, "free"),
});

const featureSchema = v.strictObject({
  id: idSchema,
  type: v.picklist(FEATURE_TYPES),
  label: featureLabelSchema,
  ...boundsEntries,
  translations: createStrictTranslationsSchema({ label: featureLabelSchema }),
});

const hallSchema = v.strictObject({
  id: idSchema,
  name: nameSchema,
  width: sizeSchema,
  height: sizeSchema,
  translations: createStrictTranslationsSchema({ name: nameSchema }),
  tables: createListSchema(hallTableSchema),
  features: v.optional(v.array(featureSchema), []),
});

const categoryItemSchema = v.strictObject({
  id: idSchema,
  name: menuItemSchema.entries.name,
  icon: menuItemSchema.entries.icon,
  price: manatSchema,
  available: v.optional(menuItemSchema.entries.available, true),
  translations: createStrictTranslationsSchema({ name: menuItemSchema.entries.name }),
});

const categorySchema = v.strictObject({
  name: menuItemSchema.entries.category,
  translations: createStrictTranslationsSchema({ name: menuItemSchema.entries.category }),
  items: createListSchema(categoryItemSchema),
});

export const clubFileSchema = v.strictObject({
  venue: venueSchema,
  settings: v.optional(settingsSchema),
  halls: createListSchema(hallSchema),
  menu: v.optional(v.array(categorySchema)),
});
