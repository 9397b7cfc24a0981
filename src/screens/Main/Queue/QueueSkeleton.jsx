import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import colors from "@assets/colors";
import spacing, { radii, sizes } from "@assets/spacing";
import { RING_DIAMETER } from "@components/queue/QueueRing";
import Skeleton from "@components/Skeleton";
import CenteredSection from "./CenteredSection";
import QueueLayout from "./QueueLayout";

const TILE_HEIGHT = 108;

const QueueSkeleton = () => {
  const { t } = useTranslation();

  return (
    <QueueLayout>
      <View accessible role="progressbar" aria-label={t("ui.loading")} style={styles.skeleton}>
        <CenteredSection>
          <View style={styles.ring}>
            <Skeleton width={72} height={72} radius={radii.input} />
            <Skeleton width={112} height={14} />
          </View>
        </CenteredSection>
        <View style={styles.tiles}>
          <Skeleton width="48%" height={TILE_HEIGHT} radius={radii.card} />
          <Skeleton width="48%" height={TILE_HEIGHT} radius={radii.card} />
        </View>
        <Skeleton height={sizes.control} radius={radii.pill} />
      </View>
    </QueueLayout>
  );
};

export default QueueSkeleton;

const styles = StyleSheet.create({
  skeleton: { flexGrow: 1, gap: spacing.lg },
  ring: {
    width: RING_DIAMETER - 2 * spacing.lg,
    aspectRatio: 1,
    alignSelf: "center",
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.md,
    margin: spacing.lg,
    borderRadius: radii.pill,
    borderWidth: 10,
    borderColor: colors.border,
  },
  tiles: { flexDirection: "row", justifyContent: "space-between" },
});
