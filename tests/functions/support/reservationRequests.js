import { randomUUID } from "node:crypto";
import {
  buildUser,
  doorHost,
  guest,
  manager,
  parseBakuTime,
  toIsoTime,
  writeDocuments,
} from "./clubFixture.js";

export const SATURDAY = "2027-01-16";
export const T12_AVAILABILITY_PATH = "tableAvailability/2027-01-16_T12";

/** Returns call options with the clock at `bakuTimeText`, plus `offsetMs`. */
export const buildClockOptions = (bakuTimeText, offsetMs = 0) => ({
  now: parseBakuTime(bakuTimeText) + offsetMs,
});

/** T12 for four on Saturday at 23:00, with no pre-order. */
const buildBookingRequest = (overrides) => ({
  clientRequestId: randomUUID(),
  tableId: "T12",
  startAt: toIsoTime("2027-01-16 23:00"),
  guests: 4,
  orderLines: [],
  ...overrides,
});

/** Resolves with the HttpsError that `request` rejects with. */
export const getRefusal = (request) =>
  request.then(
    () => Promise.reject(new Error("The request was accepted; expected a refusal.")),
    (error) => error,
  );

/** Shorthands over `server` for the calls that reservation tests repeat. */
export const createReservationRequests = (server) => {
  const bookTable = async (caller = guest, overrides = {}, options = {}) => {
    const request = buildBookingRequest(overrides);
    return (await server.callOperation("createReservation", caller, request, options))
      .reservationId;
  };

  const bookConfirmedTable = async (caller, overrides) => {
    const reservationId = await bookTable(caller, overrides);
    await server.callOperation("confirmReservation", manager, { reservationId });
    return reservationId;
  };

  const checkIn = (fields, options = buildClockOptions("2027-01-16 23:05"), caller = doorHost) =>
    server.callOperation(
      "checkInReservation",
      caller,
      { clientRequestId: randomUUID(), ...fields },
      options,
    );

  return {
    bookTable,
    bookConfirmedTable,
    checkIn,

    bookSeatedTable: async (caller, overrides) => {
      const reservationId = await bookConfirmedTable(caller, overrides);
      await checkIn({ reservationId });
      return reservationId;
    },

    cancelReservation: (caller, reservationId, options) =>
      server.callOperation("cancelReservation", caller, { reservationId }, options),

    holdTable: (caller, tableId, options) =>
      server.callOperation("holdTable", caller, { tableId, businessDate: SATURDAY }, options),

    setTableBlocked: (tableId, isBlocked, options) =>
      server.callOperation(
        "setTableBlocked",
        doorHost,
        { tableId, businessDate: SATURDAY, isBlocked },
        options,
      ),

    readReservation: (reservationId) => server.readDocument(`reservations/${reservationId}`),

    updateDocument: (path, fields) => server.database.doc(path).update(fields),

    updateSettings: (fields) => server.database.doc("settings/reservation").update(fields),

    createGuests: async (guestCount) => {
      const users = Array.from({ length: guestCount }, (_, index) => buildUser(`guest${index}`));
      await writeDocuments(server.database, { users });
      return users;
    },
  };
};
