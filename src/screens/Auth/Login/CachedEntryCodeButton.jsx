import { useNavigation } from "@react-navigation/native";
import QrCode from "lucide-react-native/icons/qr-code";
import { useTranslation } from "react-i18next";
import { getBusinessDate } from "@khazri/domain/businessDate";
import ListRow from "@components/ListRow";
import { isEntryCodeVisible } from "@components/reservation/statusAppearance";
import Surface from "@components/Surface";
import useFormatters from "@hooks/useFormatters";
import useNow from "@hooks/useNow";
import useResource from "@hooks/useResource";
import routeNames from "@navigation/routeNames";

/** After a lost session, keeps the next reservation's QR within reach of a guest at the door. */
const CachedEntryCodeButton = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatStartAt } = useFormatters();
  const tonight = getBusinessDate(useNow());
  const { data: reservations = [] } = useResource("activeReservations");
  const reservation = reservations.find(
    ({ status, businessDate }) => isEntryCodeVisible(status) && businessDate >= tonight,
  );

  if (!reservation) {
    return null;
  }
  return (
    <Surface isList>
      <ListRow
        icon={QrCode}
        tone="accent"
        title={t("auth.showEntryCode")}
        subtitle={`${formatStartAt(reservation.startAt)} · ${reservation.tableLabel}`}
        onPress={() => navigation.navigate(routeNames.entryCode, { reservationId: reservation.id })}
      />
    </Surface>
  );
};

export default CachedEntryCodeButton;
