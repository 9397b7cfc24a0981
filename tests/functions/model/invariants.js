import { getSignedAmount } from "@khazri/domain/ledger";
import { getQueuePosition } from "@khazri/domain/queueRules";
import { isActiveStatus } from "@khazri/domain/reservationStatus";
import { getAvailabilityId } from "@khazri/domain/tableStatus";
import { NIGHT } from "./clubModel.js";

const NEXT_STATUSES = {
  pending: ["confirmed", "seated", "cancelled"],
  confirmed: ["seated", "cancelled", "noShow"],
  seated: ["billCompleted", "confirmed", "cancelled"],
  billCompleted: [],
  cancelled: [],
  noShow: ["seated"],
};

const COLLECTION_NAMES = [
  "reservations",
  "tableAvailability",
  "guestBookings",
  "memberCards",
  "transactions",
  "queueEntries",
  "queues",
];

export const readStoredState = async (server) =>
  Object.fromEntries(
    await Promise.all(
      COLLECTION_NAMES.map(async (name) => [name, await server.readCollection(name)]),
    ),
  );

const mapById = (documents, getValue) =>
  Object.fromEntries(documents.map((document) => [document.id, getValue(document)]));

const sumAmounts = (transactions) =>
  transactions.reduce((sum, transaction) => sum + getSignedAmount(transaction), 0);

const listActiveReservations = ({ reservations }) =>
  reservations.filter(({ status }) => isActiveStatus(status));

const getLockId = ({ businessDate, tableId }) => getAvailabilityId(businessDate, tableId);

const getWaitingEntryIds = ({ queues }) =>
  queues.find(({ id }) => id === NIGHT)?.waitingEntryIds ?? [];

const assertNoDoubleBooking = (state) => {
  const lockIds = listActiveReservations(state).map(getLockId);
  expect(lockIds).toEqual([...new Set(lockIds)]);
};

const assertAvailabilityMatchesReservations = (state) => {
  const locks = state.tableAvailability.filter(({ status }) => status === "reserved");
  expect(mapById(locks, ({ reservationId }) => reservationId)).toEqual(
    Object.fromEntries(
      listActiveReservations(state).map((reservation) => [getLockId(reservation), reservation.id]),
    ),
  );
};

const assertHoldsHaveOwners = ({ tableAvailability, guestBookings }) => {
  const holdIds = tableAvailability
    .filter(({ status }) => status === "held")
    .map(({ holdId }) => holdId);
  expect(guestBookings.map(({ hold }) => hold?.holdId)).toEqual(expect.arrayContaining(holdIds));
};

const assertLimitsCountActiveReservations = (state) => {
  const countedIds = state.guestBookings.flatMap(({ activeReservations = {} }) =>
    Object.keys(activeReservations),
  );
  expect(countedIds.sort()).toEqual(
    listActiveReservations(state)
      .map(({ id }) => id)
      .sort(),
  );
};

const assertBalancesMatchLedger = ({ memberCards, transactions }) => {
  for (const { id, balance } of memberCards) {
    expect(balance).toBe(sumAmounts(transactions.filter(({ cardId }) => cardId === id)));
    expect(balance).toBeGreaterThanOrEqual(0);
  }
};

const assertRefundsWithinSpends = ({ transactions }) => {
  for (const spend of transactions.filter(({ type }) => type === "spend")) {
    const refunds = transactions.filter(
      ({ sourceTransactionId }) => sourceTransactionId === spend.id,
    );
    expect(spend.refundedAmount).toBe(sumAmounts(refunds));
    expect(spend.refundedAmount).toBeLessThanOrEqual(spend.amount);
  }
};

const assertBillsPaidInFull = ({ reservations, transactions }) => {
  for (const { id, status, total, tillAmount } of reservations) {
    const spends = transactions.filter(
      ({ type, reservationId }) => type === "spend" && reservationId === id,
    );
    expect((tillAmount ?? 0) - sumAmounts(spends)).toBe(status === "billCompleted" ? total : 0);
  }
};

const assertQueuePositionsConsecutive = (state) => {
  const waitingEntryIds = getWaitingEntryIds(state);
  const positions = state.queueEntries
    .filter((entry) => entry.state === "waiting")
    .map(({ id }) => getQueuePosition(waitingEntryIds, id));
  expect(positions.sort((first, second) => first - second)).toEqual(
    waitingEntryIds.map((_id, index) => index + 1),
  );
};

const assertLegalTransitions = (state, previousState) => {
  const statuses = mapById(state.reservations, ({ status }) => status);
  const illegalTransitions = previousState.reservations
    .map(({ id, status }) => [status, statuses[id]])
    .filter(([from, to]) => from !== to && !NEXT_STATUSES[from].includes(to));
  expect(illegalTransitions).toEqual([]);
};

const INVARIANTS = [
  assertNoDoubleBooking,
  assertAvailabilityMatchesReservations,
  assertHoldsHaveOwners,
  assertLimitsCountActiveReservations,
  assertBalancesMatchLedger,
  assertRefundsWithinSpends,
  assertBillsPaidInFull,
  assertQueuePositionsConsecutive,
  assertLegalTransitions,
];

export const assertInvariants = (state, previousState) =>
  INVARIANTS.forEach((assertInvariant) => assertInvariant(state, previousState));

export const assertStateMatchesModel = (state, model) => {
  const getModelledFields = ({ status, tableId, startAt, subtotal }) => ({
    status,
    tableId,
    startAt,
    subtotal,
  });
  expect(mapById(state.reservations, getModelledFields)).toEqual(
    mapById(model.reservations, getModelledFields),
  );
  expect(mapById(state.memberCards, ({ balance }) => balance)).toEqual(model.balances);
  expect(getWaitingEntryIds(state)).toEqual(model.waitingEntryIds);
};
