import { StyleSheet, View } from "react-native";
import spacing, { radii, sizes } from "@assets/spacing";
import Skeleton from "../Skeleton";

const CHIP_COUNT = 4;

const NightChipsSkeleton = () => (
  <View style={styles.row}>
    {Array.from({ length: CHIP_COUNT }, (_, index) => (
      <Skeleton
        key={index}
        width="auto"
        height={sizes.touchTarget}
        radius={radii.pill}
        style={styles.chip}
      />
    ))}
    <Skeleton width={sizes.touchTarget} height={sizes.touchTarget} radius={radii.pill} />
  </View>
);

export default NightChipsSkeleton;

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: spacing.sm },
  chip: { flex: 1 },
});
