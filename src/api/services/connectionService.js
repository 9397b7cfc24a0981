import { disableNetwork, enableNetwork, onSnapshot } from "firebase/firestore";
import callFunction from "../callFunction";
import { getFirebaseClients } from "../firebase";
import { getDocumentReference } from "../firestoreReads";

/** Calls `onChange` with whether Firestore is in sync, as seen on a document that anyone can read. */
export const watchServerReachability = (onChange) =>
  onSnapshot(
    getDocumentReference("settings/venue"),
    { includeMetadataChanges: true },
    (snapshot) => onChange(!snapshot.metadata.fromCache),
    () => onChange(false),
  );

/** Skips the SDK's backoff, which lasts up to 60 s after an outage. */
export const restartNetwork = async () => {
  const { database } = getFirebaseClients();
  await disableNetwork(database);
  await enableNetwork(database);
};

export const fetchServerTime = async () =>
  Date.parse((await callFunction("getServerTime")).serverTime);
