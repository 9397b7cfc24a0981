import { tableSchema } from "@khazri/domain/clubSchemas";
import { idSchema } from "@khazri/domain/fieldSchemas";
import * as v from "valibot";
import { retryOnConflict } from "../core/conflicts.js";
import { clubRefusals } from "./clubRefusals.js";
import { commitChangedFields } from "./commitChangedFields.js";

export const updateTable = {
  access: "manager",
  schema: v.object({ tableId: idSchema, ...tableSchema.entries }),
  handler: ({ tableId, ...fields }, context) =>
    retryOnConflict(async () => {
      const snapshot = await context.database.doc(`tables/${tableId}`).get();
      if (!snapshot.exists) {
        throw clubRefusals.tableNotFound({ tableId });
      }
      await commitChangedFields(context, snapshot, {
        fields,
        metadata: { updatedAt: new Date(context.now) },
        subjectLabel: snapshot.get("label"),
      });
    }),
};
