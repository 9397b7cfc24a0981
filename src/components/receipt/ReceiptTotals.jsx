import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import colors from "@assets/colors";
import spacing, { radii } from "@assets/spacing";
import useFormatters from "@hooks/useFormatters";
import AppText from "../AppText";
import ReceiptRow from "./ReceiptRow";

const ReceiptTotals = ({ reservation }) => {
  const { t } = useTranslation();
  const { formatAmount, formatMoney } = useFormatters();
  const { serviceChargeCancelled, cardAmount = 0, tillAmount = 0 } = reservation;
  const serviceLabel = t("receipt.service", { percent: reservation.serviceChargePct });

  return (
    <>
      <View>
        <ReceiptRow label={t("receipt.subtotal")} value={formatAmount(reservation.subtotal)} />
        <ReceiptRow
          label={serviceLabel}
          value={formatAmount(reservation.serviceCharge)}
          isStruckThrough={serviceChargeCancelled}
          aria-label={serviceChargeCancelled ? t("receipt.serviceCancelled") : undefined}
        />
        {reservation.hasDiscount && (
          <ReceiptRow label={t("receipt.discount")} value={formatAmount(-reservation.discount)} />
        )}
      </View>
      <View accessible style={styles.totalPanel}>
        <AppText variant="monoStrong" color="receiptPaper">
          {t("receipt.total")}
        </AppText>
        <AppText variant="figure" color="receiptPaper" align="right" style={styles.total}>
          {formatMoney(reservation.total)}
        </AppText>
      </View>
      {cardAmount + tillAmount > 0 && (
        <View>
          {cardAmount > 0 && (
            <ReceiptRow
              label={t("receipt.paidByCard", { lastDigits: reservation.paidCardLastDigits })}
              value={formatAmount(cardAmount)}
            />
          )}
          {tillAmount > 0 && (
            <ReceiptRow label={t("receipt.paidAtTill")} value={formatAmount(tillAmount)} />
          )}
        </View>
      )}
    </>
  );
};

export default ReceiptTotals;

const styles = StyleSheet.create({
  totalPanel: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.chip,
    backgroundColor: colors.receiptText,
  },
  total: { flexGrow: 1 },
});
