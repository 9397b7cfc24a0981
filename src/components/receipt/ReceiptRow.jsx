import { StyleSheet, View } from "react-native";
import spacing from "@assets/spacing";
import AppText from "../AppText";

const ReceiptRow = ({ label, value, isStruckThrough = false, ...viewProps }) => {
  const color = isStruckThrough ? "receiptTextMuted" : "receiptText";
  const decorationStyle = isStruckThrough && styles.struckThrough;

  return (
    <View accessible style={styles.row} {...viewProps}>
      <AppText variant="mono" color={color} style={[styles.label, decorationStyle]}>
        {label}
      </AppText>
      <AppText variant="mono" color={color} style={decorationStyle}>
        {value}
      </AppText>
    </View>
  );
};

export default ReceiptRow;

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: spacing.md },
  label: { flex: 1 },
  struckThrough: { textDecorationLine: "line-through" },
});
