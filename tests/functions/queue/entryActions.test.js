import { guest, parseBakuTime } from "../support/clubFixture.js";
import { countOutcomes, startRequests } from "../support/countOutcomes.js";
import { getErrorCode, setUpTestServer } from "../support/createTestServer.js";
import { createQueueRequests } from "./queueRequests.js";

const server = setUpTestServer();
const requests = createQueueRequests(server);
const { joinQueue, leaveQueue, addWalkIn, callEntry, admitEntry, removeEntry } = requests;
const { readEntry, readWaitingIds } = requests;

describe("addQueueWalkIn", () => {
  test("adds an entry with no user and a normalized phone", async () => {
    expect(await readEntry(await addWalkIn({ guestPhone: "050 765 43 21" }))).toMatchObject({
      userId: null,
      guestName: "Nigar",
      guestPhone: "+994507654321",
      state: "waiting",
    });
  });

  test("a retry after the call does not put the walk-in back", async () => {
    await callEntry(await addWalkIn({ clientRequestId: "same" }));

    await addWalkIn({ clientRequestId: "same" });

    expect(await readWaitingIds()).toEqual([]);
  });

  test.each([
    ["2027-01-16 19:00", "accepted"],
    ["2027-01-17 04:00", "queueClosed"],
  ])("at %s is %s", async (at, expectedOutcome) => {
    expect(await getErrorCode(addWalkIn({ at }))).toBe(expectedOutcome);
  });
});

describe("callQueueEntry", () => {
  test("takes the entry off the waiting list", async () => {
    const entryId = await joinQueue(guest);

    await callEntry(entryId);

    expect((await readEntry(entryId)).state).toBe("called");
    expect(await readWaitingIds()).toEqual([]);
  });

  test("is audited with the guest's name", async () => {
    await callEntry(await joinQueue(guest));

    expect(await server.readCollection("auditEvents")).toMatchObject([
      { action: "callQueueEntry", subjectLabel: "Leyla Məmmədova" },
    ]);
  });

  test.each([
    ["2027-01-16 23:09", "2027-01-16 23:00"],
    ["2027-01-16 23:10", "2027-01-16 23:10"],
  ])("again at %s leaves the call time at %s", async (at, expectedCallTime) => {
    const entryId = await joinQueue(guest);
    await callEntry(entryId);

    await callEntry(entryId, { at });

    expect((await readEntry(entryId)).calledAt).toBe(parseBakuTime(expectedCallTime));
  });

  test("refuses a guest who has left", async () => {
    const entryId = await joinQueue(guest);
    await leaveQueue(guest);

    expect(await getErrorCode(callEntry(entryId))).toBe("queueEntryLeft");
  });

  test("refuses an entry of an earlier night", async () => {
    const entryId = await joinQueue(guest, { at: "2027-01-15 23:00" });

    expect(await getErrorCode(callEntry(entryId))).toBe("queueEntryLeft");
  });

  test("refuses an unknown entry", async () => {
    expect(await getErrorCode(callEntry("missing"))).toBe("queueEntryNotFound");
  });
});

describe("admitQueueEntry", () => {
  test("without a table creates no reservation", async () => {
    const entryId = await joinQueue(guest);

    await admitEntry(entryId);

    expect(await readEntry(entryId)).toMatchObject({ state: "admitted", reservationId: null });
    expect(await readWaitingIds()).toEqual([]);
  });

  test("with a table seats the guest in a reservation of their own", async () => {
    const { reservationId } = await admitEntry(await joinQueue(guest), { tableId: "T12" });

    expect(await server.readDocument(`reservations/${reservationId}`)).toMatchObject({
      userId: "leyla",
      tableId: "T12",
      guests: 2,
      status: "seated",
    });
  });

  test("lets in a guest whose call has expired", async () => {
    const entryId = await joinQueue(guest);
    await callEntry(entryId);

    expect(await getErrorCode(admitEntry(entryId, { at: "2027-01-16 23:30" }))).toBe("accepted");
  });

  test("10 copies at once return one reservation", async () => {
    const entryId = await joinQueue(guest);

    const replies = await Promise.all(
      startRequests(10, () => admitEntry(entryId, { tableId: "T12" })),
    );

    expect(new Set(replies.map((reply) => reply.reservationId)).size).toBe(1);
    expect(await server.readCollection("reservations")).toHaveLength(1);
  });

  test("one entry sent to two tables at once gets one", async () => {
    const entryId = await joinQueue(guest);

    const outcomes = await countOutcomes(
      ["T2", "T3"].map((tableId) => admitEntry(entryId, { tableId })),
    );

    expect(outcomes).toEqual({ accepted: 1, queueEntryAdmitted: 1 });
    expect(await server.readCollection("reservations")).toHaveLength(1);
  });

  test("of two entries sent to one table at once, the refused one keeps waiting", async () => {
    const entryIds = [await joinQueue(guest), await addWalkIn()];

    const outcomes = await countOutcomes(entryIds.map((id) => admitEntry(id, { tableId: "T12" })));

    expect(outcomes).toEqual({ accepted: 1, tableTaken: 1 });
    expect(await readWaitingIds()).toHaveLength(1);
  });
});

describe("removeQueueEntry", () => {
  test("moves the entries behind it up", async () => {
    const firstId = await addWalkIn();
    const secondId = await joinQueue(guest);

    await removeEntry(firstId);

    expect(await readWaitingIds()).toEqual([secondId]);
  });

  test("succeeds when it is sent again", async () => {
    const entryId = await addWalkIn();
    await removeEntry(entryId);

    expect(await getErrorCode(removeEntry(entryId))).toBe("accepted");
  });

  test("refuses an admitted guest", async () => {
    const entryId = await addWalkIn();
    await admitEntry(entryId);

    expect(await getErrorCode(removeEntry(entryId))).toBe("queueEntryAdmitted");
  });
});
