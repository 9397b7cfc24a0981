import { sweepReservations } from "../../../functions/src/reservations/closeReservations.js";
import { writeDocuments } from "../support/clubFixture.js";
import { setUpTestServer } from "../support/createTestServer.js";
import {
  buildClockOptions,
  createReservationRequests,
  T12_AVAILABILITY_PATH,
} from "../support/reservationRequests.js";

const server = setUpTestServer();
const { bookConfirmedTable, bookSeatedTable, bookTable, readReservation, setTableBlocked } =
  createReservationRequests(server);

const sweepAtMidnight = (offsetMs) =>
  sweepReservations({
    database: server.database,
    ...buildClockOptions("2027-01-17 00:00", offsetMs),
  });

describe("sweepReservations", () => {
  it.each([
    [-1, "confirmed"],
    [0, "noShow"],
  ])("leaves a party that is an hour and %d ms late %s", async (offsetMs, expectedStatus) => {
    const reservationId = await bookConfirmedTable();
    await sweepAtMidnight(offsetMs);
    expect((await readReservation(reservationId)).status).toBe(expectedStatus);
  });

  it("makes a no-show's table unavailable", async () => {
    await bookConfirmedTable();
    await sweepAtMidnight();
    expect((await server.readDocument(T12_AVAILABILITY_PATH)).status).toBe("unavailable");
  });

  it("leaves a no-show's table for an admin to free", async () => {
    await bookConfirmedTable();
    await sweepAtMidnight();
    await setTableBlocked("T12", false);
    expect(await server.readDocument(T12_AVAILABILITY_PATH)).toBeNull();
  });

  it("cancels a pending reservation and frees its table", async () => {
    const reservationId = await bookTable();
    await sweepAtMidnight();
    expect(await readReservation(reservationId)).toMatchObject({
      status: "cancelled",
      cancelledBy: "system",
    });
    expect(await server.readDocument(T12_AVAILABILITY_PATH)).toBeNull();
  });

  it("leaves a seated party alone", async () => {
    await bookSeatedTable();
    expect(await sweepAtMidnight()).toBe(0);
  });

  it("clears a backlog of several pages in one run", async () => {
    const reservations = Array.from({ length: 120 }, (_, index) => ({
      id: `reservation${index}`,
      tableId: `table${index}`,
      userId: null,
      status: "confirmed",
      businessDate: "2027-01-10",
      startAt: new Date("2027-01-10T19:00:00Z"),
    }));
    await writeDocuments(server.database, { reservations });
    expect(await sweepAtMidnight()).toBe(120);
  });
});
