import { StyleSheet } from "react-native";
import colors from "@assets/colors";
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

/** @param {{ variant?: "filled" | "outlined" }} props `variant` is the look when selected. */
const Chip = ({
  label,
  icon,
  isSelected = false,
  variant = "filled",
  style,
  ...touchableProps
}) => {
  const { color, ...frameColors } = isSelected ? SELECTED_LOOKS[variant] : IDLE_LOOK;

  return (
    <Touchable
      label={label}
      aria-selected={isSelected}
      style={[styles.chip, frameColors, style]}
      {...touchableProps}
    >
      {icon && <Icon icon={icon} size={16} color={color} />}
      <AppText variant="smallStrong" color={color} style={styles.label}>
        {label}
      </AppText>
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
  label: { flexShrink: 1 },
});
