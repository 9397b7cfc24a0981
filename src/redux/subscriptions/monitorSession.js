import { isSessionRevoked } from "@khazri/domain/roles";
import { endAuthSession, fetchClaims, watchAuthUserId } from "@api/services/sessionService";
import { selectProfile, selectSession } from "../selectors";
import { claimsReceived, sessionLost, sessionRevoked, signedIn } from "../slices/sessionSlice";
import observeStore from "./observeStore";

const selectIsRevoked = (state) => {
  const { isSignedIn, isAuthenticating, signedInAt } = selectSession(state);
  if (!isSignedIn || isAuthenticating || !state.resources.profile?.isSynced) {
    return false;
  }
  const profile = selectProfile(state);
  return !profile || profile.disabled || (signedInAt && isSessionRevoked(profile, signedInAt));
};

const selectIsRoleClaimStale = (state) => {
  const { roleClaim } = selectSession(state);
  const { isSynced, data: profile } = state.resources.profile ?? {};
  return Boolean(isSynced && profile && roleClaim && profile.role !== roleClaim);
};

/** Keeps the session in step with Firebase Auth and the user's profile. */
const monitorSession = (store) => {
  const refreshClaims = (options) =>
    fetchClaims(options).then(
      (claims) => store.dispatch(claimsReceived(claims)),
      // A network failure never ends a session; the next token brings the claims.
      () => {},
    );

  const handleAuthUserId = (userId) => {
    const session = selectSession(store.getState());
    if (session.isAuthenticating) {
      return;
    }
    if (!userId) {
      if (session.isSignedIn) {
        store.dispatch(sessionLost());
      }
      return;
    }
    if (session.endReason === "signedOut" || session.endReason === "revoked") {
      // The app was closed before Auth finished signing out.
      endAuthSession();
      return;
    }
    if (userId !== session.userId) {
      store.dispatch(signedIn({ userId }));
    }
    refreshClaims();
  };

  const stopFunctions = [
    watchAuthUserId(handleAuthUserId),
    observeStore(store, selectIsRevoked, (isRevoked) => {
      if (isRevoked) {
        store.dispatch(sessionRevoked());
        endAuthSession();
      }
    }),
    observeStore(store, selectIsRoleClaimStale, (isStale) => {
      if (isStale) {
        refreshClaims({ forcesRefresh: true });
      }
    }),
  ];
  return () => stopFunctions.forEach((stop) => stop());
};

export default monitorSession;
