import { addDays, getBusinessDate } from "@khazri/domain/businessDate";
import {
  estimateWaitMinutes,
  getMaxQueueGuestCount,
  getQueueEntryState,
  getQueueHours,
  getQueuePosition,
  getQueueStatus,
} from "@khazri/domain/queueRules";

/**
 * @typedef {object} QueueView
 * @property {"closed" | "notJoined" | "waiting" | "called" | "admitted" | "expired"} phase
 * @property {object | null} queueEntry The user's latest entry, of any night.
 * @property {number} position For a user who is not waiting, the position on joining now.
 * @property {number} waitMinutes The estimate for `position`.
 * @property {number} maxGuestCount
 * @property {number} nextOpensAt
 */

const getNextOpeningTime = (settings, now) => {
  let businessDate = getBusinessDate(now);
  while (
    settings.closedDates.includes(businessDate) ||
    getQueueHours(businessDate, settings).opensAt <= now
  ) {
    businessDate = addDays(businessDate, 1);
  }
  return getQueueHours(businessDate, settings).opensAt;
};

const getPhase = (queueEntry, settings, now) => {
  const entryState = queueEntry && getQueueEntryState(queueEntry, now);
  // A call made just before closing keeps its full duration.
  if (entryState === "called") {
    return "called";
  }
  if (getQueueStatus(settings, now) !== "open") {
    return "closed";
  }
  const isTonight = queueEntry?.businessDate === getBusinessDate(now);
  return isTonight && entryState !== "left" ? entryState : "notJoined";
};

/** @returns {QueueView} */
export const getQueueView = ({ queueEntry, waitingEntryIds, settings, now }) => {
  const position = getQueuePosition(waitingEntryIds, queueEntry?.id) ?? waitingEntryIds.length + 1;
  return {
    phase: getPhase(queueEntry, settings, now),
    queueEntry,
    position,
    waitMinutes: estimateWaitMinutes(position, settings),
    maxGuestCount: getMaxQueueGuestCount(settings),
    nextOpensAt: getNextOpeningTime(settings, now),
  };
};
