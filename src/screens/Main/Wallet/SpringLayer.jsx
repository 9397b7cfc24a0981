import { useEffect } from "react";
import { StyleSheet } from "react-native";
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from "react-native-reanimated";
import spacing from "@assets/spacing";

const SPRING = { damping: 20, stiffness: 170, mass: 1 };

/** A layer between the gutters. It mounts at `initialTop` and springs to every `top`. */
const SpringLayer = ({ top, initialTop = 0, ...viewProps }) => {
  const offset = useSharedValue(initialTop);
  const offsetStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.value }] }));

  useEffect(() => {
    offset.value = withSpring(top, SPRING);
  }, [offset, top]);

  return <Animated.View style={[styles.layer, offsetStyle]} {...viewProps} />;
};

export default SpringLayer;

const styles = StyleSheet.create({
  layer: { position: "absolute", top: 0, left: spacing.gutter, right: spacing.gutter },
});
