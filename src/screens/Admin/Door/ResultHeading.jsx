import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { AccessibilityInfo, StyleSheet, View } from "react-native";
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";
import colors, { getTint } from "@assets/colors";
import motion from "@assets/motion";
import spacing, { radii } from "@assets/spacing";
import AppText from "@components/AppText";
import Icon from "@components/Icon";
import { DOOR_OUTCOMES } from "./doorOutcomes";

const LAYOUTS = {
  full: { diameter: 112, ringWidth: 16, titleVariant: "display" },
  compact: { diameter: 56, ringWidth: 8, titleVariant: "title" },
};

const ResultHeading = ({ outcome, subtitle, isCompact }) => {
  const { t } = useTranslation();
  const { color, icon } = DOOR_OUTCOMES[outcome];
  const { diameter, ringWidth, titleVariant } = isCompact ? LAYOUTS.compact : LAYOUTS.full;
  const title = t(`door.titles.${outcome}`);
  const scale = useSharedValue(0.6);
  const scaleStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.value }] }));

  useEffect(() => {
    scale.value = withTiming(1, motion.slide);
    AccessibilityInfo.announceForAccessibility(title);
  }, [scale, title]);

  return (
    <View style={styles.heading}>
      <Animated.View
        style={[
          styles.circle,
          { padding: ringWidth, marginBottom: ringWidth, backgroundColor: getTint(colors[color]) },
          scaleStyle,
        ]}
      >
        <View
          style={[
            styles.circle,
            { width: diameter, height: diameter, backgroundColor: colors[color] },
          ]}
        >
          <Icon icon={icon} size={diameter / 2} color="textInverse" />
        </View>
      </Animated.View>
      <AppText role="heading" variant={titleVariant} align="center">
        {title}
      </AppText>
      <AppText color="textMuted" align="center">
        {subtitle}
      </AppText>
    </View>
  );
};

export default ResultHeading;

const styles = StyleSheet.create({
  heading: { alignItems: "center", gap: spacing.xs },
  circle: { alignItems: "center", justifyContent: "center", borderRadius: radii.pill },
});
