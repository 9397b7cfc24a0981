import { createSlice } from "@reduxjs/toolkit";

const initialState = {
  isSignedIn: false,
  userId: null,
  roleClaim: null,
  /** When the server checked the password, in epoch milliseconds. */
  signedInAt: null,
  /** "signedOut", "revoked", or "lost" when Auth dropped the session for no stated reason. */
  endReason: null,
  /** True while a sign-in or a password change replaces the token. */
  isAuthenticating: false,
};

const sessionSlice = createSlice({
  name: "session",
  initialState,
  reducers: {
    authenticationStarted: (state) => {
      state.isAuthenticating = true;
    },
    authenticationFailed: (state) => {
      state.isAuthenticating = false;
    },
    signedIn: (_state, { payload }) => ({ ...initialState, ...payload, isSignedIn: true }),
    claimsReceived: (state, { payload }) => {
      if (state.isSignedIn && payload.userId === state.userId) {
        Object.assign(state, payload);
      }
    },
    signedOut: () => ({ ...initialState, endReason: "signedOut" }),
    sessionRevoked: () => ({ ...initialState, endReason: "revoked" }),
    sessionLost: () => ({ ...initialState, endReason: "lost" }),
  },
});

export const {
  authenticationStarted,
  authenticationFailed,
  signedIn,
  claimsReceived,
  signedOut,
  sessionRevoked,
  sessionLost,
} = sessionSlice.actions;

export default sessionSlice.reducer;
