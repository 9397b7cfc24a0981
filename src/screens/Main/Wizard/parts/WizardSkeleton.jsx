import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import spacing, { radii } from "@assets/spacing";
import Skeleton from "@components/Skeleton";

const SkeletonRow = ({ count, height }) => (
  <View style={styles.row}>
    {Array.from({ length: count }, (_, index) => (
      <View key={index} style={styles.cell}>
        <Skeleton height={height} radius={radii.chip} />
      </View>
    ))}
  </View>
);

const WizardSkeleton = () => {
  const { t } = useTranslation();

  return (
    <View accessible role="progressbar" aria-label={t("ui.loading")} style={styles.skeleton}>
      <SkeletonRow count={5} height={3} />
      <Skeleton width="80%" height={28} />
      <Skeleton width="25%" height={12} />
      <SkeletonRow count={5} height={74} />
      <Skeleton width="40%" height={12} />
      <SkeletonRow count={4} height={46} />
      <Skeleton width="60%" height={12} />
      <SkeletonRow count={4} height={46} />
      <SkeletonRow count={4} height={46} />
    </View>
  );
};

export default WizardSkeleton;

const styles = StyleSheet.create({
  skeleton: { gap: spacing.lg },
  row: { flexDirection: "row", gap: spacing.sm },
  cell: { flex: 1 },
});
