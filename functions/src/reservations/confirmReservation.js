import { idSchema } from "@khazri/domain/fieldSchemas";
import * as v from "valibot";
import { changeReservation, listReservationReferences } from "./reservationStore.js";
import { assertActionAllowed } from "./ruleChecks.js";

export const confirmReservation = {
  access: "admin",
  schema: v.object({ reservationId: idSchema }),
  listPrefetchReferences: listReservationReferences,
  handler: ({ reservationId }, context) =>
    changeReservation(context, reservationId, (reservation) => {
      if (reservation.status === "confirmed") {
        return null;
      }
      assertActionAllowed("confirm", reservation, context);
      return { status: "confirmed" };
    }),
};
