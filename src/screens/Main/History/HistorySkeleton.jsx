import { StyleSheet, View } from "react-native";
import spacing, { radii, sizes } from "@assets/spacing";
import ListSkeleton from "@components/ListSkeleton";
import Skeleton from "@components/Skeleton";

const HistorySkeleton = () => (
  <View style={styles.skeleton}>
    <Skeleton height={92} radius={radii.input} />
    <Skeleton height={sizes.touchTarget} radius={radii.chip} />
    <ListSkeleton />
  </View>
);

export default HistorySkeleton;

const styles = StyleSheet.create({
  skeleton: { gap: spacing.lg },
});
