import { useEffect } from "react";
import { StyleSheet } from "react-native";
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from "react-native-reanimated";
import colors from "@assets/colors";
import motion from "@assets/motion";
import { radii } from "@assets/spacing";

const DIMMED_OPACITY = 0.45;
const REPEAT_FOREVER = -1;

const Skeleton = ({ width = "100%", height = 16, radius = radii.small, style }) => {
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.value }));

  useEffect(() => {
    opacity.value = withRepeat(withTiming(DIMMED_OPACITY, motion.pulse), REPEAT_FOREVER, true);
  }, [opacity]);

  return (
    <Animated.View
      aria-hidden
      style={[styles.block, { width, height, borderRadius: radius }, pulseStyle, style]}
    />
  );
};

export default Skeleton;

const styles = StyleSheet.create({
  block: { backgroundColor: colors.border },
});
