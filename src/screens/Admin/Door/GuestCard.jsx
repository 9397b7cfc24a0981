import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { formatClockTime } from "@khazri/domain/businessDate";
import { maskCardNumber } from "@khazri/domain/cards";
import spacing from "@assets/spacing";
import AppText from "@components/AppText";
import Avatar from "@components/Avatar";
import Surface from "@components/Surface";
import useFormatters from "@hooks/useFormatters";
import useResource from "@hooks/useResource";

const LabeledValue = ({ label, value, color }) => (
  <View accessible aria-label={`${label}: ${value}`} style={styles.value}>
    <AppText variant="overline" color="textMuted">
      {label}
    </AppText>
    <AppText variant="title" color={color}>
      {value}
    </AppText>
  </View>
);

const GuestCard = ({ reservation, isCompact }) => {
  const { t } = useTranslation();
  const { translateField } = useFormatters();
  const { userId, memberCardNumber, note } = reservation;
  const { data: photo } = useResource("profilePhoto", { userId }, { isEnabled: Boolean(userId) });
  const name = reservation.guestName || t("night.unnamedGuest");
  const membership = [
    userId ? t("door.member") : t("door.nonMember"),
    memberCardNumber && maskCardNumber(memberCardNumber),
  ];

  return (
    <Surface style={styles.card}>
      <View style={styles.identity}>
        <Avatar name={name} photoUrl={photo?.photoUrl} size={isCompact ? 56 : 80} />
        <View style={styles.names}>
          <AppText variant="section">{name}</AppText>
          <AppText variant="small" color="textMuted">
            {membership.filter(Boolean).join(" · ")}
          </AppText>
        </View>
      </View>
      <View style={styles.values}>
        <LabeledValue
          label={translateField(reservation.hall, "name")}
          value={reservation.tableLabel}
          color={reservation.tableKind === "vip" ? "vip" : "text"}
        />
        <LabeledValue label={t("door.guests")} value={reservation.guests} />
        <LabeledValue label={t("door.startTime")} value={formatClockTime(reservation.startAt)} />
      </View>
      {Boolean(note) && <AppText variant="small">{t("night.note", { note })}</AppText>}
    </Surface>
  );
};

export default GuestCard;

const styles = StyleSheet.create({
  card: { gap: spacing.lg },
  identity: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  names: { flex: 1 },
  values: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
  value: { flexGrow: 1 },
});
