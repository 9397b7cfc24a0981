import { StyleSheet, View } from "react-native";
import spacing, { radii, sizes } from "@assets/spacing";
import ListSkeleton from "../ListSkeleton";
import Skeleton from "../Skeleton";

const CHIP_WIDTHS = ["30%", "24%", "32%"];

const MenuSkeleton = () => (
  <View style={styles.skeleton}>
    <View style={styles.chips}>
      {CHIP_WIDTHS.map((width) => (
        <Skeleton key={width} width={width} height={sizes.touchTarget} radius={radii.pill} />
      ))}
    </View>
    <ListSkeleton style={styles.rows} />
  </View>
);

export default MenuSkeleton;

const styles = StyleSheet.create({
  skeleton: { flex: 1, gap: spacing.gutter, overflow: "hidden" },
  chips: { flexDirection: "row", gap: spacing.sm },
  rows: { gap: spacing.xl },
});
