import { memo } from "react";
import { useNavigation } from "@react-navigation/native";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import QrCode from "lucide-react-native/icons/qr-code";
import RotateCw from "lucide-react-native/icons/rotate-cw";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { isActiveStatus } from "@khazri/domain/reservationStatus";
import colors from "@assets/colors";
import spacing, { radii, sizes } from "@assets/spacing";
import useFormatters from "@hooks/useFormatters";
import routeNames from "@navigation/routeNames";
import AppText from "../AppText";
import Icon from "../Icon";
import IconButton from "../IconButton";
import Surface from "../Surface";
import Touchable from "../Touchable";
import ReservationStatusTag from "./ReservationStatusTag";
import { isEntryCodeVisible } from "./statusAppearance";

/** Below this window width the card uses less padding, so that its title keeps to one line. */
const COMPACT_WIDTH = 360;

/** Opens the reservation. Its button opens the entry code or, with `canBookAgain`, the wizard. */
const ReservationCard = ({ reservation, canBookAgain = false, style }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const formatters = useFormatters();
  const isCompact = useWindowDimensions().width < COMPACT_WIDTH;
  const { id: reservationId, status, businessDate } = reservation;
  const { weekday, day } = formatters.getNightParts(businessDate);
  const isActive = isActiveStatus(status);
  const hasQrButton = isEntryCodeVisible(status);
  const hasBookAgainButton = canBookAgain && !isActive;
  const hasChevron = !hasQrButton && !hasBookAgainButton && !isCompact;

  const title = [
    formatters.translateField(reservation.hall, "name"),
    reservation.tableLabel,
    formatters.formatArrivalTime(reservation.startAt),
  ].join(" · ");
  const detail =
    status === "billCompleted"
      ? formatters.formatMoney(reservation.total)
      : t("common.guestCount", { count: reservation.guests });
  const statusLabel = t(`reservation.status.${status}`);

  // The two buttons are siblings: a screen reader cannot reach a button inside another.
  return (
    <Surface style={[styles.card, isCompact && styles.compactCard, style]}>
      <Touchable
        label={[formatters.formatNight(businessDate), title, statusLabel, detail].join(", ")}
        onPress={() => navigation.navigate(routeNames.reservationDetail, { reservationId })}
        style={[styles.summary, isCompact && styles.compactSummary]}
      >
        <View style={[styles.dateTile, isCompact && styles.compactDateTile]}>
          <AppText variant="overline" color={isActive ? "accent" : "textMuted"}>
            {weekday}
          </AppText>
          <AppText variant="figure">{day}</AppText>
        </View>
        <View style={styles.texts}>
          <AppText variant={isCompact ? "label" : "bodyStrong"}>{title}</AppText>
          <View style={styles.details}>
            <ReservationStatusTag status={status} />
            <AppText variant="small" color="textMuted">
              {detail}
            </AppText>
          </View>
        </View>
        {hasChevron && <Icon icon={ChevronRight} size={18} color="textMuted" />}
      </Touchable>
      {hasQrButton && (
        <Touchable
          label={t("reservation.showEntryCode")}
          onPress={() => navigation.navigate(routeNames.entryCode, { reservationId })}
          style={styles.qrButton}
        >
          <Icon icon={QrCode} size={26} color="textInverse" strokeWidth={2} />
        </Touchable>
      )}
      {hasBookAgainButton && (
        <IconButton
          icon={RotateCw}
          label={t("reservation.list.bookAgain", { table: reservation.tableLabel })}
          onPress={() =>
            navigation.navigate(routeNames.wizard, { sourceReservationId: reservationId })
          }
        />
      )}
    </Surface>
  );
};

export default memo(ReservationCard);

const styles = StyleSheet.create({
  card: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.xs,
    padding: 0,
    paddingRight: 14,
  },
  compactCard: { paddingRight: 10 },
  summary: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    padding: 14,
    paddingRight: 0,
  },
  compactSummary: { gap: 10, padding: 10 },
  dateTile: {
    minWidth: 52,
    alignItems: "center",
    paddingHorizontal: spacing.xs,
    paddingVertical: 7,
    borderRadius: radii.chip,
    backgroundColor: colors.surfaceRaised,
  },
  compactDateTile: { minWidth: sizes.touchTarget },
  texts: { flex: 1, gap: 6 },
  details: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: spacing.sm,
    rowGap: spacing.xs,
  },
  qrButton: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: spacing.md,
    backgroundColor: colors.white,
  },
});
