import { randomBytes } from "node:crypto";
import { getBusinessDate } from "@khazri/domain/businessDate";
import { ENTRY_CODE_ALPHABET, ENTRY_CODE_LENGTH } from "@khazri/domain/entryCode";
import { addAuditEvent } from "../core/audit.js";
import { runConditionalBatch, writeIfUnchanged } from "../core/conflicts.js";
import { parseSnapshot } from "../core/documents.js";
import { generateRandomText } from "../core/randomText.js";
import { reservationRefusals } from "./reservationRefusals.js";
import { occupyTable } from "./tableAvailability.js";

const QR_TOKEN_BYTE_COUNT = 18;

export const getReservationReference = (database, reservationId) =>
  database.doc(`reservations/${reservationId}`);

/** The `listPrefetchReferences` of an operation that takes a `reservationId`. */
export const listReservationReferences = ({ reservationId }, { database }) => [
  getReservationReference(database, reservationId),
];

/**
 * Throws `reservationNotFound` if it is missing, or if `caller` is a guest who does not own it.
 *
 * @param {import("../core/prefetch.js").Reader} reader
 * @returns {Promise<{ reservation: object, snapshot: FirebaseFirestore.DocumentSnapshot }>}
 */
export const readReservation = async (reader, { database, caller }, reservationId) => {
  const [snapshot] = await reader.getAll(getReservationReference(database, reservationId));
  const reservation = parseSnapshot(snapshot);
  if (!reservation || (!caller.isAdmin && reservation.userId !== caller.id)) {
    throw reservationRefusals.reservationNotFound({ reservationId });
  }
  return { reservation, snapshot };
};

const auditAdminWrite = (writer, context, { id, tableLabel }, amount = null) => {
  if (context.caller.isAdmin) {
    addAuditEvent(writer, context, { subjectId: id, subjectLabel: tableLabel, amount });
  }
};

/**
 * Adds a new reservation, its table's lock and an admin's audit event to `writer`.
 *
 * @param {object} reservation `id`, `status`, `startAt`, and the party, table and bill fields.
 */
export const addReservation = (writer, context, availabilitySnapshot, { id, ...fields }) => {
  const { database, caller, now } = context;
  const businessDate = getBusinessDate(fields.startAt);
  writer.create(getReservationReference(database, id), {
    memberCardId: null,
    memberCardNumber: null,
    note: "",
    checkedInAt: null,
    completedAt: null,
    cancelledBy: null,
    cancellationReason: null,
    barcode: null,
    ...fields,
    businessDate,
    startAt: new Date(fields.startAt),
    createdAt: new Date(now),
    createdBy: caller.id,
    qrToken: randomBytes(QR_TOKEN_BYTE_COUNT).toString("base64url"),
    entryCode: generateRandomText(ENTRY_CODE_ALPHABET, ENTRY_CODE_LENGTH),
  });
  occupyTable(writer, availabilitySnapshot, { id, businessDate, tableId: fields.tableId });
  auditAdminWrite(writer, context, { id, ...fields }, fields.hasDiscount ? fields.discount : null);
};

/**
 * Commits the fields that `getChanges` returns, unless the reservation changed meanwhile, in which
 * case it runs again. `getChanges` may add writes to `batch`, and returns null for a replay.
 *
 * @param {(reservation: object, reader: object, batch: object) => Promise<object | null>} getChanges
 */
export const changeReservation = (context, reservationId, getChanges) =>
  runConditionalBatch(context, async (batch, reader) => {
    const { reservation, snapshot } = await readReservation(reader, context, reservationId);
    const changes = await getChanges(reservation, reader, batch);
    if (changes) {
      writeIfUnchanged(batch, snapshot, changes);
      const cancelsOpenBill = reservation.status === "seated" && changes.status === "cancelled";
      const amount = cancelsOpenBill ? reservation.total : null;
      auditAdminWrite(batch, context, { ...reservation, ...changes }, amount);
    }
  });
