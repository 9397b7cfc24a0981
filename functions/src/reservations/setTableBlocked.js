import { getBusinessDate } from "@khazri/domain/businessDate";
import { businessDateSchema, idSchema } from "@khazri/domain/fieldSchemas";
import * as v from "valibot";
import { addAuditEvent } from "../core/audit.js";
import { deleteIfUnchanged, runConditionalBatch, writeIfUnchanged } from "../core/conflicts.js";
import { ruleRefusals } from "./ruleRefusals.js";
import {
  getAvailabilityReference,
  isBlockedByClub,
  writeAvailability,
} from "./tableAvailability.js";
import { getTableReference, parseTable } from "./tables.js";

const listBlockReferences = (input, { database }) => [
  getTableReference(database, input.tableId),
  getAvailabilityReference(database, input),
];

const addBlockChange = async (reader, batch, input, context) => {
  const { businessDate, isBlocked } = input;
  if (businessDate < getBusinessDate(context.now)) {
    throw ruleRefusals.datePassed();
  }
  const [tableSnapshot, availability] = await reader.getAll(...listBlockReferences(input, context));
  const table = parseTable(tableSnapshot);
  const status = availability.get("status");
  // A no-show's table is unavailable without `isBlocked`; unblocking frees it too.
  const freesTable = !isBlocked && status === "unavailable";
  if (!freesTable && isBlocked === isBlockedByClub(availability)) {
    return;
  }
  if (freesTable) {
    deleteIfUnchanged(batch, availability);
  } else if (status === "reserved") {
    writeIfUnchanged(batch, availability, { isBlocked });
  } else {
    writeAvailability(batch, availability, input, { status: "unavailable", isBlocked });
  }
  addAuditEvent(batch, context, {
    subjectId: availability.id,
    subjectLabel: table.label,
    outcome: isBlocked ? "blocked" : "unblocked",
  });
};

export const setTableBlocked = {
  access: "admin",
  schema: v.object({ tableId: idSchema, businessDate: businessDateSchema, isBlocked: v.boolean() }),
  listPrefetchReferences: listBlockReferences,
  handler: (input, context) =>
    runConditionalBatch(context, (batch, reader) => addBlockChange(reader, batch, input, context)),
};
