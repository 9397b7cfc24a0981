import { deleteIfUnchanged, runConditionalBatch } from "../core/conflicts.js";
import { addListRemoval } from "./queueDocuments.js";

/** Deletes the user's entries of every night, since they hold the user's name and phone. */
export const removeUserFromQueue = ({ database }, userId) =>
  runConditionalBatch({ database }, async (batch) => {
    const entries = await database.collection("queueEntries").where("userId", "==", userId).get();
    for (const snapshot of entries.docs) {
      deleteIfUnchanged(batch, snapshot);
      if (snapshot.get("state") === "waiting") {
        addListRemoval(batch, database, snapshot);
      }
    }
  });
