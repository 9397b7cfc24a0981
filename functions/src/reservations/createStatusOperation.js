import { idSchema } from "@khazri/domain/fieldSchemas";
import * as v from "valibot";
import { changeReservation, listReservationReferences } from "./reservationStore.js";
import { assertActionAllowed } from "./ruleChecks.js";

/**
 * Returns an admin's operation that writes `changes` to a reservation. A reservation that already
 * has `changes.status` is left alone, so a replay succeeds.
 *
 * @param {string} action See getActionError.
 */
export const createStatusOperation = (action, changes) => ({
  access: "admin",
  schema: v.object({ reservationId: idSchema }),
  listPrefetchReferences: listReservationReferences,
  handler: ({ reservationId }, context) =>
    changeReservation(context, reservationId, (reservation) => {
      if (reservation.status === changes.status) {
        return null;
      }
      assertActionAllowed(action, reservation, context);
      return changes;
    }),
});
