import { useEffect, useRef, useState } from "react";
import { StyleSheet, View } from "react-native";
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";
import motion from "@assets/motion";
import spacing from "@assets/spacing";
import AppText from "@components/AppText";
import Notice from "@components/Notice";
import Screen from "@components/Screen";
import { useWizard } from "../WizardContext";
import StepHeader from "./StepHeader";

const SLIDE_DISTANCE = 72;
const DOUBLE_TAP_INTERVAL_MS = 300;

/** Each step's button is in the same position, so a double tap would skip a step or reserve. */
const DoubleTapGuard = ({ children }) => {
  const [isBlocking, setIsBlocking] = useState(true);

  useEffect(() => {
    const timeoutId = setTimeout(() => setIsBlocking(false), DOUBLE_TAP_INTERVAL_MS);
    return () => clearTimeout(timeoutId);
  }, []);

  return <View style={isBlocking && styles.blocking}>{children}</View>;
};

/** A step's screen. Its content slides in, and starts with the server's last refusal. */
const StepFrame = ({ title, subtitle, footer, isScrollable = true, children }) => {
  const { direction, refusal } = useWizard().draft;
  const scrollRef = useRef(null);
  const offset = useSharedValue(direction);

  useEffect(() => {
    offset.set(withTiming(0, motion.slide));
  }, [offset]);

  useEffect(() => {
    if (refusal) {
      scrollRef.current?.scrollTo({ y: 0, animated: false });
    }
  }, [refusal]);

  const slideStyle = useAnimatedStyle(() => ({
    opacity: 1 - Math.abs(offset.get()),
    transform: [{ translateX: offset.get() * SLIDE_DISTANCE }],
  }));

  return (
    <View style={styles.frame}>
      <Screen
        header={<StepHeader />}
        footer={<DoubleTapGuard>{footer}</DoubleTapGuard>}
        isScrollable={isScrollable}
        scrollRef={scrollRef}
      >
        <Animated.View style={[styles.content, !isScrollable && styles.filled, slideStyle]}>
          <View style={styles.titles}>
            <AppText role="heading" variant="title">
              {title}
            </AppText>
            {Boolean(subtitle) && <AppText color="textMuted">{subtitle}</AppText>}
          </View>
          {refusal && <Notice tone="danger" isBoxed message={refusal.detail} />}
          {children}
        </Animated.View>
      </Screen>
    </View>
  );
};

export default StepFrame;

const styles = StyleSheet.create({
  frame: { flex: 1, overflow: "hidden" },
  content: { gap: spacing.md, paddingTop: spacing.sm },
  filled: { flex: 1 },
  titles: { gap: 2 },
  blocking: { pointerEvents: "none" },
});
