import { useNavigation } from "@react-navigation/native";
import ArrowRight from "lucide-react-native/icons/arrow-right";
import ScanLine from "lucide-react-native/icons/scan-line";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { getBusinessDate } from "@khazri/domain/businessDate";
import colors, { gradients, withOpacity } from "@assets/colors";
import spacing, { radii, sizes } from "@assets/spacing";
import AppText from "@components/AppText";
import Icon from "@components/Icon";
import Touchable from "@components/Touchable";
import WindLines from "@components/WindLines";
import useAdapters from "@hooks/useAdapters";
import useFormatters from "@hooks/useFormatters";
import useNow from "@hooks/useNow";
import useResource from "@hooks/useResource";
import routeNames from "@navigation/routeNames";

const describePending = (t, pendingReservations) => {
  if (pendingReservations === undefined) {
    return t("home.adminSummary");
  }
  return pendingReservations.length === 0
    ? t("home.nothingPending")
    : t("home.pendingCount", { count: pendingReservations.length });
};

/** The entry to the admin area, with a shortcut to the door scanner. */
const AdminPanel = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { Gradient } = useAdapters();
  const { formatNight } = useFormatters();
  const businessDate = getBusinessDate(useNow());
  const { data: pendingReservations } = useResource("pendingReservations");
  const pendingText = describePending(t, pendingReservations);
  // Home stays mounted for the whole session, which keeps the door's offline list loaded.
  useResource("nightReservations", { businessDate });

  return (
    <View style={styles.panel}>
      <Gradient colors={gradients.admin} style={StyleSheet.absoluteFill} />
      <WindLines color="vip" />
      <Touchable
        label={`${t("home.adminArea")}, ${pendingText}`}
        onPress={() => navigation.navigate(routeNames.night)}
        style={styles.entry}
      >
        <View style={styles.texts}>
          <AppText variant="overline" color="vip">
            {formatNight(businessDate)}
          </AppText>
          <AppText variant="heading">{t("home.adminArea")}</AppText>
          <AppText variant="small">{pendingText}</AppText>
        </View>
        <View style={styles.arrow}>
          <Icon icon={ArrowRight} color="vip" />
        </View>
      </Touchable>
      <Touchable
        label={t("home.scanAtDoor")}
        onPress={() => navigation.navigate(routeNames.door)}
        style={styles.doorButton}
      >
        <Icon icon={ScanLine} color="textInverse" />
        <AppText variant="button" color="textInverse" style={styles.doorLabel}>
          {t("home.scanAtDoor")}
        </AppText>
      </Touchable>
    </View>
  );
};

export default AdminPanel;

const styles = StyleSheet.create({
  panel: {
    overflow: "hidden",
    borderRadius: radii.memberCard,
    borderWidth: 1,
    borderColor: withOpacity(colors.vip, 0.45),
  },
  entry: { flexDirection: "row", alignItems: "center", gap: spacing.md, padding: spacing.gutter },
  texts: { flex: 1, gap: 2 },
  arrow: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.pill,
    backgroundColor: withOpacity(colors.black, 0.35),
  },
  doorButton: {
    minHeight: sizes.control,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.sm,
    marginHorizontal: spacing.lg,
    marginBottom: spacing.lg,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.pill,
    backgroundColor: colors.vip,
  },
  doorLabel: { flexShrink: 1 },
});
