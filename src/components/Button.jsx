import { ActivityIndicator, StyleSheet, View } from "react-native";
import colors, { getTint } from "@assets/colors";
import spacing, { radii, sizes } from "@assets/spacing";
import AppText from "./AppText";
import Icon from "./Icon";
import Touchable from "./Touchable";

const VARIANTS = {
  primary: { backgroundColor: colors.accent, color: "textInverse" },
  secondary: { backgroundColor: colors.surfaceRaised, color: "text" },
  danger: { backgroundColor: getTint(colors.danger), color: "danger" },
  text: { backgroundColor: colors.transparent, color: "accent" },
};

const SIZES = {
  large: { minHeight: sizes.control, padding: spacing.xl, textVariant: "button", iconSize: 20 },
  small: { minHeight: sizes.touchTarget, padding: spacing.lg, textVariant: "label", iconSize: 16 },
};

const Button = ({
  label,
  variant = "primary",
  size = "large",
  icon,
  isBusy = false,
  style,
  ...touchableProps
}) => {
  const { backgroundColor, color } = VARIANTS[variant];
  const { minHeight, padding, textVariant, iconSize } = SIZES[size];
  const paddingHorizontal = variant === "text" ? 0 : padding;

  return (
    <Touchable
      label={label}
      isBusy={isBusy}
      style={[styles.button, { backgroundColor, minHeight, paddingHorizontal }, style]}
      {...touchableProps}
    >
      {/* The label stays in the layout while busy, so that the button keeps its size. */}
      <View style={[styles.content, isBusy && styles.hidden]}>
        {icon && <Icon icon={icon} size={iconSize} color={color} />}
        <AppText variant={textVariant} color={color} align="center" style={styles.label}>
          {label}
        </AppText>
      </View>
      {isBusy && (
        <ActivityIndicator aria-hidden color={colors[color]} style={StyleSheet.absoluteFill} />
      )}
    </Touchable>
  );
};

export default Button;

const styles = StyleSheet.create({
  button: {
    minWidth: sizes.touchTarget,
    justifyContent: "center",
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
  },
  content: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.sm,
  },
  hidden: { opacity: 0 },
  label: { flexShrink: 1 },
});
