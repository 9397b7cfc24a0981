import { maskCardNumber } from "@khazri/domain/cards";
import { splitIntoChunks } from "../core/chunks.js";

const MAX_IN_FILTER_VALUES = 30;
const BATCH_SIZE = 400;

const ANONYMOUS_RESERVATION = {
  guestName: "",
  guestPhone: null,
  memberCardNumber: null,
  note: "",
  cancellationReason: null,
};

const findDocuments = async (collection, fieldName, values) => {
  const results = await Promise.all(
    splitIntoChunks(values, MAX_IN_FILTER_VALUES).map((chunk) =>
      collection.where(fieldName, "in", chunk).get(),
    ),
  );
  return results.flatMap(({ docs }) => docs);
};

const updateDocuments = async (database, snapshots, getFields) => {
  for (const chunk of splitIntoChunks(snapshots, BATCH_SIZE)) {
    const batch = database.batch();
    chunk.forEach((snapshot) => batch.update(snapshot.ref, getFields(snapshot)));
    await batch.commit();
  }
};

/**
 * Removes the user's name, phone and notes from the records that the club keeps. Call it while
 * their queue entries still exist, since audit events are found by their subject's id.
 */
export const anonymizeRecords = async (database, userId) => {
  const [reservations, cards, queueEntries] = await Promise.all(
    ["reservations", "memberCards", "queueEntries"].map((collectionName) =>
      findDocuments(database.collection(collectionName), "userId", [userId]),
    ),
  );
  const labelsBySubjectId = new Map([
    [userId, ""],
    ...queueEntries.map((entry) => [entry.id, ""]),
    ...cards.map((card) => [card.id, maskCardNumber(card.get("cardNumber"))]),
  ]);
  const auditEvents = database.collection("auditEvents");
  const [subjectEvents, actorEvents] = await Promise.all([
    findDocuments(auditEvents, "subjectId", [...labelsBySubjectId.keys()]),
    findDocuments(auditEvents, "actorId", [userId]),
  ]);

  await updateDocuments(database, reservations, () => ANONYMOUS_RESERVATION);
  await updateDocuments(database, cards, () => ({ photoUrl: null, blocked: true }));
  await updateDocuments(database, actorEvents, () => ({ actorName: "" }));
  await updateDocuments(database, subjectEvents, (event) => ({
    subjectLabel: labelsBySubjectId.get(event.get("subjectId")),
  }));
};
