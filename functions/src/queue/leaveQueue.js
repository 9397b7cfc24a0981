import { getBusinessDate } from "@khazri/domain/businessDate";
import * as v from "valibot";
import { runConditionalBatch } from "../core/conflicts.js";
import { addStateChange, getGuestEntryReference } from "./queueDocuments.js";

export const leaveQueue = {
  access: "member",
  schema: v.object({}),
  handler: (_input, { database, caller, now }) =>
    runConditionalBatch({ database }, async (batch) => {
      const snapshot = await getGuestEntryReference(
        database,
        getBusinessDate(now),
        caller.id,
      ).get();
      if (!snapshot.exists || ["admitted", "left"].includes(snapshot.get("state"))) {
        return;
      }
      addStateChange(batch, database, snapshot, { state: "left" });
    }),
};
