import { Easing } from "react-native-reanimated";

/** Configurations for withTiming, which skips the animation when reduce-motion is on. */
const motion = {
  quick: { duration: 160, easing: Easing.out(Easing.cubic) },
  slide: { duration: 260, easing: Easing.out(Easing.cubic) },
  pulse: { duration: 900, easing: Easing.inOut(Easing.quad) },
};

export default motion;
