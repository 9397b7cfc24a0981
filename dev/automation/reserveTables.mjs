/** Marks every table but the first `freeCount` as reserved on `businessDate`. */
export const reserveTables = async ({ database, findDocuments }, businessDate, freeCount = 0) => {
  const batch = database.batch();
  for (const { id: tableId } of (await findDocuments("tables")).slice(freeCount)) {
    const availability = { businessDate, tableId, status: "reserved" };
    batch.set(database.doc(`tableAvailability/${businessDate}_${tableId}`), availability);
  }
  await batch.commit();
};
