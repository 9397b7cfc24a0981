import Clock from "lucide-react-native/icons/clock";
import { useTranslation } from "react-i18next";
import { useSelector } from "react-redux";
import { isActionAllowed } from "@khazri/domain/reservationStatus";
import MenuSkeleton from "@components/menu/MenuSkeleton";
import ReservationNotFound from "@components/reservation/ReservationNotFound";
import ResourceView from "@components/ResourceView";
import Screen from "@components/Screen";
import ScreenHeader from "@components/ScreenHeader";
import StateMessage from "@components/StateMessage";
import useNow from "@hooks/useNow";
import useReservation from "@hooks/useReservation";
import useResource from "@hooks/useResource";
import { selectIsAdmin } from "@redux/selectors";
import { callPhone } from "@utils/externalLinks";
import PreOrderEditor from "./PreOrderEditor";

const ClosedPreOrder = () => {
  const { t } = useTranslation();
  const { data: venue } = useResource("venue");

  return (
    <StateMessage
      icon={Clock}
      tone="warning"
      title={t("reservation.preOrder.closedTitle")}
      message={t("reservation.preOrder.closedMessage")}
      actionLabel={venue && t("common.callClub")}
      onAction={() => callPhone(venue.phone)}
    />
  );
};

const PreOrder = ({ route }) => {
  const { t } = useTranslation();
  const now = useNow();
  const isAdmin = useSelector(selectIsAdmin);
  const reservationResource = useReservation(route.params.reservationId);
  const menuResource = useResource("menuItems");
  const { data: reservation } = reservationResource;
  const { data: menuItems } = menuResource;

  if (
    reservation &&
    menuItems &&
    isActionAllowed("updatePreOrder", { reservation, now, isAdmin })
  ) {
    return <PreOrderEditor reservation={reservation} menuItems={menuItems} />;
  }
  return (
    <Screen header={<ScreenHeader title={t("reservation.preOrder.title")} />}>
      <ResourceView resources={[reservationResource, menuResource]} skeleton={<MenuSkeleton />}>
        {() => (reservation ? <ClosedPreOrder /> : <ReservationNotFound />)}
      </ResourceView>
    </Screen>
  );
};

export default PreOrder;
