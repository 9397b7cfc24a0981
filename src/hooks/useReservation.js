import useResource from "./useResource";

/** Returns one reservation as a resource. The user's own come from the cached lists at once. */
const useReservation = (reservationId) => {
  const activeReservations = useResource("activeReservations");
  const pastReservations = useResource("pastReservations");
  const liveReservation = useResource("reservation", { reservationId });
  const listedReservation = [activeReservations, pastReservations]
    .flatMap(({ data }) => data ?? [])
    .find(({ id }) => id === reservationId);
  return listedReservation ? { data: listedReservation, status: "ready" } : liveReservation;
};

export default useReservation;
