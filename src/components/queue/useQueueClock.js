import useNow from "@hooks/useNow";

const CALL_TICK_MS = 1000;

/** Returns the server's time, updated each second while `queueEntry` is called. */
const useQueueClock = (queueEntry) =>
  useNow(queueEntry?.state === "called" ? CALL_TICK_MS : undefined);

export default useQueueClock;
