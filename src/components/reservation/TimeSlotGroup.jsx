import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { formatClockTime } from "@khazri/domain/businessDate";
import colors, { withOpacity } from "@assets/colors";
import spacing, { radii } from "@assets/spacing";
import AppText from "../AppText";
import Touchable from "../Touchable";

const getAppearance = ({ isDisabled, isOutsideHours }, isSelected) => {
  if (isSelected) {
    return { style: styles.selected, color: "textInverse" };
  }
  if (isDisabled) {
    return { style: styles.disabled, color: "textMuted" };
  }
  return isOutsideHours ? { style: styles.adminOnly, color: "vip" } : { color: "text" };
};

/** A disabled slot still reports presses, so that the picker can give the reason. */
const TimeSlotGroup = ({ title, slots, value, onSlotPress }) => {
  const { t } = useTranslation();

  const renderSlot = (slot) => {
    const time = formatClockTime(slot.startAt);
    const isSelected = slot.startAt === value;
    const { style, color } = getAppearance(slot, isSelected);
    return (
      <View key={slot.startAt} style={styles.cell}>
        <Touchable
          label={slot.isDisabled ? t("reservation.time.closedSlot", { time }) : time}
          aria-selected={isSelected}
          onPress={() => onSlotPress(slot)}
          style={[styles.slot, style]}
        >
          <AppText variant="bodyStrong" color={color} numberOfLines={1} adjustsFontSizeToFit>
            {time}
          </AppText>
        </Touchable>
      </View>
    );
  };

  return (
    <View style={styles.group}>
      <AppText role="heading" variant="overline" color="textMuted">
        {title}
      </AppText>
      <View style={styles.grid}>{slots.map(renderSlot)}</View>
    </View>
  );
};

export default TimeSlotGroup;

const styles = StyleSheet.create({
  group: { gap: spacing.sm },
  grid: { flexDirection: "row", flexWrap: "wrap", margin: -spacing.xs },
  cell: { width: "25%", padding: spacing.xs },
  slot: {
    minHeight: 46,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.chip,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.accent, backgroundColor: colors.accent },
  disabled: { borderStyle: "dashed", backgroundColor: colors.transparent, opacity: 0.8 },
  adminOnly: { borderStyle: "dashed", borderColor: withOpacity(colors.vip, 0.45) },
});
