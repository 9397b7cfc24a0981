import { getBusinessDate } from "@khazri/domain/businessDate";

/**
 * Adds an audit event to `writer`, so that it commits with the change.
 *
 * @param {{ subjectId: string, subjectLabel: string, amount?: number, outcome?: string }} subject
 *   `outcome` is the state that a toggle was set to.
 */
export const addAuditEvent = (writer, { database, caller, operationName, now }, subject) =>
  writer.create(database.collection("auditEvents").doc(), {
    actorId: caller.id,
    actorName: caller.displayName,
    action: operationName,
    amount: null,
    ...subject,
    businessDate: getBusinessDate(now),
    at: new Date(now),
  });
