import { MINUTE_MS } from "@khazri/domain/businessDate";
import { getBatchedReader } from "../core/batchedReader.js";
import { parseSnapshot } from "../core/documents.js";
import { reservationRefusals } from "./reservationRefusals.js";

const HALL_CACHE_MS = MINUTE_MS;

/** Hall names by database and hall id. No function edits a hall; only the import script does. */
const hallCaches = new WeakMap();

export const getTableReference = (database, tableId) => database.doc(`tables/${tableId}`);

export const parseTable = (snapshot) => {
  if (!snapshot.exists) {
    throw reservationRefusals.tableNotFound({ tableId: snapshot.id });
  }
  return parseSnapshot(snapshot);
};

/** Cached, because the hall's id is known only from the table and would cost a second read. */
const readHallName = async (database, hallId) => {
  if (!hallCaches.has(database)) {
    hallCaches.set(database, new Map());
  }
  const cache = hallCaches.get(database);
  if (cache.get(hallId)?.expiresAt > Date.now()) {
    return cache.get(hallId).hall;
  }
  const [snapshot] = await getBatchedReader(database).getAll(database.doc(`halls/${hallId}`));
  const hall = {
    name: snapshot.get("name") ?? "",
    translations: snapshot.get("translations") ?? {},
  };
  cache.set(hallId, { hall, expiresAt: Date.now() + HALL_CACHE_MS });
  return hall;
};

/** Returns the fields that a reservation copies from its table and hall. */
export const readTableFields = async (database, table) => ({
  tableId: table.id,
  tableLabel: table.label,
  tableKind: table.kind,
  tableSeats: table.seats,
  minSpend: table.minSpend,
  hallId: table.hallId,
  hall: await readHallName(database, table.hallId),
});
