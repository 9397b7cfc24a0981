import { ACTIVE_STATUSES } from "@khazri/domain/reservationStatus";
import isEqual from "fast-deep-equal";
import { OperatorError } from "../support/operatorError.js";
import { buildClubDocuments } from "./buildClubDocuments.js";

/**
 * @typedef {object} Change
 * @property {"create" | "update" | "delete"} action
 * @property {string} collectionName
 * @property {string} id
 * @property {object} [fields] The fields whose stored value differs.
 */

const selectChangedFields = (fields, storedFields) =>
  Object.fromEntries(
    Object.entries(fields).filter(([name, value]) => !isEqual(value, storedFields[name])),
  );

const planCollectionChanges = async (transaction, collection, documents) => {
  const collectionName = collection.id;
  const { docs } = await transaction.get(collection);
  const storedById = new Map(docs.map((snapshot) => [snapshot.id, snapshot.data()]));

  const writes = documents
    .map(({ id, ...fields }) => ({
      action: storedById.has(id) ? "update" : "create",
      collectionName,
      id,
      fields: selectChangedFields(fields, storedById.get(id) ?? {}),
    }))
    .filter(({ fields }) => Object.keys(fields).length > 0);
  if (collectionName === "settings") {
    return writes;
  }
  const deletions = [...storedById.keys()]
    .filter((id) => !documents.some((document) => document.id === id))
    .map((id) => ({ action: "delete", collectionName, id }));
  return [...writes, ...deletions];
};

const assertNoReservedTableDeleted = async (transaction, database, changes) => {
  const deletedTableIds = changes
    .filter(({ action, collectionName }) => action === "delete" && collectionName === "tables")
    .map(({ id }) => id);
  if (deletedTableIds.length === 0) {
    return;
  }
  const { docs } = await transaction.get(
    database.collection("reservations").where("status", "in", ACTIVE_STATUSES),
  );
  const problems = docs
    .map((snapshot) => snapshot.data())
    .filter(({ tableId }) => deletedTableIds.includes(tableId))
    .map(
      ({ tableId, status, businessDate, guestName }) =>
        `Table ${tableId} has a ${status} reservation on ${businessDate} for ${guestName}`,
    );
  if (problems.length > 0) {
    throw new OperatorError(
      "The file removes reserved tables. Move or cancel the reservations first. Nothing was written.",
      problems,
    );
  }
};

const applyChange = (transaction, database, { action, collectionName, id, fields }, now) => {
  const reference = database.collection(collectionName).doc(id);
  if (action === "delete") {
    transaction.delete(reference);
    return;
  }
  const storedFields =
    collectionName === "tables" ? { ...fields, updatedAt: new Date(now) } : fields;
  transaction.set(reference, storedFields, { mergeFields: Object.keys(storedFields) });
};

/**
 * Makes the stored club match `club` (see parseClubFile) in one transaction.
 *
 * @returns {Promise<Change[]>} Empty if nothing differs. With `isDryRun` they are not applied.
 */
export const importClub = ({ database, club, now, isDryRun = false }) =>
  database.runTransaction(async (transaction) => {
    const changesByCollection = await Promise.all(
      Object.entries(buildClubDocuments(club)).map(([collectionName, documents]) =>
        planCollectionChanges(transaction, database.collection(collectionName), documents),
      ),
    );
    const changes = changesByCollection.flat();
    await assertNoReservedTableDeleted(transaction, database, changes);
    if (!isDryRun) {
      changes.forEach((change) => applyChange(transaction, database, change, now));
    }
    return changes;
  });
