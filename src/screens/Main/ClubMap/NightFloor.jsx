import { listNights } from "@khazri/domain/nightAvailability";
import { getTableConflictError } from "@khazri/domain/tableStatus";
import { useNavigation } from "@react-navigation/native";
import Check from "lucide-react-native/icons/check";
import MoonStar from "lucide-react-native/icons/moon-star";
import { useTranslation } from "react-i18next";
import { useSelector } from "react-redux";
import HallBrowser from "@components/floorPlan/HallBrowser";
import Notice from "@components/Notice";
import StateMessage from "@components/StateMessage";
import UnavailableState from "@components/UnavailableState";
import useFormatters from "@hooks/useFormatters";
import useNow from "@hooks/useNow";
import useResource from "@hooks/useResource";
import routeNames from "@navigation/routeNames";
import { selectIsAdmin } from "@redux/selectors";
import usePolledFloor from "./usePolledFloor";

const NightFloor = ({
  businessDate,
  alternativeDate,
  settings,
  halls,
  features,
  onSelectNight,
}) => {
  const { t } = useTranslation();
  const { formatNight } = useFormatters();
  const navigation = useNavigation();
  const isAdmin = useSelector(selectIsAdmin);
  const now = useNow();
  const { data: activeReservations = [] } = useResource("activeReservations");
  const { status: floorStatus, ...floor } = usePolledFloor(businessDate);

  const [{ state }] = listNights({ businessDates: [businessDate], ...floor, settings, now });
  const ownReservations = activeReservations.filter((item) => item.businessDate === businessDate);
  const ownCaption = { text: t("floor.yours"), tone: "success", icon: Check };
  const night = formatNight(businessDate);
  const alternativeAction = alternativeDate && {
    actionLabel: t("floor.showNight", { night: formatNight(alternativeDate) }),
    onAction: () => onSelectNight(alternativeDate),
  };

  const findOwnReservation = (table) => ownReservations.find(({ tableId }) => tableId === table.id);

  const openTable = (table) => {
    const reservation = findOwnReservation(table);
    if (reservation) {
      navigation.navigate(routeNames.reservationDetail, { reservationId: reservation.id });
    } else {
      navigation.navigate(routeNames.wizard, { businessDate, tableId: table.id });
    }
  };

  if (state === "closed" && !isAdmin) {
    return (
      <StateMessage
        icon={MoonStar}
        title={t("floor.closedTitle", { night })}
        message={t("floor.closedMessage")}
        {...alternativeAction}
      />
    );
  }
  if (floorStatus === "error") {
    return <UnavailableState status="error" />;
  }
  return (
    <>
      {state === "closed" && <Notice isBoxed message={t("floor.closedTitle", { night })} />}
      {state === "full" && floor.tables.length > 0 && (
        <Notice
          isBoxed
          tone="warning"
          message={t("floor.fullMessage", { night })}
          {...alternativeAction}
        />
      )}
      <HallBrowser
        halls={halls}
        features={features}
        tables={floor.tables}
        availability={floor.availability}
        captions={Object.fromEntries(ownReservations.map(({ tableId }) => [tableId, ownCaption]))}
        hasFreeCount
        isLoading={floorStatus === "loading"}
        isTableSelectable={(table, status) =>
          !getTableConflictError(status, isAdmin) || Boolean(findOwnReservation(table))
        }
        onTablePress={openTable}
      />
    </>
  );
};

export default NightFloor;
