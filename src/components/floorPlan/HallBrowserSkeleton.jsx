import { StyleSheet, View } from "react-native";
import spacing, { radii, sizes } from "@assets/spacing";
import Skeleton from "../Skeleton";
import PlanSkeleton from "./PlanSkeleton";

const HallBrowserSkeleton = () => (
  <View style={styles.skeleton}>
    <View style={styles.controls}>
      <Skeleton width="auto" height={sizes.touchTarget} radius={radii.chip} style={styles.tabs} />
      <Skeleton width={sizes.touchTarget} height={sizes.touchTarget} radius={radii.pill} />
    </View>
    <PlanSkeleton />
  </View>
);

export default HallBrowserSkeleton;

const styles = StyleSheet.create({
  skeleton: { gap: spacing.md },
  controls: { flexDirection: "row", gap: spacing.sm },
  tabs: { flex: 1 },
});
