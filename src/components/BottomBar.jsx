import { StyleSheet, View } from "react-native";
import colors from "@assets/colors";
import spacing from "@assets/spacing";
import useBottomInset from "@hooks/useBottomInset";
import AppText from "./AppText";

/** A screen's footer. A `title` or `subtitle` puts a summary to the left of the children. */
const BottomBar = ({ title, subtitle, isRow = false, isPlain = false, children }) => {
  const bottomInset = useBottomInset();
  const hasSummary = Boolean(title || subtitle);

  return (
    <View
      style={[
        styles.bar,
        !isPlain && styles.raised,
        (isRow || hasSummary) && styles.row,
        { paddingBottom: Math.max(bottomInset, spacing.md) },
      ]}
    >
      {hasSummary && (
        <View style={styles.summary}>
          {Boolean(title) && <AppText variant="bodyStrong">{title}</AppText>}
          {Boolean(subtitle) && (
            <AppText variant="small" color="textMuted">
              {subtitle}
            </AppText>
          )}
        </View>
      )}
      {children}
    </View>
  );
};

export default BottomBar;

const styles = StyleSheet.create({
  bar: {
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.md,
    backgroundColor: colors.background,
  },
  raised: { borderTopWidth: 1, borderTopColor: colors.border, backgroundColor: colors.surface },
  row: { flexDirection: "row", alignItems: "center" },
  summary: { flex: 1 },
});
