import { useEffect } from "react";
import { StyleSheet, View } from "react-native";
import Animated, { useAnimatedProps, useSharedValue, withTiming } from "react-native-reanimated";
import Svg, { Circle } from "react-native-svg";
import colors from "@assets/colors";
import motion from "@assets/motion";
import { radii } from "@assets/spacing";

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

export const RING_DIAMETER = 264;

const CENTER = RING_DIAMETER / 2;
const RADIUS = 111;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;
const CIRCLE_PROPS = { cx: CENTER, cy: CENTER, r: RADIUS, strokeWidth: 10, fill: "none" };

/**
 * A progress ring around `children`, read as one element by screen readers.
 *
 * @param {{ progress: number, color?: string }} props `progress` is from 0 to 1.
 */
const QueueRing = ({ progress, color = "accent", style, children, ...viewProps }) => {
  const dashOffset = useSharedValue(CIRCUMFERENCE);
  const arcProps = useAnimatedProps(() => ({ strokeDashoffset: dashOffset.value }));

  useEffect(() => {
    dashOffset.value = withTiming(CIRCUMFERENCE * (1 - progress), motion.pulse);
  }, [dashOffset, progress]);

  return (
    <View accessible style={[styles.ring, style]} {...viewProps}>
      <View style={styles.graphic}>
        <Svg width={RING_DIAMETER} height={RING_DIAMETER}>
          <Circle {...CIRCLE_PROPS} r={CENTER - 1} strokeWidth={1} stroke={colors.surfaceRaised} />
          <Circle {...CIRCLE_PROPS} stroke={colors.surfaceRaised} />
          <AnimatedCircle
            {...CIRCLE_PROPS}
            stroke={colors[color]}
            strokeLinecap="round"
            strokeDasharray={[CIRCUMFERENCE, CIRCUMFERENCE]}
            animatedProps={arcProps}
          />
        </Svg>
      </View>
      {children}
    </View>
  );
};

export default QueueRing;

const styles = StyleSheet.create({
  ring: {
    width: RING_DIAMETER,
    height: RING_DIAMETER,
    alignSelf: "center",
    alignItems: "center",
    justifyContent: "center",
    paddingHorizontal: 44,
    borderRadius: radii.pill,
  },
  // An SVG circle starts at three o'clock.
  graphic: { position: "absolute", top: 0, left: 0, transform: [{ rotate: "-90deg" }] },
});
