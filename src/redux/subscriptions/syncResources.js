import resourceDefinitions from "../resourceDefinitions";
import { selectUserId } from "../selectors";
import { resourceFailed, resourceReceived, resourcesDiscarded } from "../slices/resourcesSlice";
import observeStore from "./observeStore";
import { selectRequiredSubscriptions, selectRetainedRequests } from "./selectRequiredSubscriptions";

/** Keeps exactly the required listeners and polls running, and stores what they deliver. */
const syncResources = (store) => {
  const runningSubscriptions = new Map();

  const startSubscription = ({ key, name, params }) => {
    const subscription = { key, hasFailed: false };
    subscription.stop = resourceDefinitions[name].subscribe(
      { userId: selectUserId(store.getState()), ...params },
      {
        onData: (data) => {
          subscription.hasFailed = false;
          store.dispatch(resourceReceived({ key, data }));
        },
        onError: (error) => {
          store.dispatch(resourceFailed({ key, errorKind: error.kind }));
          subscription.hasFailed = true;
        },
      },
    );
    return subscription;
  };

  const reconcileSubscriptions = () => {
    const state = store.getState();
    const requiredSubscriptions = selectRequiredSubscriptions(state);
    for (const [subscriptionId, { key, hasFailed, stop }] of runningSubscriptions) {
      const isRetryDue = hasFailed && !state.resources[key]?.errorKind;
      if (isRetryDue || !requiredSubscriptions.has(subscriptionId)) {
        stop();
        runningSubscriptions.delete(subscriptionId);
      }
    }
    for (const [subscriptionId, request] of requiredSubscriptions) {
      if (!runningSubscriptions.has(subscriptionId)) {
        runningSubscriptions.set(subscriptionId, startSubscription(request));
      }
    }
  };

  const discardUnusedResources = (retainedRequests) => {
    const retainedKeys = new Set(retainedRequests.map(({ key }) => key));
    const unusedKeys = Object.keys(store.getState().resources).filter(
      (key) => !retainedKeys.has(key),
    );
    if (unusedKeys.length > 0) {
      store.dispatch(resourcesDiscarded(unusedKeys));
    }
  };

  reconcileSubscriptions();
  const stopReconciling = store.subscribe(reconcileSubscriptions);
  const stopDiscarding = observeStore(store, selectRetainedRequests, discardUnusedResources);
  return () => {
    stopReconciling();
    stopDiscarding();
    runningSubscriptions.forEach(({ stop }) => stop());
  };
};

export default syncResources;
