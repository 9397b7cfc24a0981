import { useEffect, useEffectEvent } from "react";
import { StyleSheet } from "react-native";
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from "react-native-reanimated";
import colors from "@assets/colors";

const RESULT_TIMEOUT_MS = 8000;

/** A line that runs out, then calls `onElapsed`. Unmounting it cancels the countdown. */
const DismissCountdown = ({ color, onElapsed }) => {
  const remainingFraction = useSharedValue(1);
  const lineStyle = useAnimatedStyle(() => ({ transform: [{ scaleX: remainingFraction.value }] }));
  const reportElapsed = useEffectEvent(onElapsed);

  useEffect(() => {
    remainingFraction.value = withTiming(0, { duration: RESULT_TIMEOUT_MS, easing: Easing.linear });
    const timeoutId = setTimeout(() => reportElapsed(), RESULT_TIMEOUT_MS);
    return () => clearTimeout(timeoutId);
  }, [remainingFraction]);

  return (
    <Animated.View
      aria-hidden
      style={[styles.line, { backgroundColor: colors[color] }, lineStyle]}
    />
  );
};

export default DismissCountdown;

const styles = StyleSheet.create({
  line: { height: 3, transformOrigin: "left" },
});
