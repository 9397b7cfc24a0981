import { manager, parseBakuTime, root, toIsoTime } from "../support/clubFixture.js";
import { getErrorCode } from "../support/createTestServer.js";
import {
  PASSWORD,
  getSignInOutcome,
  member,
  requestSession,
  setUpAccountServer,
} from "./accountSupport.js";

const QUEUE_TIME = { now: parseBakuTime("2027-01-16 22:00") };

const server = setUpAccountServer();

const deleteAccount = (password = PASSWORD) =>
  server.callOperation("deleteAccount", member, { password });

const bookTable = async () => {
  const { reservationId } = await server.callOperation("createReservation", member, {
    clientRequestId: "booking",
    tableId: "T12",
    startAt: toIsoTime("2027-01-16 23:00"),
    guests: 2,
    orderLines: [],
    note: "Birthday of Nigar",
  });
  return `reservations/${reservationId}`;
};

const issueFundedCard = async () => {
  const { memberCardId } = await server.callOperation("issueCard", manager, {
    clientRequestId: "card",
    userId: member.id,
  });
  await server.callOperation("topUpCard", manager, {
    clientRequestId: "top",
    memberCardId,
    amount: 5000,
  });
  return `memberCards/${memberCardId}`;
};

const readAllDocuments = async () => {
  const collections = await server.database.listCollections();
  return (await Promise.all(collections.map(({ id }) => server.readCollection(id)))).flat();
};

test("ends sign-in", async () => {
  await deleteAccount();

  expect(await getSignInOutcome(server, "nigar", PASSWORD)).toBe("invalidCredentials");
});

test("deletes the Auth user", async () => {
  await requestSession(server, "nigar", PASSWORD);

  await deleteAccount();

  expect((await server.auth.listUsers()).users).toEqual([]);
});

test("frees the phone and username for a new member", async () => {
  await deleteAccount();

  const request = server.callOperation("createMember", manager, {
    ...member,
    clientRequestId: "again",
  });

  expect(await getErrorCode(request)).toBe("accepted");
});

test("cancels a reservation and frees its table", async () => {
  const reservationPath = await bookTable();

  await deleteAccount();

  expect((await server.readDocument(reservationPath)).status).toBe("cancelled");
  expect(await server.readCollection("tableAvailability")).toEqual([]);
});

test("releases a held table", async () => {
  await server.callOperation("holdTable", member, { tableId: "T12", businessDate: "2027-01-16" });

  await deleteAccount();

  expect(await server.readCollection("tableAvailability")).toEqual([]);
});

test("leaves the queue", async () => {
  await server.callOperation("joinQueue", member, { guestCount: 2 }, QUEUE_TIME);

  await deleteAccount();

  expect((await server.readDocument("queues/2027-01-16")).waitingEntryIds).toEqual([]);
});

test("leaves the name, phone and photo in no document", async () => {
  await bookTable();
  await issueFundedCard();
  await server.callOperation("setProfilePhoto", member, { photoBase64: "/9j/4AAA" });
  const { queueEntryId } = await server.callOperation(
    "joinQueue",
    member,
    { guestCount: 2 },
    QUEUE_TIME,
  );
  await server.callOperation("callQueueEntry", manager, { queueEntryId }, QUEUE_TIME);
  await server.callOperation("setMemberRole", manager, { userId: member.id, role: "admin" });
  const staffMember = { ...member, role: "admin" };
  await server.callOperation("setCardBlocked", staffMember, {
    memberCardId: "leyla-card",
    blocked: true,
  });

  await deleteAccount();

  expect(JSON.stringify(await readAllDocuments())).not.toMatch(/Nigar|7654321|image\/jpeg|scrypt/);
});

test("keeps the ledger and blocks the card", async () => {
  const cardPath = await issueFundedCard();

  await deleteAccount();

  expect(await server.readDocument(cardPath)).toMatchObject({ balance: 5000, blocked: true });
  expect(await server.readCollection("transactions")).toMatchObject([{ amount: 5000 }]);
});

test("refuses with an open bill", async () => {
  await server.database.doc(await bookTable()).update({ status: "seated" });

  expect(await getErrorCode(deleteAccount())).toBe("openBill");
});

test("refuses a wrong password and keeps the reservation", async () => {
  const reservationPath = await bookTable();

  expect(await getErrorCode(deleteAccount("wrong"))).toBe("wrongPassword");
  expect((await server.readDocument(reservationPath)).status).toBe("pending");
});

test("refuses root", async () => {
  const request = server.callOperation("deleteAccount", root, { password: PASSWORD });

  expect(await getErrorCode(request)).toBe("rootProtected");
});
