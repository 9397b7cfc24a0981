import { StyleSheet, View } from "react-native";
import colors, { getToneToken } from "@assets/colors";
import spacing, { radii } from "@assets/spacing";
import useIsShortWindow from "@hooks/useIsShortWindow";
import AppText from "./AppText";
import Button from "./Button";
import Glow from "./Glow";
import Icon from "./Icon";
import WindLines from "./WindLines";

const LAYOUTS = {
  full: { diameter: 148, iconSize: 54, title: "heading", message: "body", button: "large" },
  short: { diameter: 88, iconSize: 34, title: "heading", message: "small", button: "small" },
  compact: { diameter: 72, iconSize: 28, title: "bodyStrong", message: "small", button: "small" },
};

/** An empty, error or offline state. It fills its parent, unless `isCompact`. */
const StateMessage = ({
  icon,
  title,
  message,
  actionLabel,
  onAction,
  isActionBusy,
  tone = "accent",
  isCompact = false,
  style,
  children,
}) => {
  const isShortWindow = useIsShortWindow();
  const fillingLayout = isShortWindow ? LAYOUTS.short : LAYOUTS.full;
  const layout = isCompact ? LAYOUTS.compact : fillingLayout;
  const color = getToneToken(tone);

  return (
    <View
      style={[styles.container, !isCompact && (isShortWindow ? styles.short : styles.full), style]}
    >
      {icon && (
        <View style={[styles.emblem, { width: layout.diameter, height: layout.diameter }]}>
          <Glow
            color={tone === "accent" ? "glow" : color}
            opacity={0.3}
            height={layout.diameter}
            originX="20%"
          />
          <WindLines color={color} />
          <Icon icon={icon} size={layout.iconSize} color={color} strokeWidth={1.6} />
        </View>
      )}
      <View style={styles.texts}>
        {Boolean(title) && (
          <AppText role="heading" variant={layout.title} align="center">
            {title}
          </AppText>
        )}
        {Boolean(message) && (
          <AppText variant={layout.message} color="textMuted" align="center">
            {message}
          </AppText>
        )}
      </View>
      {Boolean(actionLabel && onAction) && (
        <Button
          label={actionLabel}
          size={layout.button}
          variant={isCompact ? "secondary" : "primary"}
          isBusy={isActionBusy}
          onPress={() => onAction()}
          style={isCompact ? styles.compactAction : styles.action}
        />
      )}
      {children}
    </View>
  );
};

export default StateMessage;

const styles = StyleSheet.create({
  container: {
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xl,
  },
  full: { flexGrow: 1, gap: spacing.xl },
  short: { flexGrow: 1, gap: spacing.lg, paddingVertical: spacing.sm },
  emblem: {
    alignItems: "center",
    justifyContent: "center",
    overflow: "hidden",
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
  },
  texts: { width: "100%", maxWidth: 320, gap: spacing.xs },
  action: { minWidth: 208, maxWidth: "100%" },
  compactAction: { minWidth: 128, maxWidth: "100%" },
});
