import { idSchema } from "@khazri/domain/fieldSchemas";
import { cancellationReasonSchema } from "@khazri/domain/reservationSchemas";
import * as v from "valibot";
import { changeReservation, listReservationReferences } from "./reservationStore.js";
import { assertActionAllowed } from "./ruleChecks.js";
import { readAvailability, releaseReservationTable } from "./tableAvailability.js";

export const cancelReservation = {
  access: "member",
  schema: v.object({
    reservationId: idSchema,
    cancellationReason: v.nullish(cancellationReasonSchema),
  }),
  listPrefetchReferences: listReservationReferences,
  handler: ({ reservationId, cancellationReason }, context) =>
    changeReservation(context, reservationId, async (reservation, reader, batch) => {
      if (reservation.status === "cancelled") {
        return null;
      }
      assertActionAllowed("cancel", reservation, context);
      const availability = await readAvailability(reader, context.database, reservation);
      releaseReservationTable(batch, availability, reservation);
      return {
        status: "cancelled",
        cancelledBy: reservation.userId === context.caller.id ? "guest" : "club",
        cancellationReason: cancellationReason || null,
      };
    }),
};
