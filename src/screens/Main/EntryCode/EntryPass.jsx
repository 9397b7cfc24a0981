import { useCallback } from "react";
import { useFocusEffect } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import colors from "@assets/colors";
import spacing, { radii } from "@assets/spacing";
import AppText from "@components/AppText";
import OfflineTag from "@components/OfflineTag";
import EntryQrCode from "@components/reservation/EntryQrCode";
import formatEntryHint from "@components/reservation/formatEntryHint";
import ReservationStatusTag from "@components/reservation/ReservationStatusTag";
import useAdapters from "@hooks/useAdapters";
import useFormatters from "@hooks/useFormatters";

/** Keeps the display on at full brightness while the screen is focused. */
const useBrightDisplay = () => {
  const { brightness, keepAwake } = useAdapters();

  useFocusEffect(
    useCallback(() => {
      const restoreBrightness = brightness.maximize();
      const allowSleep = keepAwake.activate();
      return () => {
        restoreBrightness();
        allowSleep();
      };
    }, [brightness, keepAwake]),
  );
};

const EntryPass = ({ reservation, size }) => {
  const { t } = useTranslation();
  const { formatStartAt, translateField } = useFormatters();
  useBrightDisplay();

  const tableSummary = [
    translateField(reservation.hall, "name"),
    reservation.tableLabel,
    t("common.guestCount", { count: reservation.guests }),
  ].join(" · ");

  return (
    <>
      <View style={[styles.card, { width: size }]}>
        <EntryQrCode
          reservation={reservation}
          maxSize={size - spacing.lg}
          backgroundColor="white"
          codeStyle={styles.code}
        />
        <AppText variant="small" color="receiptTextMuted" align="center">
          {formatEntryHint(reservation, t)}
        </AppText>
      </View>
      <View style={styles.details}>
        <AppText variant="heading" align="center">
          {reservation.guestName}
        </AppText>
        <AppText align="center">{formatStartAt(reservation.startAt)}</AppText>
        <AppText color="textMuted" align="center">
          {tableSummary}
        </AppText>
      </View>
      <View style={styles.tags}>
        <ReservationStatusTag status={reservation.status} />
        <OfflineTag />
      </View>
    </>
  );
};

export default EntryPass;

const styles = StyleSheet.create({
  card: {
    alignSelf: "center",
    gap: spacing.xs,
    padding: spacing.sm,
    paddingBottom: spacing.gutter,
    borderRadius: radii.sheet,
    backgroundColor: colors.white,
  },
  code: { fontSize: 30, lineHeight: 38, letterSpacing: 6 },
  details: { gap: 2 },
  tags: { flexDirection: "row", flexWrap: "wrap", justifyContent: "center", gap: spacing.sm },
});
