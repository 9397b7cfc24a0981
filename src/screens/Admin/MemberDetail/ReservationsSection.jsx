import Ticket from "lucide-react-native/icons/ticket";
import { useTranslation } from "react-i18next";
import ListSkeleton from "@components/ListSkeleton";
import ReservationCard from "@components/reservation/ReservationCard";
import ResourceView from "@components/ResourceView";
import StateMessage from "@components/StateMessage";
import useResource from "@hooks/useResource";

const ReservationsSection = ({ userId }) => {
  const { t } = useTranslation();
  const reservationsResource = useResource("activeReservations", { userId });

  return (
    <ResourceView
      resources={[reservationsResource]}
      skeleton={<ListSkeleton variant="card" rowCount={2} />}
      isCompact
    >
      {(reservations) =>
        reservations.length > 0 ? (
          reservations.map((reservation) => (
            <ReservationCard key={reservation.id} reservation={reservation} />
          ))
        ) : (
          <StateMessage
            isCompact
            icon={Ticket}
            title={t("members.noReservations")}
            message={t("members.noReservationsMessage")}
          />
        )
      }
    </ResourceView>
  );
};

export default ReservationsSection;
