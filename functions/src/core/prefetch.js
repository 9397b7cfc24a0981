/**
 * @typedef {object} Reader The database, or a batched or prefetched reader.
 * @property {(...references: object[]) => Promise<FirebaseFirestore.DocumentSnapshot[]>} getAll
 */

/**
 * Reads `references` from `reader` in one call. Returns a Reader that answers from those snapshots and
 * fetches only the others.
 *
 * @returns {Promise<Reader>}
 */
export const createPrefetchedReader = async (reader, references) => {
  const snapshotsByPath = new Map();
  const getAll = async (...requestedReferences) => {
    const missingReferences = requestedReferences.filter(({ path }) => !snapshotsByPath.has(path));
    if (missingReferences.length > 0) {
      for (const snapshot of await reader.getAll(...missingReferences)) {
        snapshotsByPath.set(snapshot.ref.path, snapshot);
      }
    }
    return requestedReferences.map(({ path }) => snapshotsByPath.get(path));
  };
  await getAll(...references);
  return { getAll };
};
