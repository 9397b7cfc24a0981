import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import colors from "@assets/colors";
import spacing, { radii } from "@assets/spacing";
import AppText from "@components/AppText";
import Divider from "@components/Divider";
import Glow from "@components/Glow";
import Surface from "@components/Surface";
import useFormatters from "@hooks/useFormatters";
import AmountLine from "./AmountLine";

const TakingsCard = ({ summary }) => {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const takingsText = formatMoney(summary.takingsAmount);
  const sources = [
    { label: t("summary.billsByCard"), amount: summary.cardAmount, color: "accent" },
    { label: t("summary.billsAtTill"), amount: summary.tillAmount, color: "vip" },
    { label: t("summary.barCharges"), amount: summary.barChargeAmount, color: "held" },
  ];

  return (
    <Surface style={styles.card}>
      <Glow opacity={0.22} height={160} />
      <View accessible aria-label={`${t("summary.takings")}: ${takingsText}`} style={styles.total}>
        <AppText variant="overline" color="textMuted">
          {t("summary.takings")}
        </AppText>
        <AppText variant="display" numberOfLines={1} adjustsFontSizeToFit>
          {takingsText}
        </AppText>
      </View>
      <View aria-hidden style={styles.bar}>
        {sources
          .filter(({ amount }) => amount > 0)
          .map(({ color, amount }) => (
            <View
              key={color}
              style={[styles.segment, { flexGrow: amount, backgroundColor: colors[color] }]}
            />
          ))}
      </View>
      {sources.map((source) => (
        <AmountLine key={source.color} {...source} />
      ))}
      <AmountLine label={t("summary.refunds")} amount={-summary.refundAmount} color="danger" />
      <Divider />
      <AmountLine label={t("summary.topUps")} amount={summary.topUpAmount} color="success" />
      <AppText variant="small" color="textMuted">
        {t("summary.topUpsHint")}
      </AppText>
    </Surface>
  );
};

export default TakingsCard;

const styles = StyleSheet.create({
  card: { gap: spacing.md, overflow: "hidden" },
  total: { gap: spacing.xs },
  bar: {
    height: 10,
    flexDirection: "row",
    gap: 2,
    overflow: "hidden",
    borderRadius: radii.pill,
    backgroundColor: colors.surfaceRaised,
  },
  segment: { minWidth: spacing.xs },
});
