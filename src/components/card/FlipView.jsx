import { useEffect } from "react";
import { StyleSheet } from "react-native";
import Animated, {
  Easing,
  interpolate,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from "react-native-reanimated";

const FLIP_TIMING = { duration: 480, easing: Easing.inOut(Easing.cubic) };
const PERSPECTIVE = 1200;

/** Offsets the perspective, so that the near edge stays inside the parent's bounds at 90°. */
const EDGE_ON_SCALE = 0.84;

/** Opacity hides the far face, because Android's backfaceVisibility is unreliable in 3D. */
const useFaceStyle = (rotation, restingAngle) =>
  useAnimatedStyle(() => {
    const angle = rotation.value - restingAngle;
    return {
      opacity: Math.abs(angle) < 90 ? 1 : 0,
      transform: [
        { perspective: PERSPECTIVE },
        { rotateY: `${angle}deg` },
        { scale: interpolate(rotation.value, [0, 90, 180], [1, EDGE_ON_SCALE, 1]) },
      ],
    };
  });

/** Fills its parent with `front`, and rotates to `back` while `isFlipped`. */
const FlipView = ({ isFlipped, front, back }) => {
  const rotation = useSharedValue(0);
  const frontStyle = useFaceStyle(rotation, 0);
  const backStyle = useFaceStyle(rotation, 180);

  useEffect(() => {
    rotation.value = withTiming(isFlipped ? 180 : 0, FLIP_TIMING);
  }, [isFlipped, rotation]);

  return (
    <>
      <Animated.View aria-hidden={isFlipped} style={[StyleSheet.absoluteFill, frontStyle]}>
        {front}
      </Animated.View>
      <Animated.View aria-hidden={!isFlipped} style={[StyleSheet.absoluteFill, backStyle]}>
        {back}
      </Animated.View>
    </>
  );
};

export default FlipView;
