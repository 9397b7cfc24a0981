import { randomUUID } from "node:crypto";
import { getLoginReference } from "../../../functions/src/accounts/accountDocuments.js";
import { hashPassword } from "../../../functions/src/accounts/passwords.js";
import { PASSWORD } from "../accounts/accountSupport.js";
import {
  doorHost,
  guest,
  manager,
  otherGuest,
  parseBakuTime,
  toIsoTime,
  writeDocuments,
} from "../support/clubFixture.js";
import { createTestServer } from "../support/createTestServer.js";
import { readDocumentVersions } from "../support/readDocumentVersions.js";

const NOW = parseBakuTime("2027-01-16 21:00");

const passwordHashRequest = hashPassword(PASSWORD);

/** For each access level, the caller with the fewest rights that it accepts. */
export const LEAST_PRIVILEGED_CALLERS = {
  anyone: null,
  signedIn: guest,
  member: guest,
  admin: doorHost,
  manager,
};

const writeNight = async (callOperation) => {
  const sendRequest = (operationName, caller, data) =>
    callOperation(operationName, caller, { clientRequestId: randomUUID(), ...data });
  const booking = {
    startAt: toIsoTime("2027-01-17 01:00"),
    guests: 2,
    orderLines: [{ menuItemId: "platter", qty: 1 }],
  };
  const [pending, seated, queueEntry, topUp] = await Promise.all([
    sendRequest("createReservation", guest, { ...booking, tableId: "T12" }),
    sendRequest("createReservation", otherGuest, { ...booking, tableId: "T1" }),
    sendRequest("joinQueue", guest, { guestCount: 2 }),
    sendRequest("topUpCard", manager, { memberCardId: "leyla-card", amount: 9000 }),
    sendRequest("topUpCard", manager, { memberCardId: "ilqar-card", amount: 9000 }),
  ]);
  const [hold, spend] = await Promise.all([
    sendRequest("holdTable", guest, { tableId: "T2", businessDate: "2027-01-16" }),
    sendRequest("chargeCard", manager, { memberCardId: "ilqar-card", amount: 1000 }),
    sendRequest("checkInReservation", manager, { ...seated, confirmsPending: true }),
  ]);
  return {
    pendingId: pending.reservationId,
    seatedId: seated.reservationId,
    holdId: hold.holdId,
    queueEntryId: queueEntry.queueEntryId,
    topUpId: topUp.transactionId,
    spendId: spend.transactionId,
  };
};

/**
 * Returns a test server at 21:00 on Saturday. `guest` has a password, a pending reservation, a hold
 * and a queue entry; `otherGuest` has an open bill.
 */
export const createNightServer = async () => {
  const server = await createTestServer();
  const { database } = server;
  const callOperation = (operationName, caller, data) =>
    server.callOperation(operationName, caller, data, { now: NOW });
  await writeDocuments(database, {
    credentials: [{ id: guest.id, passwordHash: await passwordHashRequest }],
    logins: [{ id: getLoginReference(database, guest.username).id, userId: guest.id }],
  });
  return { ...server, callOperation, ids: await writeNight(callOperation) };
};

/** One night server for a whole file of refusals. A test fails if it changes any document. */
export const setUpUnchangedNight = (extraDocuments = {}) => {
  const server = {};
  let documentVersions;
  beforeAll(async () => {
    Object.assign(server, await createNightServer());
    await writeDocuments(server.database, extraDocuments);
  });
  beforeEach(async () => {
    documentVersions = await readDocumentVersions(server.database);
  });
  afterEach(async () => {
    expect(await readDocumentVersions(server.database)).toEqual(documentVersions);
  });
  afterAll(() => server.close());
  return server;
};

/** Resolves with "accepted", or with the refusal's status and error code. */
export const describeOutcome = (request) =>
  request.then(
    () => "accepted",
    (error) => (error.details?.errorCode ? `${error.code} ${error.details.errorCode}` : `${error}`),
  );
