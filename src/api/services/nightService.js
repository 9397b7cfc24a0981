import { limit as limitTo, orderBy, where } from "firebase/firestore";
import callFunction from "../callFunction";
import { buildQuery, watchQuery } from "../firestoreReads";
import { MAX_LIST_LENGTH, PAGE_SIZE } from "../queryLimits";

/** Shorter than the default, since guests wait at the door and a retry cannot check in twice. */
const CHECK_IN_TIMEOUT_MS = 6000;

const MAX_PENDING_COUNT = 100;
const MAX_NIGHT_TRANSACTION_COUNT = 5000;

const buildNightQuery = (collectionName, businessDate, ...constraints) =>
  buildQuery(collectionName, where("businessDate", "==", businessDate), ...constraints);

export const watchNightReservations = ({ businessDate }, observer) =>
  watchQuery(
    buildNightQuery("reservations", businessDate, orderBy("startAt"), limitTo(MAX_LIST_LENGTH)),
    observer,
  );

export const watchNightQueueEntries = ({ businessDate }, observer) =>
  watchQuery(
    buildNightQuery("queueEntries", businessDate, orderBy("joinedAt"), limitTo(MAX_LIST_LENGTH)),
    observer,
  );

export const watchNightTransactions = ({ businessDate }, observer) =>
  watchQuery(
    buildNightQuery("transactions", businessDate, limitTo(MAX_NIGHT_TRANSACTION_COUNT)),
    observer,
  );

export const watchAuditEvents = ({ businessDate, limit = PAGE_SIZE }, observer) =>
  watchQuery(
    buildNightQuery("auditEvents", businessDate, orderBy("at", "desc"), limitTo(limit)),
    observer,
  );

export const watchPendingReservations = (_params, observer) =>
  watchQuery(
    buildQuery(
      "reservations",
      where("status", "==", "pending"),
      orderBy("startAt"),
      limitTo(MAX_PENDING_COUNT),
    ),
    observer,
  );

export const confirmReservation = (request) => callFunction("confirmReservation", request);
export const moveReservation = (request) => callFunction("moveReservation", request);
export const seatWalkIn = (request) => callFunction("seatWalkIn", request);
export const checkInReservation = (request) =>
  callFunction("checkInReservation", request, { timeoutMs: CHECK_IN_TIMEOUT_MS });
export const undoCheckIn = (request) => callFunction("undoCheckIn", request);
