import { tableSchema } from "@khazri/domain/clubSchemas";
import { idSchema } from "@khazri/domain/fieldSchemas";
import * as v from "valibot";
import { runConditionalBatch } from "../core/conflicts.js";
import { getTableReference, parseTable } from "../reservations/tables.js";
import { addChangedFields } from "./addChangedFields.js";

export const updateTable = {
  access: "manager",
  schema: v.object({ tableId: idSchema, ...tableSchema.entries }),
  handler: ({ tableId, ...fields }, context) =>
    runConditionalBatch(context, async (batch) => {
      const snapshot = await getTableReference(context.database, tableId).get();
      const table = parseTable(snapshot);
      addChangedFields(batch, context, snapshot, {
        fields,
        metadata: { updatedAt: new Date(context.now) },
        subjectLabel: table.label,
      });
    }),
};
