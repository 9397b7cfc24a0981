import { useEffect } from "react";
import { AccessibilityInfo, Platform, StyleSheet, View } from "react-native";
import colors, { getTint, getToneToken } from "@assets/colors";
import spacing, { radii } from "@assets/spacing";
import AppText from "./AppText";
import Button from "./Button";
import Icon from "./Icon";
import { getToneIcon } from "./toneIcons";

/** A line of guidance, a warning or an error. `message` is a string or nested AppText. */
const Notice = ({
  message,
  title,
  tone = "neutral",
  icon = getToneIcon(tone),
  isBoxed = false,
  actionLabel,
  onAction,
  style,
}) => {
  const color = getToneToken(tone);
  const errorText = tone === "danger" && typeof message === "string" ? message : null;

  // iOS ignores aria-live.
  useEffect(() => {
    if (errorText && Platform.OS === "ios") {
      AccessibilityInfo.announceForAccessibilityWithOptions(errorText, { queue: true });
    }
  }, [errorText]);

  return (
    <View
      style={[
        styles.notice,
        isBoxed && [styles.box, { backgroundColor: getTint(colors[color]) }],
        style,
      ]}
    >
      <Icon icon={icon} size={16} color={color} style={styles.icon} />
      <View style={styles.texts}>
        {Boolean(title) && (
          <AppText variant="smallStrong" color={color}>
            {title}
          </AppText>
        )}
        <AppText
          role={tone === "danger" ? "alert" : undefined}
          aria-live={tone === "danger" ? "polite" : undefined}
          variant="small"
          color={isBoxed ? "text" : color}
        >
          {message}
        </AppText>
        {Boolean(actionLabel) && (
          <Button
            variant="text"
            size="small"
            label={actionLabel}
            onPress={() => onAction()}
            style={styles.action}
          />
        )}
      </View>
    </View>
  );
};

export default Notice;

const styles = StyleSheet.create({
  notice: { flexDirection: "row", gap: spacing.sm },
  box: { padding: spacing.md, borderRadius: radii.input },
  icon: { marginTop: 1 },
  texts: { flex: 1 },
  // The touch target is taller than its label; the margin takes back the excess.
  action: { alignSelf: "flex-start", alignItems: "flex-start", marginBottom: -spacing.sm },
});
