import ChevronRight from "lucide-react-native/icons/chevron-right";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import colors, { getTint } from "@assets/colors";
import spacing, { radii, sizes } from "@assets/spacing";
import AppText from "@components/AppText";
import Icon from "@components/Icon";
import { STATUS_APPEARANCES } from "@components/reservation/statusAppearance";
import Touchable from "@components/Touchable";
import useFormatters from "@hooks/useFormatters";

/**
 * Leads to the next night with a request after `businessDate`; from the last one, to the first.
 *
 * @param {{ pendingCounts: [string, number][] }} props See usePendingCounts.
 */
const OtherNightRequests = ({ businessDate, pendingCounts, onSelect }) => {
  const { t } = useTranslation();
  const { formatNight } = useFormatters();
  const otherCounts = pendingCounts.filter(([date]) => date !== businessDate);

  if (otherCounts.length === 0) {
    return null;
  }

  const [nextDate] = otherCounts.find(([date]) => date > businessDate) ?? otherCounts[0];
  const message = t("night.pendingOnOtherNights", {
    count: otherCounts.reduce((sum, [, count]) => sum + count, 0),
  });

  return (
    <Touchable
      label={`${message}, ${formatNight(nextDate)}`}
      onPress={() => onSelect(nextDate)}
      style={styles.banner}
    >
      <Icon icon={STATUS_APPEARANCES.pending.icon} size={16} color="warning" />
      <AppText variant="small" style={styles.message}>
        {message}
      </AppText>
      <AppText variant="smallStrong" color="warning">
        {formatNight(nextDate)}
      </AppText>
      <Icon icon={ChevronRight} size={16} color="warning" style={styles.chevron} />
    </Touchable>
  );
};

export default OtherNightRequests;

const styles = StyleSheet.create({
  banner: {
    minHeight: sizes.touchTarget,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.chip,
    backgroundColor: getTint(colors.warning),
  },
  message: { flex: 1 },
  chevron: { marginHorizontal: -spacing.xs },
});
