import ListSkeleton from "@components/ListSkeleton";
import ReservationCard from "@components/reservation/ReservationCard";
import UnavailableState from "@components/UnavailableState";
import useResource from "@hooks/useResource";
import BookingPrompt from "./BookingPrompt";

const NextReservation = () => {
  const activeReservations = useResource("activeReservations");
  const pastReservations = useResource("pastReservations");
  const memberCards = useResource("memberCards");

  if (activeReservations.data?.length > 0) {
    return <ReservationCard reservation={activeReservations.data[0]} />;
  }
  if (activeReservations.status === "loading" || pastReservations.status === "loading") {
    return <ListSkeleton rowCount={1} variant="card" />;
  }
  if (activeReservations.status === "ready") {
    const lastVisit = pastReservations.data?.find(({ status }) => status === "billCompleted");
    return <BookingPrompt lastVisit={lastVisit} />;
  }
  // When the cards failed too, their Retry above restarts this resource as well.
  return memberCards.status === "ready" ? (
    <UnavailableState status={activeReservations.status} isCompact />
  ) : null;
};

export default NextReservation;
