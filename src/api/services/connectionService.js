import { disableNetwork, enableNetwork, onSnapshot } from "firebase/firestore";
import callFunction from "../callFunction";
import { getFirebaseClients } from "../firebase";
import { getDocumentReference } from "../firestoreReads";

export const LISTENER_RETRY_DELAY_MS = 10000;

/** Calls `onChange` with whether Firestore is in sync, as seen on a document that anyone can read. */
export const watchServerReachability = (onChange) => {
  let stopListener;
  let retryTimeoutId;

  const startListener = () => {
    stopListener = onSnapshot(
      getDocumentReference("settings/venue"),
      { includeMetadataChanges: true },
      (snapshot) => onChange(!snapshot.metadata.fromCache),
      // An error ends the listener, and without one the app would stay offline.
      () => {
        onChange(false);
        retryTimeoutId = setTimeout(startListener, LISTENER_RETRY_DELAY_MS);
      },
    );
  };

  startListener();
  return () => {
    clearTimeout(retryTimeoutId);
    stopListener();
  };
};

/**
 * Opens a new stream and skips the SDK's backoff, which lasts up to 60 s after an outage. The SDK
 * runs operations in call order, so no read that starts later finds the network disabled.
 */
export const restartNetwork = () => {
  const { database } = getFirebaseClients();
  return Promise.all([disableNetwork(database), enableNetwork(database)]);
};

export const fetchServerTime = async () =>
  Date.parse((await callFunction("getServerTime")).serverTime);
