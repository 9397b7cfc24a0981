import { sweepQueue } from "../queue/sweepQueue.js";
import { sweepReservations } from "../reservations/closeReservations.js";

/** Applies every time limit that has passed at `now`. One sweep finishes even if the other fails. */
export const sweepNight = async ({ database, now }) => {
  const results = await Promise.allSettled([
    sweepReservations({ database, now }),
    sweepQueue({ database, now }),
  ]);
  const errors = results.filter(({ status }) => status === "rejected").map(({ reason }) => reason);
  if (errors.length > 0) {
    throw new AggregateError(errors, `sweepNight failed: ${errors.join("; ")}`);
  }
};
