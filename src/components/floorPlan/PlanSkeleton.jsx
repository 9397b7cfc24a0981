import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import colors from "@assets/colors";
import spacing, { radii } from "@assets/spacing";
import Skeleton from "../Skeleton";

const TABLE_COUNTS_BY_ROW = [2, 2, 4];

const PlanSkeleton = () => {
  const { t } = useTranslation();

  return (
    <View accessible role="progressbar" aria-label={t("ui.loading")} style={styles.plan}>
      <Skeleton width="44%" height={36} radius={radii.chip} style={styles.centered} />
      {TABLE_COUNTS_BY_ROW.map((tableCount, rowIndex) => (
        <View key={rowIndex} style={styles.tableRow}>
          {Array.from({ length: tableCount }, (_, index) => (
            <Skeleton key={index} width={44} height={44} radius={radii.pill} />
          ))}
        </View>
      ))}
      <Skeleton height={72} radius={radii.input} />
      <Skeleton width="54%" height={28} radius={radii.pill} style={styles.centered} />
    </View>
  );
};

export default PlanSkeleton;

const styles = StyleSheet.create({
  plan: {
    aspectRatio: 0.8,
    justifyContent: "space-between",
    padding: spacing.gutter,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.sheet,
  },
  tableRow: { flexDirection: "row", justifyContent: "space-between" },
  centered: { alignSelf: "center" },
});
