import { nanoid } from "@reduxjs/toolkit";
import { createReservation } from "@api/services/reservationService";
import { selectUserId } from "../selectors";
import {
  outcomeRecovered,
  requestResolved,
  requestSubmitted,
  selectPendingRequest,
} from "../slices/bookingSlice";

/**
 * Sends the stored request, which stays stored while its outcome is unknown. Resolves with
 * `{ reservationId }` or `{ error }`, or with null if its user is no longer signed in.
 */
export const sendPendingRequest = () => async (dispatch, getState) => {
  const request = selectPendingRequest(getState());
  const userId = selectUserId(getState());
  if (!request || !userId) {
    return null;
  }
  const outcome = await createReservation({ ...request, startAt: new Date(request.startAt) }).catch(
    (error) => ({ error }),
  );
  if (selectUserId(getState()) !== userId) {
    return null;
  }
  if (!outcome.error?.isOutcomeUnknown) {
    dispatch(requestResolved(request.clientRequestId));
  }
  return outcome;
};

/** Writes `request` to the device before sending it. Resolves as sendPendingRequest does. */
export const submitReservation =
  (request) =>
  async (dispatch, _getState, { flushCache }) => {
    dispatch(requestSubmitted({ ...request, clientRequestId: nanoid() }));
    await flushCache();
    return dispatch(sendPendingRequest());
  };

/** Resends a request whose wizard is gone, and keeps its outcome for the guest to read. */
export const recoverPendingRequest = () => async (dispatch, getState) => {
  const startAt = selectPendingRequest(getState())?.startAt;
  const outcome = await dispatch(sendPendingRequest());
  if (outcome && !outcome.error?.isOutcomeUnknown) {
    const { reservationId, error } = outcome;
    dispatch(outcomeRecovered({ startAt, reservationId, detail: error?.detail }));
  }
};
