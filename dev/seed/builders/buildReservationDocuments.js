import { isActiveStatus } from "@khazri/domain/reservationStatus";
import { getAvailabilityId } from "@khazri/domain/tableStatus";
import { toDocument } from "./documents.js";

export const buildAvailabilityDocument = ({ businessDate, tableId, ...fields }) =>
  toDocument("tableAvailability", {
    id: getAvailabilityId(businessDate, tableId),
    businessDate,
    tableId,
    reservationId: null,
    holdId: null,
    expiresAt: null,
    isBlocked: false,
    ...fields,
  });

const buildOccupancyDocuments = ({ id, status, businessDate, tableId }) => {
  if (isActiveStatus(status)) {
    return [
      buildAvailabilityDocument({ businessDate, tableId, status: "reserved", reservationId: id }),
    ];
  }
  return status === "noShow"
    ? [buildAvailabilityDocument({ businessDate, tableId, status: "unavailable" })]
    : [];
};

/** Returns the reservation's document and those that the server keeps in step with it. */
export const buildReservationDocuments = (reservation) => [
  toDocument("reservations", reservation),
  ...buildOccupancyDocuments(reservation),
];
