export { admitQueueEntry, callQueueEntry, removeQueueEntry } from "./entryActions.js";
export { addQueueWalkIn, joinQueue } from "./joinQueue.js";
export { leaveQueue } from "./leaveQueue.js";
