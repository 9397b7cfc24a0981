import { useNavigation } from "@react-navigation/native";
import Clock from "lucide-react-native/icons/clock";
import MapPin from "lucide-react-native/icons/map-pin";
import MessageSquareText from "lucide-react-native/icons/message-square-text";
import Phone from "lucide-react-native/icons/phone";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { getCancellationDeadline, isPastCancellationDeadline } from "@khazri/domain/bookingRules";
import { formatPhone } from "@khazri/domain/phone";
import spacing from "@assets/spacing";
import Divider from "@components/Divider";
import ListRow from "@components/ListRow";
import Notice from "@components/Notice";
import PaymentNotice from "@components/reservation/PaymentNotice";
import Surface from "@components/Surface";
import useFormatters from "@hooks/useFormatters";
import useResource from "@hooks/useResource";
import routeNames from "@navigation/routeNames";
import { callPhone } from "@utils/externalLinks";

/** What the owner of an upcoming reservation needs to know before arriving. */
const VisitNotes = ({ reservation, now, isAdmin }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDateTime, translateField } = useFormatters();
  const { data: venue } = useResource("venue");
  const { startAt, note } = reservation;

  const deadlineMessage = isPastCancellationDeadline(startAt, now)
    ? t("reservation.notes.deadlinePassed")
    : t("reservation.notes.deadline", { time: formatDateTime(getCancellationDeadline(startAt)) });

  return (
    <View style={styles.notes}>
      <PaymentNotice bill={reservation} minSpend={reservation.minSpend} />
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
