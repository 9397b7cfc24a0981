import { doorHost, guest, manager, otherGuest, parseBakuTime } from "../support/clubFixture.js";
import { getErrorCode, setUpTestServer } from "../support/createTestServer.js";
import {
  buildClockOptions,
  createReservationRequests,
  T12_AVAILABILITY_PATH,
} from "../support/reservationRequests.js";

const server = setUpTestServer();
const {
  bookSeatedTable,
  bookTable,
  cancelReservation,
  holdTable,
  readReservation,
  setTableBlocked,
  updateSettings,
} = createReservationRequests(server);

describe("moveReservation", () => {
  const moveReservation = (reservationId, tableId) =>
    server.callOperation("moveReservation", doorHost, { reservationId, tableId });

  it("copies the new table onto the reservation", async () => {
    const reservationId = await bookSeatedTable();
    await moveReservation(reservationId, "V1");
    expect(await readReservation(reservationId)).toMatchObject({
      status: "seated",
      tableId: "V1",
      tableKind: "vip",
      minSpend: 90000,
    });
  });

  it("frees the old table and reserves the new one", async () => {
    const reservationId = await bookTable();
    await moveReservation(reservationId, "T2");
    expect(await server.readCollection("tableAvailability")).toMatchObject([
      { tableId: "T2", status: "reserved", reservationId },
    ]);
  });

  it("refuses a reserved table", async () => {
    await bookTable(otherGuest, { tableId: "T2" });
    expect(await getErrorCode(moveReservation(await bookTable(), "T2"))).toBe("tableTaken");
  });

  it("refuses a table that is too small", async () => {
    const request = moveReservation(await bookTable(guest, { guests: 6 }), "T1");
    expect(await getErrorCode(request)).toBe("invalidPartySize");
  });

  it("keeps the table when it is replayed", async () => {
    const reservationId = await bookTable();
    await moveReservation(reservationId, "T12");
    expect(await server.readDocument(T12_AVAILABILITY_PATH)).toMatchObject({ reservationId });
  });
});

describe("seatWalkIn", () => {
  const seatWalkIn = () =>
    server.callOperation(
      "seatWalkIn",
      doorHost,
      { clientRequestId: "request-1", tableId: "T12", guests: 3, guestName: "Anar" },
      buildClockOptions("2027-01-17 00:40"),
    );

  it("seats the party tonight, with booking switched off", async () => {
    await updateSettings({ mobileReservationEnabled: false });
    const { reservationId } = await seatWalkIn();
    expect(await readReservation(reservationId)).toMatchObject({
      status: "seated",
      userId: null,
      businessDate: "2027-01-16",
      startAt: parseBakuTime("2027-01-17 00:30"),
      checkedInAt: parseBakuTime("2027-01-17 00:40"),
      total: 0,
    });
  });

  it("returns the same reservation on a replay", async () => {
    expect(await seatWalkIn()).toEqual(await seatWalkIn());
  });

  it("refuses a reserved table", async () => {
    await bookTable();
    expect(await getErrorCode(seatWalkIn())).toBe("tableTaken");
  });
});

describe("setTableBlocked", () => {
  it("stops a guest from booking the date", async () => {
    await setTableBlocked("T12", true);
    expect(await getErrorCode(bookTable(guest))).toBe("tableUnavailable");
  });

  it("replaces a hold", async () => {
    await holdTable(guest, "T12");
    await setTableBlocked("T12", true);
    expect(await getErrorCode(bookTable(guest))).toBe("tableUnavailable");
  });

  it("frees the table when the block is lifted", async () => {
    await setTableBlocked("T12", true);
    await setTableBlocked("T12", false);
    expect(await server.readDocument(T12_AVAILABILITY_PATH)).toBeNull();
  });

  it("outlasts an admin's booking over it", async () => {
    await setTableBlocked("T12", true);
    await cancelReservation(manager, await bookTable(manager));
    expect(await server.readDocument(T12_AVAILABILITY_PATH)).toMatchObject({
      status: "unavailable",
      isBlocked: true,
      reservationId: null,
    });
  });

  it.each([true, false])("keeps a reservation when isBlocked is set to %s", async (isBlocked) => {
    const reservationId = await bookTable();
    await setTableBlocked("T12", !isBlocked);
    await setTableBlocked("T12", isBlocked);
    expect(await server.readDocument(T12_AVAILABILITY_PATH)).toMatchObject({
      status: "reserved",
      reservationId,
      isBlocked,
    });
  });

  it("refuses a past date", async () => {
    const request = setTableBlocked("T12", true, buildClockOptions("2027-01-17 12:00"));
    expect(await getErrorCode(request)).toBe("datePassed");
  });
});
