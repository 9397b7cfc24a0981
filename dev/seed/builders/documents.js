/**
 * @typedef {{ path: string, fields: object }} SeedDocument Times are epoch milliseconds.
 */

const TIME_FIELD_NAME = /^at$|At$/;

/** @returns {SeedDocument} */
export const toDocument = (collectionName, { id, ...fields }) => ({
  path: `${collectionName}/${id}`,
  fields,
});

const toStoredFields = (fields) =>
  Object.fromEntries(
    Object.entries(fields).map(([name, value]) => [
      name,
      TIME_FIELD_NAME.test(name) && value !== null ? new Date(value) : value,
    ]),
  );

/** Merges, because several reservations or queue entries contribute to one document. */
export const commitDocuments = (database, documents) => {
  const batch = database.batch();
  for (const { path, fields } of documents) {
    batch.set(database.doc(path), toStoredFields(fields), { merge: true });
  }
  return batch.commit();
};
