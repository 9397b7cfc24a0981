import { StyleSheet, View } from "react-native";
import spacing, { radii, sizes } from "@assets/spacing";
import ListSkeleton from "@components/ListSkeleton";
import Skeleton from "@components/Skeleton";

const TILE_KEYS = ["tables", "guests", "queue"];

const NightSkeleton = () => (
  <View style={styles.skeleton}>
    <View style={styles.tiles}>
      {TILE_KEYS.map((key) => (
        <Skeleton key={key} width="31.5%" height={68} radius={radii.card} />
      ))}
    </View>
    <Skeleton height={sizes.control} radius={radii.input} />
    <Skeleton height={sizes.touchTarget} radius={radii.chip} />
    <ListSkeleton variant="card" rowCount={3} />
  </View>
);

export default NightSkeleton;

const styles = StyleSheet.create({
  skeleton: { flex: 1, gap: spacing.md, overflow: "hidden" },
  tiles: { flexDirection: "row", justifyContent: "space-between" },
});
