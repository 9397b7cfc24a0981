import isEqual from "fast-deep-equal";
import * as v from "valibot";
import { reservationSettingsSchema } from "@khazri/domain/clubSchemas";

const TYPED_FIELDS = [
  "maxDaysAhead",
  "maxGuestsPerTable",
  "maxTablesPerGuest",
  "serviceChargePct",
  "queueMinutesPerParty",
];

const mapTypedFields = (values, convert) => ({
  ...values,
  ...Object.fromEntries(TYPED_FIELDS.map((name) => [name, convert(values[name])])),
});

/** A blank gives NaN, which the schema refuses; Number("") would give 0. */
const parseNumber = (text) => (text.trim() ? Number(text.replace(",", ".")) : NaN);

export const settingsFormSchema = v.pipe(
  v.any(),
  v.transform((values) => mapTypedFields(values, parseNumber)),
  reservationSettingsSchema,
);

export const toFormValues = (settings) => mapTypedFields(settings, String);

/** Only these are sent, so that a save keeps what another manager changed meanwhile. */
export const pickChangedFields = (fields, initialSettings) =>
  Object.fromEntries(
    Object.entries(fields).filter(([name, value]) => !isEqual(value, initialSettings[name])),
  );
