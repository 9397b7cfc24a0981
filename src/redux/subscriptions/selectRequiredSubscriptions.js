import { createSelector } from "@reduxjs/toolkit";
import resourceDefinitions from "../resourceDefinitions";
import { selectIsOffline, selectMustChangePassword } from "../selectors";

const RESIDENT_REQUESTS = Object.entries(resourceDefinitions)
  .filter(([, definition]) => definition.isResident)
  .map(([name]) => ({ key: name, name }));

/** Changes whenever the rules may answer differently, which restarts every private listener. */
export const selectCredentialId = (state) => {
  const { isSignedIn, userId, signedInAt, roleClaim } = state.session;
  return isSignedIn
    ? [userId, signedInAt, roleClaim, selectMustChangePassword(state)].join()
    : null;
};

const selectCanPoll = (state) => state.connection.isForeground && !selectIsOffline(state);

/** Returns every request that must keep its data, subscribed or paused. */
export const selectRetainedRequests = createSelector(
  [(state) => state.resourceRequests],
  (resourceRequests) => [...RESIDENT_REQUESTS, ...Object.values(resourceRequests)],
);

/** Returns the subscriptions that must be running, as a Map from subscription id to request. */
export const selectRequiredSubscriptions = createSelector(
  [selectRetainedRequests, selectCredentialId, selectCanPoll],
  (requests, credentialId, canPoll) => {
    const subscriptions = new Map();
    for (const request of requests) {
      const { isPublic, isPolled } = resourceDefinitions[request.name];
      if (!request.isPaused && (isPublic || credentialId) && (canPoll || !isPolled)) {
        subscriptions.set(isPublic ? request.key : `${credentialId}/${request.key}`, request);
      }
    }
    return subscriptions;
  },
);
