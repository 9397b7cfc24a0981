import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import spacing from "@assets/spacing";
import Chip from "@components/Chip";
import ChipRow from "@components/ChipRow";
import Notice from "@components/Notice";
import { STATUS_APPEARANCES } from "@components/reservation/statusAppearance";
import useFormatters from "@hooks/useFormatters";

/** @param {{ pendingCounts: [string, number][] }} props See usePendingCounts. */
const OtherNightRequests = ({ pendingCounts, onSelect }) => {
  const { t } = useTranslation();
  const { formatNight } = useFormatters();
  const totalCount = pendingCounts.reduce((sum, [, count]) => sum + count, 0);

  if (totalCount === 0) {
    return null;
  }
  return (
    <View style={styles.requests}>
      <Notice
        {...STATUS_APPEARANCES.pending}
        message={t("night.pendingOnOtherNights", { count: totalCount })}
        style={styles.notice}
      />
      <View style={styles.chips}>
        <ChipRow isFullBleed={false}>
          {pendingCounts.map(([businessDate, count]) => (
            <Chip
              key={businessDate}
              label={`${formatNight(businessDate)} · ${count}`}
              onPress={() => onSelect(businessDate)}
            />
          ))}
        </ChipRow>
      </View>
    </View>
  );
};

export default OtherNightRequests;

const styles = StyleSheet.create({
  requests: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
  notice: { width: "44%" },
  chips: { flex: 1 },
});
