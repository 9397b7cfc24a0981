import ShareIcon from "lucide-react-native/icons/share";
import { useTranslation } from "react-i18next";
import { Share } from "react-native";
import IconButton from "@components/IconButton";
import useFormatters from "@hooks/useFormatters";
import useResource from "@hooks/useResource";
import { buildDirectionsUrl } from "@utils/mapLinks";
import { presentToast } from "@utils/toast";

/** The message must never contain `qrToken` or `entryCode`: either one admits its holder. */
const ShareButton = ({ reservation }) => {
  const { t } = useTranslation();
  const { formatStartAt, translateField } = useFormatters();
  const { data: venue } = useResource("venue");

  if (!venue) {
    return null;
  }

  const shareReservation = () => {
    const message = t("reservation.share.message", {
      venue: translateField(venue, "name"),
      time: formatStartAt(reservation.startAt),
      hall: translateField(reservation.hall, "name"),
      table: reservation.tableLabel,
      address: translateField(venue, "address"),
      url: buildDirectionsUrl(venue),
    });
    Share.share({ message }).catch(() =>
      presentToast({ message: t("reservation.share.failed"), tone: "danger" }),
    );
  };

  return (
    <IconButton icon={ShareIcon} label={t("reservation.share.label")} onPress={shareReservation} />
  );
};

export default ShareButton;
