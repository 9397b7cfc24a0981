import { limit as limitTo, orderBy, where } from "firebase/firestore";
import { ACTIVE_STATUSES, PAST_STATUSES } from "@khazri/domain/reservationStatus";
import callFunction from "../callFunction";
import { buildQuery, watchDocument, watchQuery } from "../firestoreReads";
import { MAX_LIST_LENGTH, PAGE_SIZE } from "../queryLimits";

/** The rules deny a guest both a missing reservation and someone else's, so either reads as null. */
export const watchReservation = ({ reservationId }, { onData, onError }) =>
  watchDocument(`reservations/${reservationId}`, {
    onData,
    onError: (error) => (error.errorCode === "permission-denied" ? onData(null) : onError(error)),
  });

export const watchActiveReservations = ({ userId }, observer) =>
  watchQuery(
    buildQuery(
      "reservations",
      where("userId", "==", userId),
      where("status", "in", ACTIVE_STATUSES),
      orderBy("startAt"),
      limitTo(MAX_LIST_LENGTH),
    ),
    observer,
  );

/** `status` and `paidCardId` narrow the list. */
export const watchPastReservations = (
  { userId, status, paidCardId, limit = PAGE_SIZE },
  observer,
) =>
  watchQuery(
    buildQuery(
      "reservations",
      where("userId", "==", userId),
      where("status", "in", status ? [status] : PAST_STATUSES),
      ...(paidCardId ? [where("paidCardId", "==", paidCardId)] : []),
      orderBy("startAt", "desc"),
      limitTo(limit),
    ),
    observer,
  );

export const createReservation = (request) => callFunction("createReservation", request);
export const cancelReservation = (request) => callFunction("cancelReservation", request);
export const updateGuestCount = (request) => callFunction("updateGuestCount", request);
export const changeArrivalTime = (request) => callFunction("changeArrivalTime", request);
export const updatePreOrder = (request) => callFunction("updatePreOrder", request);
