import { useEffect } from "react";
import { StyleSheet, View } from "react-native";
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from "react-native-reanimated";

const SLIDE_TIMING = { duration: 1100, easing: Easing.out(Easing.quad) };

/** With `isAnimated`, slides its children out of its own top edge once, as a printer would. */
const ReceiptEntrance = ({ isAnimated, children }) => {
  const offsetPercent = useSharedValue(isAnimated ? -100 : 0);
  const slideStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: `${offsetPercent.value}%` }],
  }));

  useEffect(() => {
    offsetPercent.value = withTiming(0, SLIDE_TIMING);
  }, [offsetPercent]);

  return (
    <View style={styles.viewport}>
      <Animated.View style={slideStyle}>{children}</Animated.View>
    </View>
  );
};

export default ReceiptEntrance;

const styles = StyleSheet.create({
  viewport: { overflow: "hidden" },
});
