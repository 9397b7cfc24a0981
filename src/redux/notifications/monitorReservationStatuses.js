import { isActiveStatus } from "@khazri/domain/reservationStatus";
import { selectUserId } from "../selectors";
import observeStore from "../subscriptions/observeStore";

const isClubDecision = (previousStatus, { status, cancelledBy }) =>
  (previousStatus === "pending" && status === "confirmed") ||
  (isActiveStatus(previousStatus) && status === "cancelled" && cancelledBy === "club");

/**
 * Calls `onDecision(reservation)` when the club confirms or cancels a reservation. Only statuses
 * received from the server since launch are compared, so nothing is replayed.
 */
const monitorReservationStatuses = (store, onDecision) => {
  // A cancelled reservation leaves one list and enters the other, in either order.
  const knownStatuses = new Map();

  const compareStatuses = (resource) => {
    if (!resource?.isSynced) {
      return;
    }
    for (const reservation of resource.data) {
      const previousStatus = knownStatuses.get(reservation.id);
      // A cancellation is final, also if the active list is delivered late.
      if (previousStatus !== "cancelled") {
        knownStatuses.set(reservation.id, reservation.status);
      }
      if (isClubDecision(previousStatus, reservation)) {
        onDecision(reservation);
      }
    }
  };

  const stopFunctions = [
    observeStore(store, selectUserId, () => knownStatuses.clear()),
    observeStore(store, (state) => state.resources.activeReservations, compareStatuses),
    observeStore(store, (state) => state.resources.pastReservations, compareStatuses),
  ];
  return () => stopFunctions.forEach((stop) => stop());
};

export default monitorReservationStatuses;
