import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { formatClockTime } from "@khazri/domain/businessDate";
import spacing from "@assets/spacing";
import AppText from "../AppText";
import Avatar from "../Avatar";
import ReservationStatusTag from "../reservation/ReservationStatusTag";

/** A party as staff see it in a list. `children` are further lines under the table and time. */
const PartySummary = ({ reservation, hasStatus = false, nameStyle, children }) => {
  const { t } = useTranslation();
  const { guestName, tableLabel, tableKind, startAt, guests, status } = reservation;
  const name = guestName || t("night.unnamedGuest");

  return (
    <View style={styles.summary}>
      <Avatar name={name} />
      <View style={styles.texts}>
        <AppText variant="bodyStrong" style={nameStyle}>
          {name}
        </AppText>
        <AppText variant="small" color="textMuted">
          <AppText variant="smallStrong" color={tableKind === "vip" ? "vip" : "text"}>
            {tableLabel}
          </AppText>
          {` · ${formatClockTime(startAt)} · ${t("common.guestCount", { count: guests })}`}
        </AppText>
        {children}
        {hasStatus && <ReservationStatusTag status={status} style={styles.status} />}
      </View>
    </View>
  );
};

export default PartySummary;

const styles = StyleSheet.create({
  summary: { flexDirection: "row", gap: spacing.md },
  texts: { flex: 1, justifyContent: "center" },
  status: { marginTop: spacing.xs },
});
