import { useTranslation } from "react-i18next";
import ReceiptSkeleton from "@components/receipt/ReceiptSkeleton";
import ReservationNotFound from "@components/reservation/ReservationNotFound";
import ResourceView from "@components/ResourceView";
import Screen from "@components/Screen";
import ScreenHeader from "@components/ScreenHeader";
import useReservation from "@hooks/useReservation";
import LoadedDetail from "./LoadedDetail";

const ReservationDetail = ({ route }) => {
  const { t } = useTranslation();
  const { reservationId, isNew = false } = route.params;
  const resource = useReservation(reservationId);

  if (resource.data) {
    return <LoadedDetail key={reservationId} reservation={resource.data} isNew={isNew} />;
  }
  return (
    <Screen header={<ScreenHeader title={t("reservation.detail.title")} />}>
      <ResourceView resources={[resource]} skeleton={<ReceiptSkeleton />}>
        {() => <ReservationNotFound />}
      </ResourceView>
    </Screen>
  );
};

export default ReservationDetail;
