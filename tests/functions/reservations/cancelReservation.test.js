import { cancelUserBookings } from "../../../functions/src/reservations/closeReservations.js";
import { doorHost, guest, manager, otherGuest, toIsoTime } from "../support/clubFixture.js";
import { getErrorCode, setUpTestServer } from "../support/createTestServer.js";
import {
  buildClockOptions,
  createReservationRequests,
  T12_AVAILABILITY_PATH,
} from "../support/reservationRequests.js";

const server = setUpTestServer();
const {
  bookConfirmedTable,
  bookSeatedTable,
  bookTable,
  cancelReservation,
  holdTable,
  readReservation,
} = createReservationRequests(server);

describe("cancelReservation", () => {
  it("marks the reservation cancelled by the guest", async () => {
    const reservationId = await bookTable();
    await cancelReservation(guest, reservationId);
    expect(await readReservation(reservationId)).toMatchObject({
      status: "cancelled",
      cancelledBy: "guest",
    });
  });

  it("frees the table", async () => {
    await cancelReservation(guest, await bookTable());
    expect(await server.readDocument(T12_AVAILABILITY_PATH)).toBeNull();
  });

  it.each([
    [0, "accepted"],
    [1, "deadlinePassed"],
  ])("answers a guest %d ms after the deadline with %s", async (offsetMs, expectedOutcome) => {
    const options = buildClockOptions("2027-01-16 21:00", offsetMs);
    const request = cancelReservation(guest, await bookTable(), options);
    expect(await getErrorCode(request)).toBe(expectedOutcome);
  });

  it("leaves the next guest's table alone when it is replayed", async () => {
    const firstReservationId = await bookTable(guest);
    await cancelReservation(guest, firstReservationId);
    const reservationId = await bookTable(otherGuest);
    await cancelReservation(guest, firstReservationId, buildClockOptions("2027-01-16 22:00"));
    expect(await server.readDocument(T12_AVAILABILITY_PATH)).toMatchObject({ reservationId });
  });

  it("hides another guest's reservation", async () => {
    const request = cancelReservation(otherGuest, await bookTable(guest));
    expect(await getErrorCode(request)).toBe("reservationNotFound");
  });

  it("refuses a guest who is seated", async () => {
    const request = cancelReservation(guest, await bookSeatedTable());
    expect(await getErrorCode(request)).toBe("wrongStatus");
  });

  it("lets an admin cancel a seated party with a reason", async () => {
    const reservationId = await bookSeatedTable();
    const request = { reservationId, cancellationReason: "Private event" };
    await server.callOperation(
      "cancelReservation",
      doorHost,
      request,
      buildClockOptions("2027-01-16 23:30"),
    );
    expect(await readReservation(reservationId)).toMatchObject({
      status: "cancelled",
      cancelledBy: "club",
      cancellationReason: "Private event",
    });
  });

  it("lets an admin cancel their own reservation after the deadline", async () => {
    const request = cancelReservation(
      manager,
      await bookTable(manager),
      buildClockOptions("2027-01-16 22:45"),
    );
    expect(await getErrorCode(request)).toBe("accepted");
  });
});

describe("cancelUserBookings", () => {
  it("cancels the user's upcoming reservations and nobody else's", async () => {
    const reservationIds = [
      await bookTable(guest),
      await bookConfirmedTable(guest, { startAt: toIsoTime("2027-01-20 23:00") }),
      await bookSeatedTable(guest, { tableId: "T1" }),
      await bookTable(otherGuest, { tableId: "T2" }),
    ];
    await cancelUserBookings(server, guest.id);
    const reservations = await Promise.all(reservationIds.map(readReservation));
    expect(reservations.map(({ status }) => status)).toEqual([
      "cancelled",
      "cancelled",
      "seated",
      "pending",
    ]);
  });

  it("frees the user's reserved and held tables", async () => {
    await bookTable(guest);
    await holdTable(guest, "T1");
    await cancelUserBookings(server, guest.id);
    expect(await server.readCollection("tableAvailability")).toEqual([]);
  });

  it("deletes the user's booking limits document", async () => {
    await bookTable(guest);
    await cancelUserBookings(server, guest.id);
    expect(await server.readCollection("guestBookings")).toEqual([]);
  });
});
