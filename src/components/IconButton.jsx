import { ActivityIndicator, StyleSheet, View } from "react-native";
import colors, { getTint } from "@assets/colors";
import spacing, { radii, sizes } from "@assets/spacing";
import AppText from "./AppText";
import Icon from "./Icon";
import Touchable from "./Touchable";

const MAX_BADGE_COUNT = 99;

const VARIANTS = {
  primary: { backgroundColor: colors.accent, color: "textInverse" },
  secondary: { backgroundColor: colors.surfaceRaised, color: "text" },
  danger: { backgroundColor: getTint(colors.danger), color: "danger" },
  plain: { backgroundColor: colors.transparent, color: "textMuted" },
};

const IconButton = ({
  icon,
  label,
  variant = "secondary",
  size = sizes.touchTarget,
  hasDot = false,
  badgeCount = 0,
  isBusy = false,
  style,
  ...touchableProps
}) => {
  const { backgroundColor, color } = VARIANTS[variant];

  return (
    <Touchable
      label={label}
      isBusy={isBusy}
      style={[styles.button, { backgroundColor, width: size, height: size }, style]}
      {...touchableProps}
    >
      {isBusy ? (
        <ActivityIndicator aria-hidden color={colors[color]} />
      ) : (
        <Icon icon={icon} color={color} size={size > sizes.touchTarget ? 24 : 20} />
      )}
      {hasDot && <View style={styles.dot} />}
      {badgeCount > 0 && (
        <View style={styles.badge}>
          <AppText variant="caption" color="textInverse" align="center" allowFontScaling={false}>
            {badgeCount > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : badgeCount}
          </AppText>
        </View>
      )}
    </Touchable>
  );
};

export default IconButton;

const styles = StyleSheet.create({
  button: { alignItems: "center", justifyContent: "center", borderRadius: radii.pill },
  dot: {
    position: "absolute",
    top: "22%",
    right: "24%",
    width: 9,
    height: 9,
    borderRadius: radii.pill,
    backgroundColor: colors.accent,
  },
  badge: {
    position: "absolute",
    top: -2,
    right: -2,
    minWidth: 18,
    height: 18,
    justifyContent: "center",
    paddingHorizontal: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.accent,
  },
});
