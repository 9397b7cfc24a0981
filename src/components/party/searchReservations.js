import { createSearchFilter } from "@khazri/domain/search";

export const searchReservations = createSearchFilter(
  ({ guestName, guestPhone, memberCardNumber, entryCode, tableLabel }) => [
    guestName,
    guestPhone,
    memberCardNumber,
    entryCode,
    tableLabel,
  ],
);
