import { NO_SHOW_DELAY_MS } from "@khazri/domain/bookingRules";
import { isUpcomingStatus } from "@khazri/domain/reservationStatus";
import { buildUser, guest, otherGuest, parseBakuTime } from "../support/clubFixture.js";

/**
 * @callback ModelAction Builds one request, or returns nothing if the model has no target for it.
 * @param {object} model
 * @param {(items: T[]) => T} pick Chooses an item at random.
 * @returns {{ caller: object, data?: object, applyResponse?: Function }} `applyResponse` updates
 *   the model if the request is accepted; it gets the response and the state stored before it.
 * @template T
 */

export const NIGHT = "2027-01-16";
export const GUESTS = [guest, otherGuest, buildUser("nigar"), buildUser("murad")];
export const TABLE_IDS = ["T12", "T1", "T2", "T13", "V1"];
export const CARD_IDS = ["leyla-card", "ilqar-card"];

const CLOSING_TIME = parseBakuTime("2027-01-17 04:00");

/** What the stored documents must say, given only the requests that were accepted. */
export const createModel = () => ({
  now: parseBakuTime("2027-01-16 21:00"),
  reservations: [],
  balances: { "leyla-card": 0, "ilqar-card": 0 },
  topUps: [],
  spends: [],
  queueEntries: [],
  waitingEntryIds: [],
});

export const applySweep = (model) => {
  for (const reservation of model.reservations) {
    if (
      isUpcomingStatus(reservation.status) &&
      model.now >= reservation.startAt + NO_SHOW_DELAY_MS
    ) {
      reservation.status = reservation.status === "confirmed" ? "noShow" : "cancelled";
    }
  }
  if (model.now >= CLOSING_TIME) {
    model.waitingEntryIds = [];
  }
};
