import { getQueueEntryState } from "@khazri/domain/queueRules";
import { selectClockOffset } from "../selectors";
import observeStore from "../subscriptions/observeStore";

const selectQueueEntry = (state) => state.resources.latestQueueEntry?.data;

/**
 * Calls `onCall(queueEntry)` for each new call, and `onCallEnd()` when the entry is no longer
 * called. A call in the first snapshot is not new: QueueCallHost shows it without a notification.
 */
const monitorQueueCalls = (store, { onCall, onCallEnd }) => {
  let previousEntry;

  return observeStore(store, selectQueueEntry, (queueEntry) => {
    const now = Date.now() + selectClockOffset(store.getState());
    const isCalled = Boolean(queueEntry) && getQueueEntryState(queueEntry, now) === "called";
    if (!isCalled && queueEntry) {
      onCallEnd();
    }
    if (
      isCalled &&
      previousEntry !== undefined &&
      previousEntry?.calledAt !== queueEntry.calledAt
    ) {
      onCall(queueEntry);
    }
    previousEntry = queueEntry;
  });
};

export default monitorQueueCalls;
