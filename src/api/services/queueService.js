import { limit as limitTo, orderBy, where } from "firebase/firestore";
import callFunction from "../callFunction";
import { buildQuery, watchDocument, watchQuery } from "../firestoreReads";

/** Delivers the user's most recent entry, of any night, or null. */
export const watchLatestQueueEntry = ({ userId }, { onData, onError }) =>
  watchQuery(
    buildQuery(
      "queueEntries",
      where("userId", "==", userId),
      orderBy("joinedAt", "desc"),
      limitTo(1),
    ),
    { onData: ([queueEntry = null]) => onData(queueEntry), onError },
  );

export const watchWaitingEntryIds = ({ businessDate }, { onData, onError }) =>
  watchDocument(`queues/${businessDate}`, {
    onData: (queue) => onData(queue?.waitingEntryIds ?? []),
    onError,
  });

export const joinQueue = (request) => callFunction("joinQueue", request);
export const leaveQueue = (request) => callFunction("leaveQueue", request);
export const addQueueWalkIn = (request) => callFunction("addQueueWalkIn", request);
export const callQueueEntry = (request) => callFunction("callQueueEntry", request);
export const admitQueueEntry = (request) => callFunction("admitQueueEntry", request);
export const removeQueueEntry = (request) => callFunction("removeQueueEntry", request);
