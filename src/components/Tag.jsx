import { StyleSheet, View } from "react-native";
import colors, { getTint, getToneToken } from "@assets/colors";
import spacing, { radii } from "@assets/spacing";
import AppText from "./AppText";
import Icon from "./Icon";

const Tag = ({ label, tone = "neutral", icon, style }) => {
  const color = getToneToken(tone);

  // The outer row keeps the pill at its own width in a column that stretches its children.
  return (
    <View style={[styles.row, style]}>
      <View style={[styles.pill, { backgroundColor: getTint(colors[color]) }]}>
        {icon && <Icon icon={icon} size={13} color={color} strokeWidth={2} />}
        <AppText variant="captionStrong" color={color} style={styles.label}>
          {label}
        </AppText>
      </View>
    </View>
  );
};

export default Tag;

const styles = StyleSheet.create({
  row: { maxWidth: "100%", flexDirection: "row", alignItems: "center" },
  pill: {
    flexShrink: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.xs,
    paddingHorizontal: 10,
    paddingVertical: spacing.xs,
    borderRadius: radii.chip,
  },
  label: { flexShrink: 1 },
});
