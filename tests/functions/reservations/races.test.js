import { sweepReservations } from "../../../functions/src/reservations/closeReservations.js";
import { doorHost, guest, manager, otherGuest } from "../support/clubFixture.js";
import { countOutcomes } from "../support/countOutcomes.js";
import { setUpTestServer } from "../support/createTestServer.js";
import {
  buildClockOptions,
  createReservationRequests,
  T12_AVAILABILITY_PATH,
} from "../support/reservationRequests.js";

const server = setUpTestServer();
const {
  bookConfirmedTable,
  bookTable,
  cancelReservation,
  checkIn,
  createGuests,
  holdTable,
  readReservation,
} = createReservationRequests(server);

const countDocuments = async (path) => (await server.readCollection(path)).length;

describe("one table", () => {
  it.each([
    [20, 19],
    [200, 199],
  ])("goes to one of %d guests who book together", async (guestCount, conflictCount) => {
    const guests = await createGuests(guestCount);
    const outcomes = await countOutcomes(guests.map((caller) => bookTable(caller)));
    expect(outcomes).toEqual({ accepted: 1, tableTaken: conflictCount });
    expect(await countDocuments("reservations")).toBe(1);
  });

  it("goes to one of 20 guests who book over a lapsed hold", async () => {
    await holdTable(guest, "T12");
    const options = buildClockOptions("2027-01-16 15:10");
    const guests = await createGuests(20);
    const outcomes = await countOutcomes(guests.map((caller) => bookTable(caller, {}, options)));
    expect(outcomes).toEqual({ accepted: 1, tableTaken: 19 });
    expect(await countDocuments("reservations")).toBe(1);
  });

  it("has one winner among concurrent holds and bookings", async () => {
    const guests = await createGuests(20);
    const outcomes = await countOutcomes(
      guests.map((caller, index) => (index % 2 ? holdTable(caller, "T12") : bookTable(caller))),
    );
    const { status } = await server.readDocument(T12_AVAILABILITY_PATH);
    const reservationCount = await countDocuments("reservations");
    expect([
      { status: "held", reservationCount: 0, outcomes: { accepted: 1, tableHeld: 19 } },
      { status: "reserved", reservationCount: 1, outcomes: { accepted: 1, tableTaken: 19 } },
    ]).toContainEqual({ status, reservationCount, outcomes });
  });

  it("takes one of two parties that are moved to it together", async () => {
    const reservationIds = [await bookTable(guest), await bookTable(otherGuest, { tableId: "T1" })];
    const outcomes = await countOutcomes(
      reservationIds.map((reservationId) =>
        server.callOperation("moveReservation", manager, { reservationId, tableId: "T2" }),
      ),
    );
    expect(outcomes).toEqual({ accepted: 1, tableTaken: 1 });
    expect(await countDocuments("tableAvailability")).toBe(2);
  });
});

describe("one guest", () => {
  const TABLE_IDS = ["T12", "T1", "T2", "T3", "V1"];

  it.each([11, 50])("gets one reservation from one request sent %d times", async (copyCount) => {
    const reservationIds = await Promise.all(
      Array.from({ length: copyCount }, () => bookTable(guest, { clientRequestId: "request-1" })),
    );
    expect(new Set(reservationIds).size).toBe(1);
    expect(await countDocuments("reservations")).toBe(1);
  });

  it("cannot pass maxTablesPerGuest with concurrent bookings", async () => {
    const outcomes = await countOutcomes(TABLE_IDS.map((tableId) => bookTable(guest, { tableId })));
    expect(outcomes).toEqual({ accepted: 3, tooManyReservations: 2 });
    expect(await countDocuments("reservations")).toBe(3);
  });

  it("ends with one hold after concurrent holds", async () => {
    await Promise.all(TABLE_IDS.map((tableId) => holdTable(guest, tableId)));
    expect(await countDocuments("tableAvailability")).toBe(1);
  });
});

describe("check-in", () => {
  it("succeeds at one of two doors", async () => {
    const reservationId = await bookConfirmedTable();
    const options = buildClockOptions("2027-01-16 23:05");
    const outcomes = await countOutcomes(
      [doorHost, manager].map((caller) => checkIn({ reservationId }, options, caller)),
    );
    expect(outcomes).toEqual({ accepted: 1, alreadyCheckedIn: 1 });
    const auditEvents = await server.readCollection("auditEvents");
    expect(auditEvents.filter(({ action }) => action === "checkInReservation")).toHaveLength(1);
  });

  it("and a guest's cancellation have one winner", async () => {
    const reservationId = await bookConfirmedTable();
    const options = buildClockOptions("2027-01-16 20:00");
    const outcomes = await countOutcomes([
      cancelReservation(guest, reservationId, options),
      checkIn({ reservationId }, options),
    ]);
    const { status } = await readReservation(reservationId);
    const lockCount = await countDocuments("tableAvailability");
    expect([
      { status: "cancelled", lockCount: 0, outcomes: { accepted: 1, reservationCancelled: 1 } },
      { status: "seated", lockCount: 1, outcomes: { accepted: 1, wrongStatus: 1 } },
    ]).toContainEqual({ status, lockCount, outcomes });
  });

  it("is never undone by a concurrent sweep", async () => {
    const reservationIds = [
      await bookConfirmedTable(guest),
      await bookConfirmedTable(guest, { tableId: "T1" }),
      await bookConfirmedTable(otherGuest, { tableId: "T2" }),
    ];
    const options = buildClockOptions("2027-01-17 00:00");
    await Promise.all([
      sweepReservations({ database: server.database, ...options }),
      ...reservationIds.map((reservationId) => checkIn({ reservationId }, options)),
    ]);
    const readStatuses = async (path) =>
      (await server.readCollection(path)).map(({ status }) => status);
    expect(await readStatuses("reservations")).toEqual(["seated", "seated", "seated"]);
    expect(await readStatuses("tableAvailability")).toEqual(["reserved", "reserved", "reserved"]);
  });
});
