import { getBusinessDate } from "@khazri/domain/businessDate";
import useConnection from "@hooks/useConnection";
import useResource from "@hooks/useResource";
import { getQueueView } from "./queueView";
import useQueueClock from "./useQueueClock";

/** The phases that follow from the clock, and so stay true without a connection. */
const OFFLINE_PHASES = ["called", "closed"];

/**
 * Returns tonight's queue as a resource. While its `status` is "offline", `data` is the last known
 * view, if there is one, and its position must not be shown.
 *
 * @returns {{ status: string, data?: import("./queueView").QueueView }}
 */
const useQueueView = () => {
  const { isOffline } = useConnection();
  const settings = useResource("reservationSettings");
  const queueEntry = useResource("latestQueueEntry");
  const now = useQueueClock(queueEntry.data);
  const waitingEntryIds = useResource("waitingEntryIds", { businessDate: getBusinessDate(now) });

  const statuses = [settings, queueEntry, waitingEntryIds].map(({ status }) => status);
  const unreadyStatus = ["offline", "error", "loading"].find((status) => statuses.includes(status));
  if (unreadyStatus) {
    return { status: unreadyStatus };
  }
  const data = getQueueView({
    queueEntry: queueEntry.data,
    waitingEntryIds: waitingEntryIds.data,
    settings: settings.data,
    now,
  });
  return { status: isOffline && !OFFLINE_PHASES.includes(data.phase) ? "offline" : "ready", data };
};

export default useQueueView;
