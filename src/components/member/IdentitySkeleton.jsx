import { StyleSheet, View } from "react-native";
import spacing, { radii } from "@assets/spacing";
import Skeleton from "../Skeleton";

/** The shape of an avatar beside a name, a phone number and a username. */
const IdentitySkeleton = ({ avatarSize }) => (
  <View style={styles.row}>
    <Skeleton width={avatarSize} height={avatarSize} radius={radii.pill} />
    <View style={styles.lines}>
      <Skeleton width="75%" height={18} />
      <Skeleton width="60%" height={14} />
      <Skeleton width="30%" height={12} />
    </View>
  </View>
);

export default IdentitySkeleton;

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: spacing.lg },
  lines: { flex: 1, gap: spacing.sm },
});
