import { deleteIfUnchanged, retryOnConflict } from "../core/conflicts.js";
import { addListRemoval } from "./queueDocuments.js";

/** Deletes the user's entries of every night, since they hold the user's name and phone. */
export const removeUserFromQueue = ({ database }, userId) =>
  retryOnConflict(async () => {
    const entries = await database.collection("queueEntries").where("userId", "==", userId).get();
    const batch = database.batch();
    for (const snapshot of entries.docs) {
      deleteIfUnchanged(batch, snapshot);
      if (snapshot.get("state") === "waiting") {
        addListRemoval(batch, database, snapshot);
      }
    }
    await batch.commit();
  });
