import { StyleSheet, View } from "react-native";
import spacing, { radii } from "@assets/spacing";
import { ANNOUNCEMENT_CARD_HEIGHT } from "@components/announcement/AnnouncementCard";
import ListSkeleton from "@components/ListSkeleton";
import Skeleton from "@components/Skeleton";

const AnnouncementsSkeleton = () => (
  <View style={styles.skeleton}>
    <Skeleton height={ANNOUNCEMENT_CARD_HEIGHT} radius={radii.card} />
    <ListSkeleton rowCount={4} variant="card" />
  </View>
);

export default AnnouncementsSkeleton;

const styles = StyleSheet.create({
  skeleton: { gap: spacing.md },
});
