import { createSlice } from "@reduxjs/toolkit";

/**
 * The top-ups, charges and refunds whose outcome is not known yet, by the member's user id:
 * `{ clientRequestId, type, amount, submittedAt, isInFlight }`. A relaunch drops `isInFlight`.
 */
const pendingTransactionsSlice = createSlice({
  name: "pendingTransactions",
  initialState: {},
  reducers: {
    transactionSubmitted: (state, { payload: { userId, ...transaction } }) => {
      state[userId] = { ...transaction, isInFlight: true };
    },
    transactionResponseLost: (state, { payload: userId }) => {
      if (state[userId]) {
        state[userId].isInFlight = false;
      }
    },
    transactionResolved: (state, { payload: userId }) => {
      delete state[userId];
    },
  },
});

export const { transactionSubmitted, transactionResponseLost, transactionResolved } =
  pendingTransactionsSlice.actions;

/** Returns the member's pending transaction once no response is expected for it, else null. */
export const selectUnconfirmedTransaction = (state, userId) => {
  const transaction = state.pendingTransactions[userId];
  return transaction && !transaction.isInFlight ? transaction : null;
};

export default pendingTransactionsSlice.reducer;
