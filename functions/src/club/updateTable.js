import { tableSchema } from "@khazri/domain/clubSchemas";
import { idSchema } from "@khazri/domain/fieldSchemas";
import * as v from "valibot";
import { retryOnConflict } from "../core/conflicts.js";
import { getTableReference, parseTable } from "../reservations/tables.js";
import { commitChangedFields } from "./commitChangedFields.js";

export const updateTable = {
  access: "manager",
  schema: v.object({ tableId: idSchema, ...tableSchema.entries }),
  handler: ({ tableId, ...fields }, context) =>
    retryOnConflict(async () => {
      const snapshot = await getTableReference(context.database, tableId).get();
      const table = parseTable(snapshot);
      await commitChangedFields(context, snapshot, {
        fields,
        metadata: { updatedAt: new Date(context.now) },
        subjectLabel: table.label,
      });
    }),
};
