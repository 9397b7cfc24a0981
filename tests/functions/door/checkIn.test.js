import { sweepReservations } from "../../../functions/src/reservations/closeReservations.js";
import {
  doorHost,
  guest,
  manager,
  otherGuest,
  parseBakuTime,
  toIsoTime,
} from "../support/clubFixture.js";
import { getErrorCode, setUpTestServer } from "../support/createTestServer.js";
import {
  buildClockOptions,
  createReservationRequests,
  getRefusal,
  T12_AVAILABILITY_PATH,
} from "../support/reservationRequests.js";

const server = setUpTestServer();
const {
  bookConfirmedTable,
  bookTable,
  cancelReservation,
  checkIn,
  readReservation,
  updateDocument,
} = createReservationRequests(server);

let reservationId;
let qrToken;

beforeEach(async () => {
  reservationId = await bookConfirmedTable();
  ({ qrToken } = await readReservation(reservationId));
});

const changeFields = (fields) => updateDocument(`reservations/${reservationId}`, fields);

const readStatus = async () => (await readReservation(reservationId)).status;

describe("checkInReservation", () => {
  it("seats the party of a scanned QR", async () => {
    expect(await checkIn({ scannedCode: qrToken })).toEqual({ reservationId });
    expect(await readReservation(reservationId)).toMatchObject({
      status: "seated",
      checkedInAt: parseBakuTime("2027-01-16 23:05"),
    });
  });

  it("answers a second scan with the time of the first", async () => {
    await checkIn({ scannedCode: qrToken });
    const refusal = await getRefusal(
      checkIn({ scannedCode: qrToken }, buildClockOptions("2027-01-16 23:20")),
    );
    expect(refusal.details).toMatchObject({
      errorCode: "alreadyCheckedIn",
      detail: "Already in since 23:05.",
      data: { reservationId },
    });
  });

  it("accepts a replay of the same request", async () => {
    const request = { scannedCode: qrToken, clientRequestId: "request-1" };
    await checkIn(request);
    expect(await checkIn(request, buildClockOptions("2027-01-16 23:06"))).toEqual({
      reservationId,
    });
  });

  it("refuses the QR of a cancelled reservation", async () => {
    await cancelReservation(guest, reservationId);
    expect(await getErrorCode(checkIn({ scannedCode: qrToken }))).toBe("reservationCancelled");
  });

  it.each([
    ["2027-01-16 11:59", "wrongNight"],
    ["2027-01-16 12:00", "accepted"],
    ["2027-01-17 11:59", "accepted"],
    ["2027-01-17 12:00", "wrongNight"],
  ])("answers a scan at %s with %s", async (scanTime, expectedOutcome) => {
    expect(await getErrorCode(checkIn({ reservationId }, buildClockOptions(scanTime)))).toBe(
      expectedOutcome,
    );
  });

  it.each([
    [false, "notConfirmed"],
    [true, "accepted"],
  ])("answers a pending party with confirmsPending %s as %s", async (confirmsPending, outcome) => {
    await changeFields({ status: "pending" });
    expect(await getErrorCode(checkIn({ reservationId, confirmsPending }))).toBe(outcome);
  });

  it.each([
    ["2027-01-17 02:00", "billPaid"],
    ["2027-01-17 23:00", "wrongNight"],
  ])("answers a barcode at %s with %s", async (scanTime, expectedErrorCode) => {
    await changeFields({ status: "billCompleted", barcode: "123456789012" });
    const request = checkIn({ scannedCode: "1234 5678 9012" }, buildClockOptions(scanTime));
    expect(await getErrorCode(request)).toBe(expectedErrorCode);
  });

  it.each(["AAAAAA", "000000000000", "https://example.com/menu"])(
    "answers %s as unknown",
    async (scannedCode) => {
      expect(await getErrorCode(checkIn({ scannedCode }))).toBe("unknownCode");
    },
  );

  it("needs a code or a reservationId", async () => {
    expect(await getErrorCode(checkIn({}))).toBe("invalidInput");
  });
});

describe("entry codes", () => {
  const bookWithSameCode = async (overrides) => {
    const otherId = await bookConfirmedTable(otherGuest, overrides);
    await updateDocument(`reservations/${otherId}`, { entryCode: "K7M4XP" });
  };

  beforeEach(() => changeFields({ entryCode: "K7M4XP" }));

  it.each(["K7M4XP", " k7m 4xp ", "k7m-4XP"])("accepts %j", async (scannedCode) => {
    expect(await checkIn({ scannedCode })).toEqual({ reservationId });
  });

  it("prefers tonight's reservation to another night's with the same code", async () => {
    await bookWithSameCode({ startAt: toIsoTime("2027-01-17 23:00") });
    expect(await checkIn({ scannedCode: "K7M4XP" })).toEqual({ reservationId });
  });

  it("seats nobody when two of tonight's reservations share the code", async () => {
    await bookWithSameCode({ tableId: "T1" });
    expect(await getErrorCode(checkIn({ scannedCode: "K7M4XP" }))).toBe("ambiguousCode");
  });
});

describe("a no-show", () => {
  const lateArrival = buildClockOptions("2027-01-17 00:20");

  beforeEach(() => sweepReservations({ database: server.database, ...lateArrival }));

  it("gets the table back on check-in", async () => {
    await checkIn({ reservationId }, lateArrival);
    expect(await server.readDocument(T12_AVAILABILITY_PATH)).toMatchObject({
      status: "reserved",
      reservationId,
    });
  });

  it("is refused once the table has another party", async () => {
    await bookTable(manager, { startAt: toIsoTime("2027-01-17 00:30") }, lateArrival);
    expect((await getRefusal(checkIn({ reservationId }, lateArrival))).details).toMatchObject({
      errorCode: "tableTaken",
      data: { reservationId },
    });
  });
});

describe("undoCheckIn", () => {
  const buildRequest = () => ({ reservationId, clientRequestId: "request-1" });
  const undoCheckIn = () => server.callOperation("undoCheckIn", doorHost, { reservationId });

  beforeEach(() => checkIn(buildRequest()));

  it("returns the reservation to confirmed", async () => {
    await undoCheckIn();
    expect(await readReservation(reservationId)).toMatchObject({
      status: "confirmed",
      checkedInAt: null,
    });
  });

  it("allows a new scan", async () => {
    await undoCheckIn();
    await checkIn({ scannedCode: qrToken });
    expect(await readStatus()).toBe("seated");
  });

  it("is not reverted by a late replay of the check-in", async () => {
    await undoCheckIn();
    await checkIn(buildRequest());
    expect(await readStatus()).toBe("confirmed");
  });

  it("refuses a paid bill", async () => {
    await changeFields({ status: "billCompleted" });
    expect(await getErrorCode(undoCheckIn())).toBe("wrongStatus");
  });
});
