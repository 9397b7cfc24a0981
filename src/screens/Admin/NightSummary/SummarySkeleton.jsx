import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import spacing, { radii } from "@assets/spacing";
import Skeleton from "@components/Skeleton";
import Surface from "@components/Surface";

const AMOUNT_LABEL_WIDTHS = ["44%", "38%", "32%", "26%", "36%"];

const SummarySkeleton = () => {
  const { t } = useTranslation();

  return (
    <View accessible role="progressbar" aria-label={t("ui.loading")} style={styles.skeleton}>
      <Surface style={styles.card}>
        <Skeleton width={72} height={12} />
        <Skeleton width={172} height={30} />
        <Skeleton height={10} radius={radii.pill} />
        {AMOUNT_LABEL_WIDTHS.map((width) => (
          <View key={width} style={styles.amountLine}>
            <Skeleton width={width} height={14} />
            <Skeleton width="22%" height={14} />
          </View>
        ))}
      </Surface>
      <Skeleton height={68} radius={radii.card} />
    </View>
  );
};

export default SummarySkeleton;

const styles = StyleSheet.create({
  skeleton: { flex: 1, gap: spacing.md, overflow: "hidden" },
  card: { gap: spacing.lg },
  amountLine: { flexDirection: "row", justifyContent: "space-between" },
});
