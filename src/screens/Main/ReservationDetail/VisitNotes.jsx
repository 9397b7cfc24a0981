import { useNavigation } from "@react-navigation/native";
import Clock from "lucide-react-native/icons/clock";
import MapPin from "lucide-react-native/icons/map-pin";
import MessageSquareText from "lucide-react-native/icons/message-square-text";
import Phone from "lucide-react-native/icons/phone";
import Wallet from "lucide-react-native/icons/wallet";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { getCancellationDeadline, isPastCancellationDeadline } from "@khazri/domain/bookingRules";
import { formatPhone } from "@khazri/domain/phone";
import { calculateMinimumTotal, calculateShortfall } from "@khazri/domain/totals";
import spacing from "@assets/spacing";
import Divider from "@components/Divider";
import ListRow from "@components/ListRow";
import Notice from "@components/Notice";
import Surface from "@components/Surface";
import useFormatters from "@hooks/useFormatters";
import useResource from "@hooks/useResource";
import routeNames from "@navigation/routeNames";
import { callPhone } from "@utils/externalLinks";

/** What the owner of an upcoming reservation needs to know before arriving. */
const VisitNotes = ({ reservation, now, isAdmin }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDateTime, formatPrice, translateField } = useFormatters();
  const { data: venue } = useResource("venue");
  const { startAt, note } = reservation;

  const paymentMessage =
    calculateShortfall(reservation) > 0
      ? t("reservation.notes.payMinimum", {
          minSpend: formatPrice(reservation.minSpend),
          minimumTotal: formatPrice(calculateMinimumTotal(reservation)),
        })
      : t("reservation.notes.pay");
  const deadlineMessage = isPastCancellationDeadline(startAt, now)
    ? t("reservation.notes.deadlinePassed")
    : t("reservation.notes.deadline", { time: formatDateTime(getCancellationDeadline(startAt)) });

  return (
    <View style={styles.notes}>
      <Notice icon={Wallet} message={paymentMessage} />
      {!isAdmin && <Notice icon={Clock} message={deadlineMessage} />}
      {Boolean(note) && (
        <Notice icon={MessageSquareText} message={t("reservation.notes.note", { note })} />
      )}
      {venue && (
        <Surface isList style={styles.contacts}>
          <ListRow
            icon={MapPin}
            title={t("reservation.notes.directions")}
            subtitle={translateField(venue, "address")}
            onPress={() => navigation.navigate(routeNames.venue)}
          />
          <Divider />
          <ListRow
            icon={Phone}
            title={t("common.callClub")}
            subtitle={formatPhone(venue.phone)}
            onPress={() => callPhone(venue.phone)}
          />
        </Surface>
      )}
    </View>
  );
};

export default VisitNotes;

const styles = StyleSheet.create({
  notes: { gap: spacing.md, paddingTop: spacing.xs },
  contacts: { marginTop: spacing.xs },
});
