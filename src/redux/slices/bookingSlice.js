import { createSlice } from "@reduxjs/toolkit";

/** Only `pendingRequest` survives a relaunch; the other fields are then undefined. */
const initialState = {
  /** The createReservation request whose outcome is not known yet, and its `submittedAt`. */
  pendingRequest: null,
  /** True while the wizard that sent `pendingRequest` is open to report its outcome. */
  isOwnedByWizard: false,
  /** `{ startAt, reservationId }` or `{ startAt, detail }`, of a request that outlived its wizard. */
  recoveredOutcome: null,
};

const bookingSlice = createSlice({
  name: "booking",
  initialState,
  reducers: {
    requestSubmitted: (_state, { payload }) => ({
      ...initialState,
      pendingRequest: payload,
      isOwnedByWizard: true,
    }),
    requestResolved: (state, { payload: clientRequestId }) => {
      if (state.pendingRequest?.clientRequestId === clientRequestId) {
        state.pendingRequest = null;
      }
    },
    wizardClosed: (state) => {
      state.isOwnedByWizard = false;
    },
    outcomeRecovered: (state, { payload }) => {
      state.recoveredOutcome = payload;
    },
    outcomeDismissed: (state) => {
      state.recoveredOutcome = null;
    },
  },
});

export const {
  requestSubmitted,
  requestResolved,
  wizardClosed,
  outcomeRecovered,
  outcomeDismissed,
} = bookingSlice.actions;

export const selectPendingRequest = (state) => state.booking.pendingRequest;

export const selectHasOrphanedRequest = (state) =>
  Boolean(state.booking.pendingRequest) && !state.booking.isOwnedByWizard;

export const selectRecoveredOutcome = (state) => state.booking.recoveredOutcome;

export default bookingSlice.reducer;
