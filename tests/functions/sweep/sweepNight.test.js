import { sweepNight } from "../../../functions/src/sweep/sweepNight.js";
import { createBillRequests } from "../bills/billRequests.js";
import { createQueueRequests } from "../queue/queueRequests.js";
import { doorHost, guest, parseBakuTime } from "../support/clubFixture.js";
import { setUpTestServer } from "../support/createTestServer.js";

const server = setUpTestServer();
const { joinQueue, callEntry, admitEntry, readEntry, readWaitingIds } = createQueueRequests(server);
const { bookTable, readBill } = createBillRequests(server);

const runSweep = (at) => sweepNight({ database: server.database, now: parseBakuTime(at) });

const readState = async (entryId) => (await readEntry(entryId)).state;

test.each([
  ["2027-01-16 23:09", "called"],
  ["2027-01-16 23:10", "expired"],
])("at %s, a call made at 23:00 is %s", async (at, expectedState) => {
  const entryId = await joinQueue(guest);
  await callEntry(entryId);

  await runSweep(at);

  expect(await readState(entryId)).toBe(expectedState);
});

test.each([
  ["2027-01-17 03:59", "waiting"],
  ["2027-01-17 04:00", "expired"],
  ["2027-01-17 22:00", "expired"],
])("at %s, an entry of 16 January is %s", async (at, expectedState) => {
  const entryId = await joinQueue(guest);

  await runSweep(at);

  expect(await readState(entryId)).toBe(expectedState);
});

test("closing empties the waiting list", async () => {
  await joinQueue(guest);
  await joinQueue(doorHost);

  await runSweep("2027-01-17 04:00");

  expect(await readWaitingIds()).toEqual([]);
});

test("a call made just before closing keeps its ten minutes", async () => {
  const entryId = await joinQueue(guest);
  await callEntry(entryId, { at: "2027-01-17 03:55" });

  await runSweep("2027-01-17 04:04");

  expect(await readState(entryId)).toBe("called");
});

test("an expired entry can be called again", async () => {
  const entryId = await joinQueue(guest);
  await callEntry(entryId);
  await runSweep("2027-01-16 23:10");

  await callEntry(entryId, { at: "2027-01-16 23:15" });

  expect(await readState(entryId)).toBe("called");
});

test("an admission that races the sweep is not undone", async () => {
  const entryId = await joinQueue(guest);
  await callEntry(entryId);

  await Promise.all([
    runSweep("2027-01-16 23:10"),
    admitEntry(entryId, { at: "2027-01-16 23:10" }),
  ]);

  expect(await readState(entryId)).toBe("admitted");
});

test.each([
  ["2027-01-16 23:59", "confirmed"],
  ["2027-01-17 00:00", "noShow"],
])("at %s, a confirmed reservation for 23:00 is %s", async (at, expectedStatus) => {
  const reservationId = await bookTable();
  await server.callOperation("confirmReservation", doorHost, { reservationId });

  await runSweep(at);

  expect((await readBill(reservationId)).status).toBe(expectedStatus);
});
