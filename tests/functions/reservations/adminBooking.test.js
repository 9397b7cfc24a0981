import { doorHost, guest, manager } from "../support/clubFixture.js";
import { getErrorCode, setUpTestServer } from "../support/createTestServer.js";
import { createReservationRequests } from "../support/reservationRequests.js";

const server = setUpTestServer();
const { bookConfirmedTable, bookTable, cancelReservation, readReservation, updateDocument } =
  createReservationRequests(server);

describe("booking with a member card", () => {
  it("gives the reservation to the card's owner", async () => {
    const reservationId = await bookTable(doorHost, { memberCardId: "leyla-card" });
    expect(await readReservation(reservationId)).toMatchObject({
      userId: "leyla",
      guestName: "Leyla Məmmədova",
      memberCardNumber: "9940120077334821",
      createdBy: "door",
    });
  });

  it("lets a guest use their own card", async () => {
    expect(await getErrorCode(bookTable(guest, { memberCardId: "leyla-card" }))).toBe("accepted");
  });

  it("refuses a blocked card", async () => {
    await updateDocument("memberCards/leyla-card", { blocked: true });
    const request = bookTable(manager, { memberCardId: "leyla-card" });
    expect(await getErrorCode(request)).toBe("cardBlocked");
  });

  it("refuses the card of a disabled member", async () => {
    await updateDocument("users/leyla", { disabled: true });
    const request = bookTable(manager, { memberCardId: "leyla-card" });
    expect(await getErrorCode(request)).toBe("memberDisabled");
  });

  it("refuses an unknown card", async () => {
    expect(await getErrorCode(bookTable(manager, { memberCardId: "none" }))).toBe("cardNotFound");
  });
});

describe("booking for a non-member", () => {
  it("stores the name and the normalized phone with no owner", async () => {
    const fields = { guestName: "Anar", guestPhone: "050-765-43-21" };
    expect(await readReservation(await bookTable(doorHost, fields))).toMatchObject({
      userId: null,
      guestName: "Anar",
      guestPhone: "+994507654321",
    });
  });

  it("refuses a phone without a name", async () => {
    const request = bookTable(doorHost, { guestPhone: "0507654321" });
    expect(await getErrorCode(request)).toBe("invalidInput");
  });
});

describe("admin-only fields", () => {
  const ADJUSTMENTS = [{ discount: 500 }, { serviceChargeCancelled: true }];

  it.each([...ADJUSTMENTS, { guestName: "Anar" }, { memberCardId: "ilqar-card" }])(
    "refuses a guest %j",
    async (fields) => {
      expect(await getErrorCode(bookTable(guest, fields))).toBe("adminRequired");
    },
  );

  it.each(ADJUSTMENTS)("refuses a restricted admin %j", async (fields) => {
    expect(await getErrorCode(bookTable(doorHost, fields))).toBe("managerRequired");
  });

  it("applies a manager's discount and cancelled service charge", async () => {
    const reservationId = await bookTable(manager, {
      orderLines: [{ menuItemId: "platter", qty: 2 }],
      serviceChargeCancelled: true,
      discount: 1500,
    });
    expect(await readReservation(reservationId)).toMatchObject({
      serviceCharge: 1000,
      hasDiscount: true,
      total: 8500,
    });
  });
});

describe("audit events", () => {
  it("records an admin's booking", async () => {
    const reservationId = await bookTable(doorHost);
    expect(await server.readCollection("auditEvents")).toMatchObject([
      { actorId: "door", action: "createReservation", subjectId: reservationId },
    ]);
  });

  it("records nothing for a guest's booking", async () => {
    await bookTable(guest);
    expect(await server.readCollection("auditEvents")).toEqual([]);
  });
});

describe("confirmReservation", () => {
  const confirmReservation = (reservationId) =>
    server.callOperation("confirmReservation", doorHost, { reservationId });

  it("confirms a pending reservation", async () => {
    const reservationId = await bookTable();
    await confirmReservation(reservationId);
    expect((await readReservation(reservationId)).status).toBe("confirmed");
  });

  it("records one audit event when it is replayed", async () => {
    await confirmReservation(await bookConfirmedTable());
    expect(await server.readCollection("auditEvents")).toHaveLength(1);
  });

  it("refuses a cancelled reservation", async () => {
    const reservationId = await bookTable();
    await cancelReservation(guest, reservationId);
    expect(await getErrorCode(confirmReservation(reservationId))).toBe("wrongStatus");
  });
});
