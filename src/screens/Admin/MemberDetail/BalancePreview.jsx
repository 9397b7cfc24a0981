import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { maskCardNumber } from "@khazri/domain/cards";
import spacing, { radii } from "@assets/spacing";
import AppText from "@components/AppText";
import CardSurface from "@components/card/CardSurface";
import WindLines from "@components/WindLines";
import useFormatters from "@hooks/useFormatters";

/** `card` with the balance that `change` (signed qəpik) would leave on it. */
const BalancePreview = ({ card, change }) => {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const currentText = t("members.balanceNow", { amount: formatMoney(card.balance) });
  const resultText = formatMoney(card.balance + change);

  return (
    <View accessible aria-label={`${t("members.balanceAfter")}: ${resultText}. ${currentText}`}>
      <CardSurface card={card} radius={radii.card} style={styles.card}>
        <WindLines opacity={0.14} />
        <View style={styles.row}>
          <AppText variant="overline" color="white" style={styles.label}>
            {t("members.balanceAfter")}
          </AppText>
          <AppText variant="smallStrong" color="white">
            {maskCardNumber(card.cardNumber)}
          </AppText>
        </View>
        <AppText variant="title" color="white" numberOfLines={1} adjustsFontSizeToFit>
          {resultText}
        </AppText>
        <AppText variant="small" color="white">
          {currentText}
        </AppText>
      </CardSurface>
    </View>
  );
};

export default BalancePreview;

const styles = StyleSheet.create({
  card: { gap: 2, padding: spacing.lg },
  row: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
  label: { flex: 1 },
});
