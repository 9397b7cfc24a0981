import { nanoid } from "@reduxjs/toolkit";
import { MINUTE_MS } from "@khazri/domain/businessDate";
import { createReservation } from "@api/services/reservationService";
import { selectUserId } from "../selectors";
import {
  outcomeRecovered,
  requestResolved,
  requestSubmitted,
  selectPendingRequest,
} from "../slices/bookingSlice";

/** After this time the guest may have made other plans, so a resent request must not book. */
const MAX_REQUEST_AGE_MS = 15 * MINUTE_MS;

/**
 * Sends the stored request, which stays stored while its outcome is unknown. Resolves with
 * `{ reservationId }` or `{ error }`, or with null if its user is no longer signed in.
 *
 * @param {{ isReplayOnly?: boolean }} [extraFields] Added to the request.
 */
export const sendPendingRequest = (extraFields) => async (dispatch, getState) => {
  const pendingRequest = selectPendingRequest(getState());
  const userId = selectUserId(getState());
  if (!pendingRequest || !userId) {
    return null;
  }
  const { submittedAt: _submittedAt, startAt, ...fields } = pendingRequest;
  const request = { ...fields, ...extraFields, startAt: new Date(startAt) };
  const outcome = await createReservation(request).catch((error) => ({ error }));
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
    dispatch(requestSubmitted({ ...request, clientRequestId: nanoid(), submittedAt: Date.now() }));
    await flushCache();
    return dispatch(sendPendingRequest());
  };

/** Resends a request whose wizard is gone, and keeps its outcome for the guest to read. */
export const recoverPendingRequest = () => async (dispatch, getState) => {
  const { startAt, submittedAt } = selectPendingRequest(getState()) ?? {};
  const isExpired = Date.now() - submittedAt > MAX_REQUEST_AGE_MS;
  const outcome = await dispatch(sendPendingRequest(isExpired ? { isReplayOnly: true } : {}));
  if (outcome && !outcome.error?.isOutcomeUnknown) {
    const { reservationId, error } = outcome;
    dispatch(outcomeRecovered({ startAt, reservationId, detail: error?.detail }));
  }
};
