import { isDeepStrictEqual } from "node:util";
import { addAuditEvent } from "../core/audit.js";
import { writeIfUnchanged } from "../core/conflicts.js";

const TOGGLE_OUTCOMES = {
  available: { true: "available", false: "soldOut" },
  mobileReservationEnabled: { true: "bookingOn", false: "bookingOff" },
};

/** Returns null unless the only changed field is a toggle. */
const getOutcome = (fields, [fieldName, ...otherFieldNames]) =>
  otherFieldNames.length === 0 ? (TOGGLE_OUTCOMES[fieldName]?.[fields[fieldName]] ?? null) : null;

/**
 * Adds `fields` to `batch` with an audit event that names those that differ from `snapshot`. Adds
 * nothing if none differs, so a retry adds no second event.
 *
 * @param {object} [change.metadata] Written along with a change, but not compared.
 */
export const addChangedFields = (batch, context, snapshot, change) => {
  const { fields, metadata, subjectLabel } = change;
  const changedFields = Object.keys(fields).filter(
    (fieldName) => !isDeepStrictEqual(fields[fieldName], snapshot.get(fieldName)),
  );
  if (changedFields.length === 0) {
    return;
  }
  writeIfUnchanged(batch, snapshot, { ...fields, ...metadata });
  addAuditEvent(batch, context, {
    subjectId: snapshot.id,
    subjectLabel,
    changedFields,
    outcome: getOutcome(fields, changedFields),
  });
};
