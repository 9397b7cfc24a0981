import { memo } from "react";
import { StyleSheet, View } from "react-native";
import Animated, { useAnimatedStyle, withTiming } from "react-native-reanimated";
import colors from "@assets/colors";
import motion from "@assets/motion";
import spacing, { radii } from "@assets/spacing";

const DOT_SIZE = 6;
const ACTIVE_DOT_WIDTH = 18;

const PageDot = memo(({ isActive }) => {
  const widthStyle = useAnimatedStyle(() => ({
    width: withTiming(isActive ? ACTIVE_DOT_WIDTH : DOT_SIZE, motion.quick),
  }));
  return <Animated.View style={[styles.dot, isActive && styles.activeDot, widthStyle]} />;
});

const PageDots = ({ count, activeIndex, label }) => (
  <View accessible role="img" aria-label={label} style={styles.row}>
    {Array.from({ length: count }, (_, index) => (
      <PageDot key={index} isActive={index === activeIndex} />
    ))}
  </View>
);

export default PageDots;

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "center",
    gap: DOT_SIZE,
    marginTop: spacing.md,
  },
  dot: {
    height: DOT_SIZE,
    borderRadius: radii.pill,
    opacity: 0.45,
    backgroundColor: colors.textMuted,
  },
  activeDot: { opacity: 1, backgroundColor: colors.accent },
});
