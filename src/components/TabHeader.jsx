import { StyleSheet, View } from "react-native";
import spacing, { sizes } from "@assets/spacing";
import AppText from "./AppText";

const TabHeader = ({ title, eyebrow, eyebrowTag, subtitle, right }) => (
  <View style={styles.header}>
    <View style={styles.texts}>
      {Boolean(eyebrow) && (
        <View style={styles.eyebrow}>
          <AppText variant="small" color="textMuted">
            {eyebrow}
          </AppText>
          {eyebrowTag}
        </View>
      )}
      {/* A single word shrinks to fit instead of breaking across lines. */}
      <AppText
        role="heading"
        variant="title"
        numberOfLines={title?.includes(" ") ? 2 : 1}
        adjustsFontSizeToFit
      >
        {title}
      </AppText>
      {Boolean(subtitle) && (
        <AppText variant="small" color="textMuted">
          {subtitle}
        </AppText>
      )}
    </View>
    {right && <View style={styles.right}>{right}</View>}
  </View>
);

export default TabHeader;

const styles = StyleSheet.create({
  header: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.sm,
    paddingBottom: spacing.md,
  },
  texts: { flex: 1, minHeight: sizes.touchTarget, justifyContent: "center" },
  eyebrow: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", columnGap: spacing.sm },
  right: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
});
