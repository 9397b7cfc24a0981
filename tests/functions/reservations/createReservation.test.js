import { guest, manager, otherGuest, toIsoTime } from "../support/clubFixture.js";
import { getErrorCode, setUpTestServer } from "../support/createTestServer.js";
import {
  createReservationRequests,
  getRefusal,
  T12_AVAILABILITY_PATH,
} from "../support/reservationRequests.js";

const server = setUpTestServer();
const { bookTable, cancelReservation, readReservation, updateDocument, updateSettings } =
  createReservationRequests(server);

const TWO_PLATTERS = [{ menuItemId: "platter", qty: 2 }];

describe("a new reservation", () => {
  it("starts pending with copies of the guest, the table and the hall", async () => {
    expect(await readReservation(await bookTable(guest, { note: " Birthday " }))).toMatchObject({
      status: "pending",
      userId: "leyla",
      guestName: "Leyla Məmmədova",
      guestPhone: "+994501234567",
      note: "Birthday",
      businessDate: "2027-01-16",
      tableLabel: "T12",
      tableSeats: 6,
      minSpend: 25000,
      hall: { name: "Main" },
      barcode: null,
    });
  });

  it("starts confirmed with autoConfirm", async () => {
    await updateSettings({ autoConfirm: true });
    expect((await readReservation(await bookTable())).status).toBe("confirmed");
  });

  it("has a QR token and an entry code without look-alike characters", async () => {
    expect(await readReservation(await bookTable())).toMatchObject({
      qrToken: expect.stringMatching(/^[\w-]{24}$/),
      entryCode: expect.stringMatching(/^[ACDEFHJKMNPRTWXY3479]{6}$/),
    });
  });

  it("reserves the table with no personal data", async () => {
    const reservationId = await bookTable();
    expect(await server.readDocument(T12_AVAILABILITY_PATH)).toEqual({
      id: "2027-01-16_T12",
      businessDate: "2027-01-16",
      tableId: "T12",
      status: "reserved",
      reservationId,
      holdId: null,
      expiresAt: null,
      isBlocked: false,
    });
  });

  it("treats a null optional field as absent", async () => {
    const fields = { note: null, memberCardId: null, expectedTotal: null, discount: null };
    expect(await getErrorCode(bookTable(guest, fields))).toBe("accepted");
  });
});

describe("totals", () => {
  it.each([
    [5000, 2, { subtotal: 10000, serviceCharge: 1000, total: 11000 }],
    [4015, 1, { subtotal: 4015, serviceCharge: 402, total: 4417 }],
    [1335, 3, { subtotal: 4005, serviceCharge: 401, total: 4406 }],
  ])("prices %d qəpik times %d from the menu", async (price, qty, expectedTotals) => {
    await updateDocument("menuItems/platter", { price });
    const orderLines = [{ menuItemId: "platter", qty, unitPrice: 1 }];
    const reservationId = await bookTable(guest, { orderLines });
    expect(await readReservation(reservationId)).toMatchObject(expectedTotals);
  });

  it("books nothing and returns the new totals when expectedTotal is stale", async () => {
    const request = bookTable(guest, { orderLines: TWO_PLATTERS, expectedTotal: 9900 });
    expect((await getRefusal(request)).details).toMatchObject({
      errorCode: "totalChanged",
      data: { subtotal: 10000, serviceCharge: 1000, total: 11000 },
    });
    expect(await server.readCollection("reservations")).toEqual([]);
  });

  it.each(["vintage", "missing"])("names the unavailable menu item %s", async (menuItemId) => {
    const request = bookTable(guest, { orderLines: [{ menuItemId, qty: 1 }] });
    expect((await getRefusal(request)).details).toMatchObject({
      errorCode: "menuItemUnavailable",
      data: { menuItemIds: [menuItemId] },
    });
  });
});

describe("conflicts", () => {
  it.each([otherGuest, manager])("refuses role $role later on a booked night", async (caller) => {
    await bookTable();
    const request = bookTable(caller, { startAt: toIsoTime("2027-01-17 01:00") });
    expect(await getRefusal(request)).toMatchObject({
      code: "already-exists",
      details: { errorCode: "tableTaken" },
    });
  });

  it("accepts the same table on the next night", async () => {
    await bookTable();
    const request = bookTable(otherGuest, { startAt: toIsoTime("2027-01-17 23:00") });
    expect(await getErrorCode(request)).toBe("accepted");
  });

  it.each([
    ["az", "T12 masası həmin gecəyə artıq rezerv edilib. Başqa masa seçin."],
    ["en", "Table T12 is already booked for that night. Please choose another table."],
    ["ru", "Стол T12 на эту ночь уже забронирован. Выберите другой стол."],
  ])("explains a conflict in %s", async (language, expectedDetail) => {
    await bookTable();
    const refusal = await getRefusal(bookTable(otherGuest, { language }));
    expect(refusal.details.detail).toBe(expectedDetail);
  });

  it("refuses a guest an unavailable table", async () => {
    expect(await getErrorCode(bookTable(guest, { tableId: "T13" }))).toBe("tableUnavailable");
  });

  it("lets an admin book an unavailable table", async () => {
    expect(await getErrorCode(bookTable(manager, { tableId: "T13" }))).toBe("accepted");
  });

  it("refuses an unknown table", async () => {
    expect(await getErrorCode(bookTable(guest, { tableId: "T99" }))).toBe("tableNotFound");
  });
});

describe("replay", () => {
  const request = { clientRequestId: "request-1" };

  it("returns the same id after booking is switched off", async () => {
    const reservationId = await bookTable(guest, request);
    await updateSettings({ mobileReservationEnabled: false });
    expect(await bookTable(guest, request)).toBe(reservationId);
  });

  it("returns the same id with isReplayOnly", async () => {
    const reservationId = await bookTable(guest, request);
    expect(await bookTable(guest, { ...request, isReplayOnly: true })).toBe(reservationId);
  });

  it("refuses a first attempt with isReplayOnly", async () => {
    const attempt = bookTable(guest, { ...request, isReplayOnly: true });
    expect(await getErrorCode(attempt)).toBe("requestNotReceived");
  });

  it("does not revive a cancelled reservation", async () => {
    await cancelReservation(guest, await bookTable(guest, request));
    await bookTable(guest, request);
    expect(await server.readDocument(T12_AVAILABILITY_PATH)).toBeNull();
  });

  it("keeps two users with one clientRequestId apart", async () => {
    await bookTable(guest, request);
    expect(await getErrorCode(bookTable(otherGuest, request))).toBe("tableTaken");
  });
});
