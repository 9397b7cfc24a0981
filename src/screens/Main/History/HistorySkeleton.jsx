import { StyleSheet, View } from "react-native";
import spacing, { radii, sizes } from "@assets/spacing";
import ListSkeleton from "@components/ListSkeleton";
import Skeleton from "@components/Skeleton";

const TILE_HEIGHT = 92;

const HistorySkeleton = () => (
  <View style={styles.skeleton}>
    <View style={styles.tiles}>
      <Skeleton width="48%" height={TILE_HEIGHT} radius={radii.input} />
      <Skeleton width="48%" height={TILE_HEIGHT} radius={radii.input} />
    </View>
    <Skeleton height={sizes.touchTarget} radius={radii.chip} />
    <ListSkeleton />
  </View>
);

export default HistorySkeleton;

const styles = StyleSheet.create({
  skeleton: { gap: spacing.lg },
  tiles: { flexDirection: "row", justifyContent: "space-between" },
});
