import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from "react-native-reanimated";
import { getRemainingCallTime, QUEUE_CALL_TIMEOUT_MS } from "@khazri/domain/queueRules";
import colors from "@assets/colors";
import motion from "@assets/motion";
import spacing, { radii } from "@assets/spacing";
import formatCountdown from "@utils/formatCountdown";
import AppText from "../AppText";
import QueueRing from "./QueueRing";
import useQueueClock from "./useQueueClock";

const REPEAT_FOREVER = -1;
/** The scale that each halo reaches at the peak of a pulse. */
const HALO_SCALES = [1.12, 1.28];

const Halo = ({ color, peakScale }) => {
  const scale = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.value }] }));

  useEffect(() => {
    scale.value = withRepeat(withTiming(peakScale, motion.pulse), REPEAT_FOREVER, true);
  }, [scale, peakScale]);

  return (
    <Animated.View
      style={[StyleSheet.absoluteFill, styles.halo, { backgroundColor: color }, pulseStyle]}
    />
  );
};

/** The time left to answer a call, in a pulsing ring. `haloColor` is a colour value. */
const CallCountdown = ({ queueEntry, haloColor }) => {
  const { t } = useTranslation();
  const now = useQueueClock(queueEntry);
  const remainingMs = getRemainingCallTime(queueEntry, now);

  return (
    <View style={styles.countdown}>
      {HALO_SCALES.map((peakScale) => (
        <Halo key={peakScale} color={haloColor} peakScale={peakScale} />
      ))}
      <QueueRing
        role="timer"
        progress={remainingMs / QUEUE_CALL_TIMEOUT_MS}
        color="success"
        style={styles.ring}
      >
        <AppText variant="overline" color="textMuted">
          {t("queue.called.timeLeft")}
        </AppText>
        <AppText variant="clock" allowFontScaling={false} style={styles.time}>
          {formatCountdown(remainingMs)}
        </AppText>
        <AppText color="textMuted" numberOfLines={1}>
          {t("common.guestCount", { count: queueEntry.guestCount })}
        </AppText>
      </QueueRing>
    </View>
  );
};

export default CallCountdown;

const styles = StyleSheet.create({
  countdown: { alignSelf: "center", marginVertical: spacing.sm },
  halo: { borderRadius: radii.pill, pointerEvents: "none" },
  ring: { backgroundColor: colors.background },
  time: { fontVariant: ["tabular-nums"] },
});
