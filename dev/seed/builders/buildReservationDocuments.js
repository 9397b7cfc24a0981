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

export const buildHoldDocuments = ({ userId, ...hold }) => {
  const { businessDate, tableId, holdId, expiresAt } = hold;
  return [
    buildAvailabilityDocument({ businessDate, tableId, status: "held", holdId, expiresAt }),
    toDocument("guestBookings", { id: userId, hold }),
  ];
};

const buildOccupancyDocuments = ({ id, userId, status, businessDate, tableId }) => {
  if (status === "noShow") {
    return [buildAvailabilityDocument({ businessDate, tableId, status: "unavailable" })];
  }
  if (!isActiveStatus(status)) {
    return [];
  }
  const availability = buildAvailabilityDocument({
    businessDate,
    tableId,
    status: "reserved",
    reservationId: id,
  });
  const activeReservations = { [id]: businessDate };
  return userId
    ? [availability, toDocument("guestBookings", { id: userId, activeReservations })]
    : [availability];
};

const buildBarcodeDocuments = ({ id, barcode }) =>
  barcode ? [toDocument("barcodes", { id: barcode, reservationId: id })] : [];

/** Returns the reservation's document and those that the server keeps in step with it. */
export const buildReservationDocuments = (reservation) => [
  toDocument("reservations", reservation),
  ...buildOccupancyDocuments(reservation),
  ...buildBarcodeDocuments(reservation),
];
