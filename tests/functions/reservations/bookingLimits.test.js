import { guest, manager, root, toIsoTime } from "../support/clubFixture.js";
import { getErrorCode, setUpTestServer } from "../support/createTestServer.js";
import {
  buildClockOptions,
  createReservationRequests,
  SATURDAY,
} from "../support/reservationRequests.js";

const server = setUpTestServer();
const { bookTable, cancelReservation, readReservation, updateSettings } =
  createReservationRequests(server);

const getBookingOutcome = (caller, startTime, options) =>
  getErrorCode(bookTable(caller, { startAt: toIsoTime(startTime) }, options));

describe("start time", () => {
  it.each([
    ["2027-01-16 22:00", "accepted"],
    ["2027-01-17 00:00", "accepted"],
    ["2027-01-17 03:30", "accepted"],
    ["2027-01-16 21:30", "outsideOpeningHours"],
    ["2027-01-17 04:00", "outsideOpeningHours"],
    ["2027-01-17 05:00", "outsideOpeningHours"],
    ["2027-01-16 23:15", "startTimeNotOnSlot"],
    ["2027-01-15 23:00", "startTimePassed"],
  ])("answers a guest's %s with %s", async (startTime, expectedOutcome) => {
    expect(await getBookingOutcome(guest, startTime)).toBe(expectedOutcome);
  });

  it.each(["2027-01-17 11:30", "2027-01-17 12:00"])(
    "accepts a guest's %s with hours from 12 to 12",
    async (startTime) => {
      await updateSettings({ openHour: 12, closeHour: 12 });
      expect(await getBookingOutcome(guest, startTime)).toBe("accepted");
    },
  );

  it("puts an admin's 05:00 on the night before", async () => {
    const reservationId = await bookTable(root, { startAt: toIsoTime("2027-01-17 05:00") });
    expect(await readReservation(reservationId)).toMatchObject({ businessDate: "2027-01-16" });
  });

  it("lets an admin take the half hour in progress", async () => {
    const options = buildClockOptions("2027-01-16 23:29");
    expect(await getBookingOutcome(manager, "2027-01-16 23:00", options)).toBe("accepted");
  });

  it("stores the instant whatever zone the request is written in", async () => {
    const reservationId = await bookTable(guest, { startAt: "2027-01-16T23:30:00.000+03:00" });
    const { startAt } = await readReservation(reservationId);
    expect(new Date(startAt).toISOString()).toBe("2027-01-16T20:30:00.000Z");
  });
});

describe("date", () => {
  const afterMidnight = buildClockOptions("2027-01-17 01:00");

  it("accepts the small hours of the fourteenth night ahead", async () => {
    expect(await getBookingOutcome(guest, "2027-01-31 01:00", afterMidnight)).toBe("accepted");
  });

  it.each([guest, manager])("refuses the fifteenth night to role $role", async (caller) => {
    expect(await getBookingOutcome(caller, "2027-01-31 22:00", afterMidnight)).toBe("tooFarAhead");
  });

  it("refuses a guest after midnight on a closed date", async () => {
    await updateSettings({ closedDates: [SATURDAY] });
    expect(await getBookingOutcome(guest, "2027-01-17 01:00")).toBe("clubClosed");
  });

  it("lets an admin book a closed date", async () => {
    await updateSettings({ closedDates: [SATURDAY] });
    expect(await getBookingOutcome(manager, "2027-01-16 23:00")).toBe("accepted");
  });
});

describe("party size", () => {
  it.each([
    ["T12", 6, "accepted"],
    ["T12", 7, "invalidPartySize"],
    ["T12", 0, "invalidInput"],
    ["T12", 2.5, "invalidInput"],
    ["V1", 8, "accepted"],
    ["V1", 9, "invalidPartySize"],
  ])("answers %s for %d with %s", async (tableId, guests, expectedOutcome) => {
    expect(await getErrorCode(bookTable(guest, { tableId, guests }))).toBe(expectedOutcome);
  });

  it("binds an admin too", async () => {
    expect(await getErrorCode(bookTable(manager, { guests: 7 }))).toBe("invalidPartySize");
  });
});

describe("booking switch", () => {
  it.each([guest, manager])("refuses role $role while it is off", async (caller) => {
    await updateSettings({ mobileReservationEnabled: false });
    expect(await getErrorCode(bookTable(caller))).toBe("bookingDisabled");
  });
});

describe("tables per guest", () => {
  let firstReservationId;

  beforeEach(async () => {
    await updateSettings({ maxTablesPerGuest: 1 });
    firstReservationId = await bookTable(guest, { tableId: "T1" });
  });

  it("refuses one more on the same night", async () => {
    expect(await getErrorCode(bookTable(guest))).toBe("tooManyReservations");
  });

  it("counts each night separately", async () => {
    expect(await getBookingOutcome(guest, "2027-01-17 23:00")).toBe("accepted");
  });

  it("does not count a cancelled reservation", async () => {
    await cancelReservation(guest, firstReservationId);
    expect(await getErrorCode(bookTable(guest))).toBe("accepted");
  });

  it("applies when an admin books for the member", async () => {
    const request = bookTable(manager, { memberCardId: "leyla-card" });
    expect(await getErrorCode(request)).toBe("tooManyReservations");
  });

  it("does not limit an admin's own reservations", async () => {
    await bookTable(manager, { tableId: "T2" });
    expect(await getErrorCode(bookTable(manager))).toBe("accepted");
  });
});

describe("booking rate", () => {
  beforeEach(async () => {
    for (let index = 0; index < 20; index += 1) {
      await cancelReservation(guest, await bookTable(guest));
    }
  });

  it("refuses the twenty-first booking within an hour", async () => {
    const request = bookTable(guest, {}, buildClockOptions("2027-01-16 16:00", -1));
    expect(await getErrorCode(request)).toBe("bookingLimitReached");
  });

  it("accepts it an hour later", async () => {
    expect(await getErrorCode(bookTable(guest, {}, buildClockOptions("2027-01-16 16:00")))).toBe(
      "accepted",
    );
  });
});
