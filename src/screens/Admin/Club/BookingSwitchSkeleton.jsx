import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import spacing, { radii } from "@assets/spacing";
import Skeleton from "@components/Skeleton";
import Surface from "@components/Surface";

const BookingSwitchSkeleton = () => {
  const { t } = useTranslation();

  return (
    <Surface accessible role="progressbar" aria-label={t("ui.loading")} style={styles.card}>
      <View style={styles.row}>
        <Skeleton width={132} height={12} />
        <Skeleton width={50} height={30} radius={radii.pill} />
      </View>
      <Skeleton width="60%" height={24} />
      <Skeleton width="85%" height={14} />
    </Surface>
  );
};

export default BookingSwitchSkeleton;

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  row: { flexDirection: "row", alignItems: "center", justifyContent: "space-between" },
});
