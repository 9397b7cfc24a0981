import { StyleSheet, View } from "react-native";
import spacing from "@assets/spacing";
import AppText from "@components/AppText";
import useFormatters from "@hooks/useFormatters";

const AmountRow = ({ label, amount, isTotal = false }) => {
  const text = useFormatters().formatMoney(amount);
  return (
    <View accessible aria-label={`${label}: ${text}`} style={styles.row}>
      <AppText color="textMuted">{label}</AppText>
      <AppText variant={isTotal ? "title" : "figureSmall"} align="right" style={styles.amount}>
        {text}
      </AppText>
    </View>
  );
};

export default AmountRow;

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", columnGap: spacing.md },
  amount: { flexGrow: 1 },
});
