import { StyleSheet } from "react-native";
import Animated, { useAnimatedStyle, withTiming } from "react-native-reanimated";
import colors from "@assets/colors";
import motion from "@assets/motion";
import { radii } from "@assets/spacing";

const TRACK_WIDTH = 50;
const THUMB_SIZE = 24;
const THUMB_INSET = 3;
const THUMB_TRAVEL = TRACK_WIDTH - THUMB_SIZE - 2 * THUMB_INSET;

/** The drawing of a switch. Toggle and ToggleRow make it a control. */
const ToggleTrack = ({ isOn }) => {
  const trackStyle = useAnimatedStyle(() => ({
    backgroundColor: withTiming(isOn ? colors.accent : colors.border, motion.quick),
  }));
  const thumbStyle = useAnimatedStyle(() => ({
    backgroundColor: withTiming(isOn ? colors.background : colors.textMuted, motion.quick),
    transform: [{ translateX: withTiming(isOn ? THUMB_TRAVEL : 0, motion.quick) }],
  }));

  return (
    <Animated.View style={[styles.track, trackStyle]}>
      <Animated.View style={[styles.thumb, thumbStyle]} />
    </Animated.View>
  );
};

export default ToggleTrack;

const styles = StyleSheet.create({
  track: { width: TRACK_WIDTH, padding: THUMB_INSET, borderRadius: radii.pill },
  thumb: { width: THUMB_SIZE, height: THUMB_SIZE, borderRadius: radii.pill },
});
