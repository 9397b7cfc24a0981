import { StyleSheet, View } from "react-native";
import spacing, { sizes } from "@assets/spacing";
import AppText from "./AppText";
import Button from "./Button";

/** @param {{ variant?: "section" | "overline" }} props */
const SectionHeader = ({
  title,
  variant = "section",
  actionLabel,
  actionIcon,
  onAction,
  style,
}) => (
  <View style={[styles.header, style]}>
    <AppText
      role="heading"
      variant={variant}
      color={variant === "overline" ? "textMuted" : "text"}
      style={styles.title}
    >
      {title}
    </AppText>
    {Boolean(actionLabel) && (
      <Button
        variant="text"
        size="small"
        label={actionLabel}
        icon={actionIcon}
        onPress={onAction}
      />
    )}
  </View>
);

export default SectionHeader;

const styles = StyleSheet.create({
  header: {
    minHeight: sizes.touchTarget,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
  },
  title: { flex: 1 },
});
