import { StyleSheet, View } from "react-native";
import Animated, { useAnimatedStyle, withTiming } from "react-native-reanimated";
import colors, { getToneToken } from "@assets/colors";
import motion from "@assets/motion";
import { radii } from "@assets/spacing";

/** @param {{ progress: number }} props `progress` is clamped to the range from 0 to 1. */
const ProgressBar = ({ progress, label, tone = "accent", height = 6, style }) => {
  const percent = Math.round(Math.min(Math.max(progress, 0), 1) * 100);
  const fillStyle = useAnimatedStyle(() => ({ width: withTiming(`${percent}%`, motion.slide) }));

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.track, style]}
    >
      <Animated.View
        style={[styles.fill, { height, backgroundColor: colors[getToneToken(tone)] }, fillStyle]}
      />
    </View>
  );
};

export default ProgressBar;

const styles = StyleSheet.create({
  track: { overflow: "hidden", borderRadius: radii.pill, backgroundColor: colors.surfaceRaised },
  fill: { borderRadius: radii.pill },
});
