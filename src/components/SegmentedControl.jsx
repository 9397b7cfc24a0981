import { useEffect, useRef } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import Animated, { useAnimatedStyle, useReducedMotion, withTiming } from "react-native-reanimated";
import colors from "@assets/colors";
import motion from "@assets/motion";
import spacing, { radii, sizes } from "@assets/spacing";
import useItemLayouts from "@hooks/useItemLayouts";
import AppText from "./AppText";
import Touchable from "./Touchable";

const THUMB_INSET = spacing.xs;
/** How much of the previous segment stays in view after scrolling to the selected one. */
const SCROLL_MARGIN = 56;

const Thumb = ({ x, width }) => {
  const slideStyle = useAnimatedStyle(() => ({
    width: withTiming(width, motion.slide),
    transform: [{ translateX: withTiming(x, motion.slide) }],
  }));

  return <Animated.View style={[styles.thumb, slideStyle]} />;
};

/**
 * Options that do not fit scroll sideways. `isDense` fits more of them.
 *
 * @param {{ options: { value: string, label: string }[] }} props
 */
const SegmentedControl = ({ options, value, onChange, isDense = false, label, style }) => {
  const scrollRef = useRef(null);
  const isMotionReduced = useReducedMotion();
  const [layouts, createLayoutHandler] = useItemLayouts();
  const selectedLayout = layouts[value];
  const selectedX = selectedLayout?.x ?? 0;

  useEffect(() => {
    scrollRef.current.scrollTo({
      x: Math.max(selectedX - SCROLL_MARGIN, 0),
      animated: !isMotionReduced,
    });
  }, [selectedX, isMotionReduced]);

  return (
    <View style={[styles.track, style]}>
      <ScrollView
        ref={scrollRef}
        role="tablist"
        aria-label={label}
        horizontal
        bounces={false}
        keyboardShouldPersistTaps="handled"
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.segments}
      >
        {selectedLayout && <Thumb {...selectedLayout} />}
        {options.map((option) => (
          <Touchable
            key={option.value}
            role="tab"
            label={option.label}
            aria-selected={option.value === value}
            onPress={() => onChange(option.value)}
            onLayout={createLayoutHandler(option.value)}
            style={[styles.segment, isDense && styles.denseSegment]}
          >
            <AppText
              variant={isDense ? "smallStrong" : "label"}
              color={option.value === value ? "textInverse" : "textMuted"}
              numberOfLines={1}
            >
              {option.label}
            </AppText>
          </Touchable>
        ))}
      </ScrollView>
    </View>
  );
};

export default SegmentedControl;

const styles = StyleSheet.create({
  track: { overflow: "hidden", borderRadius: radii.chip, backgroundColor: colors.surface },
  segments: { flexGrow: 1, paddingHorizontal: THUMB_INSET },
  segment: {
    flexGrow: 1,
    minWidth: 64,
    minHeight: sizes.touchTarget,
    alignItems: "center",
    justifyContent: "center",
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
  denseSegment: { minWidth: sizes.touchTarget, paddingHorizontal: spacing.xs },
  thumb: {
    position: "absolute",
    top: THUMB_INSET,
    bottom: THUMB_INSET,
    left: 0,
    borderRadius: radii.chip - THUMB_INSET,
    backgroundColor: colors.accent,
  },
});
