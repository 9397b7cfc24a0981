import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import spacing, { radii } from "@assets/spacing";
import Skeleton from "../Skeleton";
import ReceiptPaper from "./ReceiptPaper";

const SkeletonRows = ({ labelWidths }) => (
  <View style={styles.rows}>
    {labelWidths.map((width) => (
      <View key={width} style={styles.row}>
        <Skeleton width={width} height={12} />
        <Skeleton width="20%" height={12} />
      </View>
    ))}
  </View>
);

const ReceiptSkeleton = () => {
  const { t } = useTranslation();

  return (
    <ReceiptPaper accessible role="progressbar" aria-label={t("ui.loading")} color="surface">
      <View style={styles.header}>
        <Skeleton width={110} height={22} />
        <Skeleton width={170} height={10} />
      </View>
      <SkeletonRows labelWidths={["50%", "40%"]} />
      <SkeletonRows labelWidths={["35%", "55%", "45%"]} />
      <SkeletonRows labelWidths={["30%", "38%"]} />
      <Skeleton height={50} radius={radii.chip} />
    </ReceiptPaper>
  );
};

export default ReceiptSkeleton;

const styles = StyleSheet.create({
  header: { alignItems: "center", gap: spacing.sm, paddingVertical: spacing.xs },
  rows: { gap: 10, paddingVertical: spacing.md },
  row: { flexDirection: "row", justifyContent: "space-between" },
});
