import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import spacing, { radii } from "@assets/spacing";
import Skeleton from "../Skeleton";
import Surface from "../Surface";
import { CARD_ASPECT_RATIO } from "./cardLayout";

const MemberCardSkeleton = () => {
  const { t } = useTranslation();

  return (
    <Surface accessible role="progressbar" aria-label={t("ui.loading")} style={styles.card}>
      <View style={styles.row}>
        <Skeleton width={84} height={18} />
        <Skeleton width={48} height={48} radius={radii.pill} />
      </View>
      <Skeleton width={160} height={32} />
    </Surface>
  );
};

export default MemberCardSkeleton;

const styles = StyleSheet.create({
  card: {
    aspectRatio: CARD_ASPECT_RATIO,
    justifyContent: "space-between",
    padding: spacing.gutter,
    borderRadius: radii.memberCard,
  },
  row: { flexDirection: "row", justifyContent: "space-between" },
});
