import { StyleSheet, View } from "react-native";
import colors from "@assets/colors";
import spacing, { radii } from "@assets/spacing";
import AppText from "@components/AppText";
import useFormatters from "@hooks/useFormatters";

/** `color` is a key of colors: the line's key in the takings bar. */
const AmountLine = ({ label, amount, color }) => {
  const { formatMoney } = useFormatters();

  return (
    <View accessible aria-label={`${label}: ${formatMoney(amount)}`} style={styles.line}>
      <View style={[styles.dot, { backgroundColor: colors[color] }]} />
      <AppText color="textMuted" style={styles.label}>
        {label}
      </AppText>
      <AppText variant="bodyStrong">{formatMoney(amount)}</AppText>
    </View>
  );
};

export default AmountLine;

const styles = StyleSheet.create({
  line: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
  dot: { width: spacing.sm, height: spacing.sm, borderRadius: radii.pill },
  label: { flex: 1 },
});
