import { guest, manager, otherGuest } from "../support/clubFixture.js";
import { getErrorCode, setUpTestServer } from "../support/createTestServer.js";
import {
  buildClockOptions,
  createReservationRequests,
  T12_AVAILABILITY_PATH,
} from "../support/reservationRequests.js";

const server = setUpTestServer();
const { bookTable, holdTable, setTableBlocked, updateSettings } = createReservationRequests(server);

const releaseHold = (caller, { holdId }, options) =>
  server.callOperation("releaseTableHold", caller, { holdId }, options);

const readHeldTableIds = async () =>
  (await server.readCollection("tableAvailability")).map(({ tableId }) => tableId);

describe("holdTable", () => {
  it("holds the table for five minutes", async () => {
    const { holdId, expiresAt } = await holdTable(guest, "T12");
    expect(expiresAt).toBe("2027-01-16T11:05:00.000Z");
    expect(await server.readDocument(T12_AVAILABILITY_PATH)).toMatchObject({
      status: "held",
      holdId,
    });
  });

  it("returns the running hold instead of extending it", async () => {
    const hold = await holdTable(guest, "T12");
    expect(await holdTable(guest, "T12", buildClockOptions("2027-01-16 15:04"))).toEqual(hold);
  });

  it("releases the guest's previous hold", async () => {
    await holdTable(guest, "T12");
    await holdTable(guest, "T1");
    expect(await readHeldTableIds()).toEqual(["T1"]);
  });

  it("keeps the previous hold when the new table is taken", async () => {
    await holdTable(guest, "T12");
    await bookTable(otherGuest, { tableId: "T1" });
    expect(await getErrorCode(holdTable(guest, "T1"))).toBe("tableTaken");
    expect((await server.readDocument(T12_AVAILABILITY_PATH)).status).toBe("held");
  });

  it("refuses while booking is switched off", async () => {
    await updateSettings({ mobileReservationEnabled: false });
    expect(await getErrorCode(holdTable(guest, "T12"))).toBe("bookingDisabled");
  });

  it("refuses a guest who could not book another table that night", async () => {
    await updateSettings({ maxTablesPerGuest: 1 });
    await bookTable(guest);
    expect(await getErrorCode(holdTable(guest, "T1"))).toBe("tooManyReservations");
  });

  it("gives an admin no hold on a blocked table", async () => {
    await setTableBlocked("T12", true);
    expect(await holdTable(manager, "T12")).toEqual({ holdId: null, expiresAt: null });
  });
});

describe("booking a held table", () => {
  beforeEach(() => holdTable(guest, "T12"));

  it("succeeds for the holder", async () => {
    expect(await getErrorCode(bookTable(guest))).toBe("accepted");
  });

  it("succeeds for the holder after the hold lapses", async () => {
    expect(await getErrorCode(bookTable(guest, {}, buildClockOptions("2027-01-16 15:20")))).toBe(
      "accepted",
    );
  });

  it.each([
    [-1, "tableHeld"],
    [0, "accepted"],
  ])("answers another guest %d ms after expiry with %s", async (offsetMs, expectedOutcome) => {
    const request = bookTable(otherGuest, {}, buildClockOptions("2027-01-16 15:05", offsetMs));
    expect(await getErrorCode(request)).toBe(expectedOutcome);
  });

  it("gives the holder a conflict after an admin books over the hold", async () => {
    await bookTable(manager);
    expect(await getErrorCode(bookTable(guest))).toBe("tableTaken");
  });
});

describe("hold limit", () => {
  const useFifteenMinutes = async (tableIds) => {
    for (const [index, tableId] of tableIds.entries()) {
      await holdTable(guest, tableId, buildClockOptions("2027-01-16 15:00", index * 300_000));
    }
  };

  it.each([
    ["renewing", ["T12", "T12", "T12"]],
    ["switching tables", ["T12", "T1", "T2"]],
  ])("stops %s after fifteen minutes", async (_, tableIds) => {
    await useFifteenMinutes(tableIds);
    const request = holdTable(guest, "T12", buildClockOptions("2027-01-16 15:15"));
    expect(await getErrorCode(request)).toBe("holdLimitReached");
  });

  it("counts holds that were released just before expiry", async () => {
    for (const startTime of ["2027-01-16 15:00", "2027-01-16 15:05", "2027-01-16 15:10"]) {
      const hold = await holdTable(guest, "T12", buildClockOptions(startTime));
      await releaseHold(guest, hold, buildClockOptions(startTime, 299_000));
    }
    const request = holdTable(guest, "T12", buildClockOptions("2027-01-16 15:15"));
    expect(await getErrorCode(request)).toBe("holdLimitReached");
  });

  it("lets a guest compare several tables briefly", async () => {
    for (const [index, tableId] of ["T1", "T2", "T3", "V1", "T12"].entries()) {
      await holdTable(guest, tableId, buildClockOptions("2027-01-16 15:00", index * 30_000));
    }
    expect(await readHeldTableIds()).toEqual(["T12"]);
  });

  it.each([
    [-1, "holdLimitReached"],
    [0, "accepted"],
  ])("answers %d ms after the first hold is an hour old with %s", async (offsetMs, outcome) => {
    await useFifteenMinutes(["T12", "T12", "T12"]);
    const request = holdTable(guest, "T12", buildClockOptions("2027-01-16 16:05", offsetMs));
    expect(await getErrorCode(request)).toBe(outcome);
  });

  it("does not stop the guest from booking", async () => {
    await useFifteenMinutes(["T12", "T12", "T12"]);
    expect(await getErrorCode(bookTable(guest, {}, buildClockOptions("2027-01-16 15:16")))).toBe(
      "accepted",
    );
  });
});

describe("releaseTableHold", () => {
  it("frees the table", async () => {
    await releaseHold(guest, await holdTable(guest, "T12"));
    expect(await readHeldTableIds()).toEqual([]);
  });

  it("ignores another guest's holdId", async () => {
    await releaseHold(otherGuest, await holdTable(guest, "T12"));
    expect(await readHeldTableIds()).toEqual(["T12"]);
  });

  it("leaves the reservation that the hold became", async () => {
    const hold = await holdTable(guest, "T12");
    await bookTable(guest);
    await releaseHold(guest, hold);
    expect((await server.readDocument(T12_AVAILABILITY_PATH)).status).toBe("reserved");
  });

  it("leaves the hold that replaced a lapsed one", async () => {
    const options = buildClockOptions("2027-01-16 15:06");
    const lapsedHold = await holdTable(guest, "T12");
    const { holdId } = await holdTable(otherGuest, "T12", options);
    await releaseHold(guest, lapsedHold, options);
    expect(await server.readDocument(T12_AVAILABILITY_PATH)).toMatchObject({ holdId });
  });
});
