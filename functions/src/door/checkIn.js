import { createRequiredTextSchema, idSchema } from "@khazri/domain/fieldSchemas";
import { getCheckInError } from "@khazri/domain/reservationStatus";
import * as v from "valibot";
import { deriveId } from "../core/documents.js";
import { createStatusOperation } from "../reservations/createStatusOperation.js";
import { addActiveReservation } from "../reservations/guestBookings.js";
import { changeReservation } from "../reservations/reservationStore.js";
import { readAvailability, reoccupyTable } from "../reservations/tableAvailability.js";
import { doorRefusals } from "./doorRefusals.js";
import { findReservationIdByCode } from "./findReservationByCode.js";

/** A foreign QR code is answered as unknown. A query value must stay under 1,500 bytes of UTF-8. */
const MAX_SCANNED_CODE_LENGTH = 400;

export const checkInReservation = {
  access: "admin",
  schema: v.pipe(
    v.object({
      clientRequestId: idSchema,
      scannedCode: v.nullish(createRequiredTextSchema(MAX_SCANNED_CODE_LENGTH)),
      reservationId: v.nullish(idSchema),
      confirmsPending: v.nullish(v.boolean(), false),
    }),
    v.check(({ scannedCode, reservationId }) => Boolean(scannedCode || reservationId)),
  ),
  handler: async (input, context) => {
    const { database, caller, now } = context;
    const reservationId =
      input.reservationId ?? (await findReservationIdByCode(context, input.scannedCode));
    const checkInRequestId = deriveId(caller.id, input.clientRequestId);

    await changeReservation(context, reservationId, async (reservation, reader, batch) => {
      if (reservation.checkInRequestId === checkInRequestId) {
        return null;
      }
      const { confirmsPending } = input;
      const errorCode = getCheckInError({ reservation, now, confirmsPending });
      if (errorCode) {
        throw doorRefusals[errorCode](reservation);
      }
      if (reservation.status === "noShow") {
        reoccupyTable(batch, await readAvailability(reader, database, reservation), reservation);
        addActiveReservation(batch, database, reservation);
      }
      return { status: "seated", checkedInAt: new Date(now), checkInRequestId };
    });
    return { reservationId };
  },
};

/** Keeps `checkInRequestId`, so that a late replay of the undone check-in seats nobody. */
export const undoCheckIn = createStatusOperation("undoCheckIn", {
  status: "confirmed",
  checkedInAt: null,
});
