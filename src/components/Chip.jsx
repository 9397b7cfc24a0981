import { StyleSheet, View } from "react-native";
import colors, { getToneToken } from "@assets/colors";
import spacing, { radii, sizes } from "@assets/spacing";
import AppText from "./AppText";
import Icon from "./Icon";
import Touchable from "./Touchable";

const IDLE_LOOK = {
  backgroundColor: colors.surface,
  borderColor: colors.border,
  color: "textMuted",
};

const SELECTED_LOOKS = {
  filled: { backgroundColor: colors.accent, borderColor: colors.accent, color: "textInverse" },
  outlined: { backgroundColor: colors.surface, borderColor: colors.accent, color: "accent" },
};

/**
 * @param {object} props
 * @param {"filled" | "outlined"} [props.variant] The look when selected.
 * @param {{ tone: string, label: string }} [props.mark] A second, smaller line.
 */
const Chip = ({
  label,
  icon,
  mark,
  isSelected = false,
  variant = "filled",
  style,
  ...touchableProps
}) => {
  const { color, ...frameColors } = isSelected ? SELECTED_LOOKS[variant] : IDLE_LOOK;

  return (
    <Touchable
      label={mark ? `${label}, ${mark.label}` : label}
      aria-selected={isSelected}
      style={[styles.chip, frameColors, style]}
      {...touchableProps}
    >
      {icon && <Icon icon={icon} size={16} color={color} />}
      <View style={styles.texts}>
        <AppText variant="smallStrong" color={color}>
          {label}
        </AppText>
        {mark && (
          <AppText variant="caption" color={getToneToken(mark.tone)}>
            {mark.label}
          </AppText>
        )}
      </View>
    </Touchable>
  );
};

export default Chip;

const styles = StyleSheet.create({
  chip: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.pill,
    borderWidth: 1,
  },
  texts: { flexShrink: 1, alignItems: "center" },
});
