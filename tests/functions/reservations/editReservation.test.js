import { doorHost, guest, parseBakuTime, toIsoTime } from "../support/clubFixture.js";
import { getErrorCode, setUpTestServer } from "../support/createTestServer.js";
import { buildClockOptions, createReservationRequests } from "../support/reservationRequests.js";

const server = setUpTestServer();
const { bookTable, cancelReservation, readReservation, updateDocument, updateSettings } =
  createReservationRequests(server);

let reservationId;

beforeEach(async () => {
  reservationId = await bookTable(guest, { orderLines: [{ menuItemId: "platter", qty: 2 }] });
});

describe("updateGuestCount", () => {
  const updateGuestCount = (guests, options) =>
    server.callOperation("updateGuestCount", guest, { reservationId, guests }, options);

  it("stores a count that fits, even after the cancellation deadline", async () => {
    await updateGuestCount(6, buildClockOptions("2027-01-16 22:30"));
    expect((await readReservation(reservationId)).guests).toBe(6);
  });

  it("refuses more guests than seats", async () => {
    expect(await getErrorCode(updateGuestCount(7))).toBe("invalidPartySize");
  });

  it("refuses a cancelled reservation", async () => {
    await cancelReservation(guest, reservationId);
    expect(await getErrorCode(updateGuestCount(5))).toBe("wrongStatus");
  });
});

describe("changeArrivalTime", () => {
  const changeArrivalTime = (caller, startTime, options) => {
    const request = { reservationId, startAt: toIsoTime(startTime) };
    return server.callOperation("changeArrivalTime", caller, request, options);
  };

  it("moves the start within the night", async () => {
    await changeArrivalTime(guest, "2027-01-17 01:00");
    expect((await readReservation(reservationId)).startAt).toBe(parseBakuTime("2027-01-17 01:00"));
  });

  it.each([
    ["2027-01-17 23:00", "differentNight"],
    ["2027-01-17 04:00", "outsideOpeningHours"],
  ])("refuses a guest's %s with %s", async (startTime, expectedErrorCode) => {
    expect(await getErrorCode(changeArrivalTime(guest, startTime))).toBe(expectedErrorCode);
  });

  it.each([
    [0, "accepted"],
    [1, "deadlinePassed"],
  ])("answers a guest %d ms after the deadline with %s", async (offsetMs, expectedOutcome) => {
    const options = buildClockOptions("2027-01-16 21:00", offsetMs);
    const request = changeArrivalTime(guest, "2027-01-17 01:00", options);
    expect(await getErrorCode(request)).toBe(expectedOutcome);
  });

  it("accepts the replay of a change that moved the deadline into the past", async () => {
    const options = buildClockOptions("2027-01-16 20:30");
    await changeArrivalTime(guest, "2027-01-16 22:00", options);
    const replay = changeArrivalTime(guest, "2027-01-16 22:00", options);
    expect(await getErrorCode(replay)).toBe("accepted");
  });

  it("binds an admin by neither the deadline nor the hours", async () => {
    const request = changeArrivalTime(
      doorHost,
      "2027-01-17 05:00",
      buildClockOptions("2027-01-16 23:30"),
    );
    expect(await getErrorCode(request)).toBe("accepted");
  });
});

describe("updatePreOrder", () => {
  const THREE_PLATTERS = [{ menuItemId: "platter", qty: 3 }];

  const updatePreOrder = (fields, options) =>
    server.callOperation("updatePreOrder", guest, { reservationId, ...fields }, options);

  it("replaces the lines and the totals", async () => {
    await updatePreOrder({ orderLines: [{ menuItemId: "prosecco", qty: 1 }] });
    expect(await readReservation(reservationId)).toMatchObject({
      orderLines: [{ name: "Prosecco", qty: 1, unitPrice: 9000 }],
      total: 9900,
    });
  });

  it("keeps the copied price and percentage", async () => {
    await updateDocument("menuItems/platter", { price: 8000 });
    await updateSettings({ serviceChargePct: 15 });
    await updatePreOrder({ orderLines: THREE_PLATTERS });
    expect((await readReservation(reservationId)).total).toBe(16500);
  });

  it("keeps the club's discount", async () => {
    await updateDocument(`reservations/${reservationId}`, { discount: 1500 });
    await updatePreOrder({ orderLines: THREE_PLATTERS });
    expect((await readReservation(reservationId)).total).toBe(15000);
  });

  it("refuses a stale expectedTotal", async () => {
    const request = updatePreOrder({ orderLines: THREE_PLATTERS, expectedTotal: 11000 });
    expect(await getErrorCode(request)).toBe("totalChanged");
  });

  it.each([
    [0, "accepted"],
    [1, "deadlinePassed"],
  ])("answers a guest %d ms after the deadline with %s", async (offsetMs, expectedOutcome) => {
    const request = updatePreOrder(
      { orderLines: [] },
      buildClockOptions("2027-01-16 21:00", offsetMs),
    );
    expect(await getErrorCode(request)).toBe(expectedOutcome);
  });
});
