import { seedClub } from "../../dev/seed/seedClub.js";
import { TEST_PASSWORD } from "../../dev/seed/seedFiles.js";
import {
  addCard,
  addQueueEntry,
  addReservation,
  openClubAllDay,
} from "../../dev/seed/seedHelpers.js";
import { CARD_IDS, RESERVATION_IDS } from "../../dev/seed/seedIds.js";
import testLogins from "../../dev/seed/testLogins.json";
import {
  buildUser,
  doorHost,
  guest,
  manager,
  parseBakuTime,
  toIsoTime,
} from "../functions/support/clubFixture.js";
import { getErrorCode } from "../functions/support/createTestServer.js";
import { setUpEmptyProject } from "./support/setUpEmptyProject.js";

const NOW = parseBakuTime("2027-01-16 23:10");
const clientRequestId = "request-1";

const server = setUpEmptyProject();

const getSeedContext = () => ({ database: server.database, now: NOW });
const callOperation = (operationName, caller, data, now = NOW) =>
  server.callOperation(operationName, caller, data, { now });
const readReservation = (reservationId) => server.readDocument(`reservations/${reservationId}`);

beforeEach(() => seedClub(getSeedContext()));

describe("the seeded club", () => {
  test.each(Object.keys(testLogins.members))(
    "%s signs in with the test password",
    async (loginIdentifier) => {
      const request = callOperation("createSession", null, {
        loginIdentifier,
        password: TEST_PASSWORD,
      });
      expect(await getErrorCode(request)).toBe("accepted");
    },
  );

  test("cancelling leyla's reservation frees T4", async () => {
    await callOperation("cancelReservation", guest, {
      reservationId: RESERVATION_IDS.leylaUpcoming,
    });
    expect(await server.readDocument("tableAvailability/2027-01-19_T4")).toBeNull();
  });

  test("booking a reserved table is a conflict", async () => {
    const request = callOperation("createReservation", guest, {
      clientRequestId,
      tableId: "T3",
      startAt: toIsoTime("2027-01-16 23:30"),
      guests: 2,
      orderLines: [],
    });
    expect(await getErrorCode(request)).toBe("tableTaken");
  });

  test("a reservation has the same fields as one that the server creates", async () => {
    const { reservationId } = await callOperation("createReservation", guest, {
      clientRequestId,
      tableId: "T12",
      startAt: toIsoTime("2027-01-19 23:00"),
      guests: 4,
      orderLines: [],
    });
    const seededFieldNames = Object.keys(await readReservation(RESERVATION_IDS.leylaUpcoming));
    expect(seededFieldNames.sort()).toEqual(
      Object.keys(await readReservation(reservationId)).sort(),
    );
  });

  test.each(["qrToken", "entryCode"])(
    "the door checks a reservation in by its %s",
    async (fieldName) => {
      const scannedCode = (await readReservation(RESERVATION_IDS.tonightConfirmed))[fieldName];
      await callOperation("checkInReservation", doorHost, { clientRequestId, scannedCode });
      expect(await readReservation(RESERVATION_IDS.tonightConfirmed)).toMatchObject({
        status: "seated",
      });
    },
  );

  test("a seated party pays its bill by card", async () => {
    await callOperation("completeBill", doorHost, {
      clientRequestId,
      reservationId: RESERVATION_IDS.tonightSeated,
      expectedTotal: 25300,
      memberCardId: "murad-card",
      cardAmount: 25300,
    });
    expect(await server.readDocument("memberCards/murad-card")).toMatchObject({ balance: 124700 });
  });

  test("a past card payment can be refunded", async () => {
    const transactionId = `${RESERVATION_IDS.leylaPaid}-payment`;
    await callOperation("refundTransaction", manager, {
      clientRequestId,
      transactionId,
      amount: 1000,
    });
    expect(await server.readDocument(`memberCards/${CARD_IDS.leylaBlue}`)).toMatchObject({
      balance: 43050,
    });
  });

  test("a queued member can leave the queue", async () => {
    await callOperation("leaveQueue", buildUser("tural"));
    expect((await server.readDocument("queues/2027-01-16")).waitingEntryIds).toHaveLength(2);
  });
});

describe("the seed helpers", () => {
  test("addReservation adds one that the door can check in", async () => {
    const { id, qrToken } = await addReservation(getSeedContext(), { userId: "anna" });
    const response = await callOperation("checkInReservation", doorHost, {
      clientRequestId,
      scannedCode: qrToken,
    });
    expect(response.reservationId).toBe(id);
  });

  test("addCard adds one that the desk can find", async () => {
    const { id, cardNumber } = await addCard(getSeedContext(), { userId: "anna", balance: 5000 });
    expect(await callOperation("findMemberByCard", doorHost, { cardNumber })).toMatchObject({
      userId: "anna",
      memberCardId: id,
    });
  });

  test("addQueueEntry appends to tonight's queue", async () => {
    const { id } = await addQueueEntry(getSeedContext(), { userId: "leyla" });
    expect((await server.readDocument("queues/2027-01-16")).waitingEntryIds.indexOf(id)).toBe(3);
  });

  test("openClubAllDay opens the queue in the morning", async () => {
    await openClubAllDay(getSeedContext());
    const request = callOperation(
      "joinQueue",
      guest,
      { guestCount: 2 },
      parseBakuTime("2027-01-17 08:00"),
    );
    expect(await getErrorCode(request)).toBe("accepted");
  });
});
