import { getQueuePosition } from "@khazri/domain/queueRules";
import { removeUserFromQueue } from "../../../functions/src/queue/removeUserFromQueue.js";
import { buildUser, guest, otherGuest, root, writeDocuments } from "../support/clubFixture.js";
import { countOutcomes, startRequests } from "../support/countOutcomes.js";
import { getErrorCode, setUpTestServer } from "../support/createTestServer.js";
import { createQueueRequests } from "./queueRequests.js";

const server = setUpTestServer();
const { joinQueue, leaveQueue, callEntry, admitEntry, readEntry, readWaitingIds } =
  createQueueRequests(server);

const createUsers = async (userCount) => {
  const users = Array.from({ length: userCount }, (_, index) => buildUser(`guest-${index}`));
  await writeDocuments(server.database, { users });
  return users;
};

describe("joinQueue", () => {
  test("stores a waiting entry with the guest's name and phone", async () => {
    expect(await readEntry(await joinQueue(guest, { guestCount: 4 }))).toMatchObject({
      userId: "leyla",
      guestName: "Leyla Məmmədova",
      guestPhone: "+994501234567",
      guestCount: 4,
      businessDate: "2027-01-16",
      state: "waiting",
    });
  });

  test.each([
    ["2027-01-16 20:59", "queueNotOpenYet"],
    ["2027-01-16 21:00", "accepted"],
    ["2027-01-17 03:59", "accepted"],
    ["2027-01-17 04:00", "queueClosed"],
  ])("at %s is %s", async (at, expectedOutcome) => {
    expect(await getErrorCode(joinQueue(guest, { at }))).toBe(expectedOutcome);
  });

  test("is refused on a closed date", async () => {
    await server.database.doc("settings/reservation").update({ closedDates: ["2027-01-16"] });

    expect(await getErrorCode(joinQueue(guest))).toBe("queueClosed");
  });

  test.each([
    [8, "accepted"],
    [9, "queuePartyTooLarge"],
    [0, "invalidInput"],
  ])("with a party of %i is %s", async (guestCount, expectedOutcome) => {
    expect(await getErrorCode(joinQueue(guest, { guestCount }))).toBe(expectedOutcome);
  });

  test("is refused when 300 parties wait", async () => {
    const waitingEntryIds = Array.from({ length: 300 }, (_, index) => `entry-${index}`);
    await writeDocuments(server.database, { queues: [{ id: "2027-01-16", waitingEntryIds }] });

    expect(await getErrorCode(joinQueue(guest))).toBe("queueFull");
  });

  test("is refused for the 11th time in one night", async () => {
    for (let index = 0; index < 10; index += 1) {
      await joinQueue(guest);
      await leaveQueue(guest);
    }

    expect(await getErrorCode(joinQueue(guest))).toBe("queueJoinLimitReached");
  });

  test("after leaving goes to the back", async () => {
    await joinQueue(guest);
    const otherId = await joinQueue(otherGuest);
    await leaveQueue(guest);

    const entryId = await joinQueue(guest);

    expect(await readWaitingIds()).toEqual([otherId, entryId]);
  });

  test.each([
    ["2027-01-16 23:09", "called"],
    ["2027-01-16 23:10", "waiting"],
  ])("at %s, after a call at 23:00, leaves the entry %s", async (at, expectedState) => {
    await callEntry(await joinQueue(guest));

    expect((await readEntry(await joinQueue(guest, { at }))).state).toBe(expectedState);
  });
});

test("a guest keeps position 1 and one entry as others go and they join again", async () => {
  await joinQueue(guest);
  const entryId = await joinQueue(otherGuest);
  const lastId = await joinQueue(root);
  const readPosition = async () => getQueuePosition(await readWaitingIds(), entryId);
  const positions = [await readPosition()];

  await leaveQueue(guest);
  positions.push(await readPosition());
  await callEntry(lastId);
  positions.push(await readPosition());
  await joinQueue(otherGuest);
  positions.push(await readPosition());

  expect(positions).toEqual([2, 1, 1, 1]);
  const entries = await server.readCollection("queueEntries");
  expect(entries.filter((entry) => entry.userId === "ilqar")).toHaveLength(1);
});

describe("leaveQueue", () => {
  test("succeeds for a guest who is not in the queue", async () => {
    expect(await getErrorCode(leaveQueue(guest))).toBe("accepted");
  });

  test("answers a call", async () => {
    const entryId = await joinQueue(guest);
    await callEntry(entryId);

    await leaveQueue(guest);

    expect((await readEntry(entryId)).state).toBe("left");
  });

  test("does not undo an admission", async () => {
    const entryId = await joinQueue(guest);
    await admitEntry(entryId);

    await leaveQueue(guest);

    expect((await readEntry(entryId)).state).toBe("admitted");
  });
});

test("removeUserFromQueue deletes the user's entries of every night", async () => {
  await joinQueue(guest, { at: "2027-01-15 23:00" });
  await joinQueue(guest);
  const otherId = await joinQueue(otherGuest);

  await removeUserFromQueue(server, guest.id);

  expect(await server.readCollection("queueEntries")).toMatchObject([{ id: otherId }]);
  expect(await readWaitingIds()).toEqual([otherId]);
});

describe("concurrency", () => {
  test("one guest joining 20 times at once gets one entry", async () => {
    const entryIds = await Promise.all(startRequests(20, () => joinQueue(guest)));

    expect(new Set(entryIds).size).toBe(1);
    expect(await readWaitingIds()).toEqual([entryIds[0]]);
  });

  test("100 guests joining at once get 100 different positions", async () => {
    const users = await createUsers(100);

    const entryIds = await Promise.all(users.map((user) => joinQueue(user)));

    expect((await readWaitingIds()).sort()).toEqual(entryIds.sort());
    expect(await server.readCollection("queueEntries")).toHaveLength(100);
  });

  test("when 30 of 40 guests leave at once, the rest keep their order", async () => {
    const users = await createUsers(40);
    const entryIds = await Promise.all(users.map((user) => joinQueue(user)));
    const remainingIds = (await readWaitingIds()).filter((id) => entryIds.slice(30).includes(id));

    expect(await countOutcomes(users.slice(0, 30).map(leaveQueue))).toEqual({ accepted: 30 });
    expect(await readWaitingIds()).toEqual(remainingIds);
  });
});
