import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { formatAmount } from "@khazri/domain/money";
import { calculateShortfall } from "@khazri/domain/totals";
import spacing from "@assets/spacing";
import useFormatters from "@hooks/useFormatters";
import AppText from "../AppText";
import ProgressBar from "../ProgressBar";

/** Renders nothing for a table without a minimum spend. */
const MinimumSpendProgress = ({ subtotal, minSpend, style }) => {
  const { t, i18n } = useTranslation();
  const { formatPrice } = useFormatters();

  if (minSpend === 0) {
    return null;
  }

  const shortfall = calculateShortfall({ subtotal, minSpend });
  const isReached = shortfall === 0;
  const subtotalText = formatAmount(subtotal, i18n.language, { isCompact: true });

  return (
    <View style={[styles.progress, style]}>
      <View style={styles.row}>
        <AppText variant="small" color={isReached ? "success" : "textMuted"} style={styles.message}>
          {isReached
            ? t("menu.minimumReached")
            : t("menu.shortfall", { amount: formatPrice(shortfall) })}
        </AppText>
        <AppText variant="smallStrong">{`${subtotalText} / ${formatPrice(minSpend)}`}</AppText>
      </View>
      <ProgressBar
        progress={subtotal / minSpend}
        label={t("menu.minimumSpend")}
        tone={isReached ? "success" : "accent"}
      />
    </View>
  );
};

export default MinimumSpendProgress;

const styles = StyleSheet.create({
  progress: { gap: spacing.sm },
  row: { flexDirection: "row", alignItems: "flex-end", gap: spacing.md },
  message: { flex: 1 },
});
