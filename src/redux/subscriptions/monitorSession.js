import { isSessionRevoked } from "@khazri/domain/roles";
import { endAuthSession, fetchClaims, watchAuthUserId } from "@api/services/sessionService";
import { selectIsOffline, selectProfile, selectSession } from "../selectors";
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

const selectIsAuthenticating = (state) => selectSession(state).isAuthenticating;

/** False while offline, so that a failed refresh is repeated on the next connection. */
const selectIsClaimRefreshDue = (state) => {
  const { roleClaim } = selectSession(state);
  const { isSynced, data: profile } = state.resources.profile ?? {};
  const isStale = Boolean(isSynced && profile && roleClaim && profile.role !== roleClaim);
  return isStale && !selectIsOffline(state);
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

  // A new listener reports the current user, which recovers any change that was ignored above.
  let stopWatchingAuth = () => {};
  const restartAuthListener = () => {
    stopWatchingAuth();
    stopWatchingAuth = watchAuthUserId(handleAuthUserId);
  };

  const stopFunctions = [
    observeStore(store, selectIsAuthenticating, restartAuthListener),
    () => stopWatchingAuth(),
    observeStore(store, selectIsRevoked, (isRevoked) => {
      if (isRevoked) {
        store.dispatch(sessionRevoked());
        endAuthSession();
      }
    }),
    observeStore(store, selectIsClaimRefreshDue, (isRefreshDue) => {
      if (isRefreshDue) {
        refreshClaims({ forcesRefresh: true });
      }
    }),
  ];
  return () => stopFunctions.forEach((stop) => stop());
};

export default monitorSession;
