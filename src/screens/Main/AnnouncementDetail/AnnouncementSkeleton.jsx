import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import spacing, { radii } from "@assets/spacing";
import Skeleton from "@components/Skeleton";

const AnnouncementSkeleton = () => {
  const { t } = useTranslation();

  return (
    <View accessible role="progressbar" aria-label={t("ui.loading")} style={styles.skeleton}>
      <Skeleton height={260} radius={radii.memberCard} style={styles.cover} />
      <Skeleton width="30%" height={12} />
      <Skeleton width="70%" height={24} />
      <Skeleton />
      <Skeleton width="85%" />
    </View>
  );
};

export default AnnouncementSkeleton;

const styles = StyleSheet.create({
  skeleton: { gap: spacing.md },
  cover: { marginBottom: spacing.md },
});
