import { matchesSearch } from "@khazri/domain/search";

export const searchReservations = (reservations, query) =>
  reservations.filter(({ guestName, guestPhone, memberCardNumber, entryCode, tableLabel }) =>
    matchesSearch([guestName, guestPhone, memberCardNumber, entryCode, tableLabel], query),
  );
