import { getResourceKey } from "@redux/resourceKey";
import { buildQueueEntry, buildSettings } from "./builders";

export const WAITING_IDS_KEY = getResourceKey("waitingEntryIds", { businessDate: "2027-01-16" });

/** An open queue in which two other parties wait, ahead of the user's `queueEntry` if it waits. */
export const buildQueueResources = (queueEntry = buildQueueEntry()) => ({
  reservationSettings: buildSettings({ openHour: 12, closeHour: 12, queueMinutesPerParty: 5 }),
  latestQueueEntry: queueEntry,
  [WAITING_IDS_KEY]: ["other-1", "other-2"].concat(
    queueEntry?.state === "waiting" ? [queueEntry.id] : [],
  ),
});
