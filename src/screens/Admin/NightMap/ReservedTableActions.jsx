import ArrowLeftRight from "lucide-react-native/icons/arrow-left-right";
import MessageSquareText from "lucide-react-native/icons/message-square-text";
import Phone from "lucide-react-native/icons/phone";
import ReceiptText from "lucide-react-native/icons/receipt-text";
import Ticket from "lucide-react-native/icons/ticket";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import spacing from "@assets/spacing";
import AppText from "@components/AppText";
import Avatar from "@components/Avatar";
import Button from "@components/Button";
import IconButton from "@components/IconButton";
import Notice from "@components/Notice";
import ReservationStatusTag from "@components/reservation/ReservationStatusTag";
import Surface from "@components/Surface";
import useConnection from "@hooks/useConnection";
import useFormatters from "@hooks/useFormatters";
import useResource from "@hooks/useResource";
import routeNames from "@navigation/routeNames";
import { callPhone } from "@utils/externalLinks";

const ReservedTableActions = ({ reservation, onNavigate, onMove }) => {
  const { t } = useTranslation();
  const { formatArrivalTime, formatMoney } = useFormatters();
  const { isOffline } = useConnection();
  const { id: reservationId, userId, guestName, guestPhone, guests, status, note } = reservation;
  const { data: photo } = useResource("profilePhoto", { userId }, { isEnabled: Boolean(userId) });
  const isSeated = status === "seated";

  return (
    <>
      <Surface style={styles.card}>
        <View style={styles.row}>
          <Avatar name={guestName} photoUrl={photo?.photoUrl} size={52} />
          <View style={styles.fill}>
            <AppText variant="section">{guestName}</AppText>
            <AppText variant="small" color="textMuted">
              {formatArrivalTime(reservation.startAt)} · {t("common.guestCount", { count: guests })}
            </AppText>
          </View>
          {Boolean(guestPhone) && (
            <IconButton
              icon={Phone}
              label={t("night.phoneGuest", { name: guestName })}
              onPress={() => callPhone(guestPhone)}
            />
          )}
        </View>
        <View style={styles.row}>
          <ReservationStatusTag status={status} style={styles.fill} />
          {reservation.total > 0 && (
            <AppText variant="figureSmall">{formatMoney(reservation.total)}</AppText>
          )}
        </View>
        {Boolean(note) && <Notice icon={MessageSquareText} message={note} />}
      </Surface>
      <View style={styles.buttons}>
        {isSeated && (
          <Button
            icon={ReceiptText}
            label={t("night.openBill")}
            onPress={() => onNavigate(routeNames.bill, { reservationId })}
          />
        )}
        <Button
          variant={isSeated ? "secondary" : "primary"}
          icon={Ticket}
          label={t("floor.table.openReservation")}
          onPress={() => onNavigate(routeNames.reservationDetail, { reservationId })}
        />
        <Button
          variant="secondary"
          icon={ArrowLeftRight}
          label={t("floor.table.move")}
          isDisabled={isOffline}
          onPress={() => onMove(reservationId)}
        />
      </View>
    </>
  );
};

export default ReservedTableActions;

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  row: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  fill: { flex: 1 },
  buttons: { gap: spacing.sm },
});
