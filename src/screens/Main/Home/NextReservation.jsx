import { getBusinessDate } from "@khazri/domain/businessDate";
import ListSkeleton from "@components/ListSkeleton";
import ReservationCard from "@components/reservation/ReservationCard";
import UnavailableState from "@components/UnavailableState";
import useNow from "@hooks/useNow";
import useResource from "@hooks/useResource";
import BookingPrompt from "./BookingPrompt";

const NextReservation = () => {
  const activeReservations = useResource("activeReservations");
  const pastReservations = useResource("pastReservations");
  const memberCards = useResource("memberCards");
  const tonight = getBusinessDate(useNow());

  // An open bill or a cached reservation of an earlier night must not hide the next QR.
  const reservations = activeReservations.data ?? [];
  const reservation =
    reservations.find(({ businessDate }) => businessDate >= tonight) ?? reservations[0];

  if (reservation) {
    return <ReservationCard reservation={reservation} />;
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
