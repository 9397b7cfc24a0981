import { areOpeningHoursValid } from "@khazri/domain/bookingRules";
import { reservationSettingsFieldsSchema } from "@khazri/domain/clubSchemas";
import { applySettingsDefaults } from "@khazri/domain/settings";
import * as v from "valibot";
import { runConditionalBatch } from "../core/conflicts.js";
import { getSettingsReference } from "../core/documents.js";
import { clubRefusals } from "./clubRefusals.js";
import { addChangedFields } from "./addChangedFields.js";

export const updateReservationSettings = {
  access: "manager",
  schema: v.partial(reservationSettingsFieldsSchema),
  handler: (fields, context) =>
    runConditionalBatch(context, async (batch) => {
      const { database } = context;
      const [settingsSnapshot, venueSnapshot] = await database.getAll(
        getSettingsReference(database),
        database.doc("settings/venue"),
      );
      const settings = applySettingsDefaults({ ...settingsSnapshot.data(), ...fields });
      if (!areOpeningHoursValid(settings)) {
        throw clubRefusals.invalidOpeningHours(settings);
      }
      const subjectLabel = venueSnapshot.get("name") ?? "";
      addChangedFields(batch, context, settingsSnapshot, { fields, subjectLabel });
    }),
};
