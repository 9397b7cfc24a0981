import CreditCard from "lucide-react-native/icons/credit-card";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import spacing, { radii } from "@assets/spacing";
import AppText from "../AppText";
import IconDisc from "../IconDisc";
import Surface from "../Surface";
import WindLines from "../WindLines";
import Wordmark from "../Wordmark";

const NoCardPlaceholder = () => {
  const { t } = useTranslation();

  return (
    <Surface style={styles.card}>
      <WindLines color="accent" opacity={0.1} />
      <View style={styles.row}>
        <Wordmark color="textMuted" />
        <IconDisc icon={CreditCard} tone="accent" />
      </View>
      <View style={styles.texts}>
        <AppText variant="section">{t("cards.emptyTitle")}</AppText>
        <AppText variant="small" color="textMuted">
          {t("cards.emptyMessage")}
        </AppText>
      </View>
    </Surface>
  );
};

export default NoCardPlaceholder;

const styles = StyleSheet.create({
  card: {
    gap: spacing.xxl,
    overflow: "hidden",
    padding: spacing.gutter,
    borderRadius: radii.memberCard,
  },
  row: { flexDirection: "row", alignItems: "flex-start", justifyContent: "space-between" },
  texts: { gap: spacing.xs },
});
