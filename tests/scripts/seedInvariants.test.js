import { getBusinessDate, MINUTE_MS } from "@khazri/domain/businessDate";
import { getSignedAmount } from "@khazri/domain/ledger";
import { isActiveStatus } from "@khazri/domain/reservationStatus";
import { seedClub } from "../../dev/seed/seedClub.js";
import { sweepNight } from "../../functions/src/sweep/sweepNight.js";
import { parseBakuTime } from "../functions/support/clubFixture.js";
import { setUpEmptyProject } from "./support/setUpEmptyProject.js";

const server = setUpEmptyProject();

const readActiveReservations = async () =>
  (await server.readCollection("reservations")).filter(({ status }) => isActiveStatus(status));

const listIds = (documents, fieldName = "id") =>
  documents.map((document) => document[fieldName]).sort();

describe("at 23:10", () => {
  const now = parseBakuTime("2027-01-16 23:10");
  beforeEach(() => seedClub({ database: server.database, now }));

  test("every balance is the sum of its card's ledger, which never goes below 0", async () => {
    const transactions = await server.readCollection("transactions");
    const balances = {};
    for (const transaction of transactions.sort((first, second) => first.at - second.at)) {
      const { cardId } = transaction;
      balances[cardId] = (balances[cardId] ?? 0) + getSignedAmount(transaction);
      expect(balances[cardId]).toBeGreaterThanOrEqual(0);
    }
    const cards = await server.readCollection("memberCards");
    expect(Object.fromEntries(cards.map(({ id, balance }) => [id, balance]))).toEqual(balances);
  });

  test("leyla's primary card holds 420.50", async () => {
    expect(await server.readDocument("memberCards/leyla-blue")).toMatchObject({
      cardNumber: "9940120077334821",
      balance: 42050,
      isPrimary: true,
    });
  });

  test("each active reservation has locked its own table", async () => {
    const availability = await server.readCollection("tableAvailability");
    const locks = availability.filter(({ status }) => status === "reserved");
    expect(listIds(locks, "reservationId")).toEqual(listIds(await readActiveReservations()));
  });

  test("each member's active reservations count towards their limit", async () => {
    const guestBookings = await server.readCollection("guestBookings");
    const countedIds = guestBookings.flatMap(({ activeReservations = {} }) =>
      Object.keys(activeReservations),
    );
    const memberReservations = (await readActiveReservations()).filter(({ userId }) => userId);
    expect(countedIds.sort()).toEqual(listIds(memberReservations));
  });

  test("no party exceeds its table's seats", async () => {
    const reservations = await server.readCollection("reservations");
    expect(reservations.filter(({ guests, tableSeats }) => guests > tableSeats)).toEqual([]);
  });

  test("T12 is free on every night", async () => {
    expect(listIds(await server.readCollection("tableAvailability"), "tableId")).not.toContain(
      "T12",
    );
  });

  test("every reservation status occurs", async () => {
    const statuses = listIds(await server.readCollection("reservations"), "status");
    expect(new Set(statuses)).toEqual(
      new Set(["pending", "confirmed", "seated", "billCompleted", "cancelled", "noShow"]),
    );
  });

  test("the sweep leaves the three queued parties waiting", async () => {
    await sweepNight({ database: server.database, now: now + MINUTE_MS });
    expect((await server.readDocument("queues/2027-01-16")).waitingEntryIds).toHaveLength(3);
  });
});

describe.each(["12:00", "18:20", "23:59", "03:45", "07:30", "11:55"])("at %s", (clockTime) => {
  const now = parseBakuTime(`2027-01-16 ${clockTime}`);
  beforeEach(() => seedClub({ database: server.database, now }));

  test("tonight has 15 reservations", async () => {
    const dates = listIds(await server.readCollection("reservations"), "businessDate");
    expect(dates.filter((date) => date === getBusinessDate(now))).toHaveLength(15);
  });

  test("no recorded event is in the future", async () => {
    const reservations = await server.readCollection("reservations");
    const times = [
      ...reservations.flatMap(({ createdAt, checkedInAt, completedAt }) => [
        createdAt,
        checkedInAt,
        completedAt,
      ]),
      ...listIds(await server.readCollection("transactions"), "at"),
      ...listIds(await server.readCollection("auditEvents"), "at"),
    ];
    expect(Math.max(...times)).toBeLessThanOrEqual(now);
  });

  test("the sweep closes no reservation within half an hour", async () => {
    const activeIds = listIds(await readActiveReservations());
    await sweepNight({ database: server.database, now: now + 29 * MINUTE_MS });
    expect(listIds(await readActiveReservations())).toEqual(activeIds);
  });
});
