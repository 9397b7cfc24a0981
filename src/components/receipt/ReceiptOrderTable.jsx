import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import spacing from "@assets/spacing";
import typography from "@assets/typography";
import useFormatters from "@hooks/useFormatters";
import AppText from "../AppText";
import ReceiptCaption from "./ReceiptCaption";

/** Every glyph of IBM Plex Mono is 0.6 em wide. */
const CHARACTER_WIDTH = typography.mono.fontSize * 0.6;

const TableRow = ({ name, qty, amount, amountWidth, ...textProps }) => (
  <View accessible style={styles.row}>
    <AppText {...textProps} style={styles.name}>
      {name}
    </AppText>
    <AppText {...textProps}>{qty}</AppText>
    <AppText {...textProps} align="right" style={{ minWidth: amountWidth }}>
      {amount}
    </AppText>
  </View>
);

const ReceiptOrderTable = ({ orderLines }) => {
  const { t } = useTranslation();
  const { formatAmount, translateField } = useFormatters();
  const { fontScale } = useWindowDimensions();

  if (orderLines.length === 0) {
    return <ReceiptCaption>{t("receipt.emptyOrder")}</ReceiptCaption>;
  }

  const amounts = orderLines.map((line) => formatAmount(line.qty * line.unitPrice));
  const characterCount = Math.max(...amounts.map((amount) => amount.length));
  const amountWidth = Math.ceil(characterCount * CHARACTER_WIDTH * fontScale);

  return (
    <View>
      <TableRow
        name={t("receipt.item")}
        qty={t("receipt.quantity")}
        amount="AZN"
        amountWidth={amountWidth}
        variant="monoSmall"
        color="receiptTextMuted"
      />
      {orderLines.map((line, index) => (
        <TableRow
          key={line.lineId}
          name={translateField(line, "name")}
          qty={line.qty}
          amount={amounts[index]}
          amountWidth={amountWidth}
          variant="mono"
          color="receiptText"
        />
      ))}
    </View>
  );
};

export default ReceiptOrderTable;

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: spacing.md },
  name: { flex: 1 },
});
