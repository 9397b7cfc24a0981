import { sweepQueue } from "../queue/sweepQueue.js";

/** Applies every time limit that has passed at `now` (epoch milliseconds). */
export const sweepNight = ({ database, now }) => sweepQueue({ database, now });
