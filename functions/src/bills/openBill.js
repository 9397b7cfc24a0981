import { addAuditEvent } from "../core/audit.js";
import { buildBill } from "../reservations/orderPricing.js";
import { readReservation } from "../reservations/reservationStore.js";
import { assertActionAllowed } from "../reservations/ruleChecks.js";

/** Resolves with `{ reservation, snapshot }` of a seated reservation, or throws a Refusal. */
export const readOpenBill = async (context, reservationId) => {
  const openBill = await readReservation(context.database, context, reservationId);
  assertActionAllowed("editBill", openBill.reservation, context);
  return openBill;
};

/** Returns the bill fields of `reservation` with `changes` applied and the totals recalculated. */
export const rebuildBill = (reservation, changes) => {
  const { orderLines, serviceChargePct, serviceChargeCancelled, discount } = reservation;
  return buildBill({ orderLines, serviceChargePct, serviceChargeCancelled, discount, ...changes });
};

/** @param {{ amount: number, lineLabel?: string }} change */
export const addBillAuditEvent = (writer, context, reservation, { amount, lineLabel }) =>
  addAuditEvent(writer, context, {
    subjectId: reservation.id,
    subjectLabel: [reservation.tableLabel, lineLabel].filter(Boolean).join(" · "),
    amount,
  });
