import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import colors from "@assets/colors";
import spacing, { radii, sizes } from "@assets/spacing";
import Skeleton from "../Skeleton";

const TABLE_COUNTS_BY_ROW = [2, 2, 4];

const HallBrowserSkeleton = () => {
  const { t } = useTranslation();

  return (
    <View accessible role="progressbar" aria-label={t("ui.loading")} style={styles.skeleton}>
      <View style={styles.controls}>
        <Skeleton width="auto" height={sizes.touchTarget} radius={radii.chip} style={styles.tabs} />
        <Skeleton width={sizes.touchTarget} height={sizes.touchTarget} radius={radii.pill} />
      </View>
      <View style={styles.plan}>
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
      <Skeleton width="80%" height={14} style={styles.centered} />
    </View>
  );
};

export default HallBrowserSkeleton;

const styles = StyleSheet.create({
  skeleton: { gap: spacing.md },
  controls: { flexDirection: "row", gap: spacing.sm },
  tabs: { flex: 1 },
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
