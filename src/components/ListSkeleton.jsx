import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import spacing, { radii, sizes } from "@assets/spacing";
import Skeleton from "./Skeleton";
import Surface from "./Surface";

/** @param {{ variant?: "row" | "card" }} props */
const ListSkeleton = ({ rowCount = 5, variant = "row", style }) => {
  const { t } = useTranslation();
  const Row = variant === "card" ? Surface : View;

  return (
    <View accessible role="progressbar" aria-label={t("ui.loading")} style={[styles.list, style]}>
      {Array.from({ length: rowCount }, (_, index) => (
        <Row key={index} style={styles.row}>
          <Skeleton
            width={sizes.touchTarget}
            height={sizes.touchTarget}
            radius={variant === "card" ? radii.chip : radii.pill}
          />
          <View style={styles.lines}>
            <Skeleton width={index % 2 === 0 ? "70%" : "55%"} height={14} />
            <Skeleton width="40%" height={12} />
          </View>
        </Row>
      ))}
    </View>
  );
};

export default ListSkeleton;

const styles = StyleSheet.create({
  list: { gap: spacing.md },
  row: { minHeight: 48, flexDirection: "row", alignItems: "center", gap: spacing.md },
  lines: { flex: 1, gap: spacing.sm },
});
