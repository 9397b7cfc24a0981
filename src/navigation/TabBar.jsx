import { useContext } from "react";
import { BottomTabBarHeightCallbackContext } from "@react-navigation/bottom-tabs";
import { StyleSheet, View } from "react-native";
import Animated, { useAnimatedStyle, withTiming } from "react-native-reanimated";
import Svg, { Circle, Path } from "react-native-svg";
import colors from "@assets/colors";
import motion from "@assets/motion";
import spacing from "@assets/spacing";
import AppText from "@components/AppText";
import Icon from "@components/Icon";
import Touchable from "@components/Touchable";
import useItemLayouts from "@hooks/useItemLayouts";

const ICON_SIZE = 22;
const MAX_LABEL_SCALE = 1.1;
const NOTCH_WIDTH = 60;
const NOTCH_HEIGHT = 16;
/** How far the notch's drawing, and so its dot, reaches above the bar's top edge. */
const NOTCH_RISE = 2;
const NOTCH_CURVE = "M0 2.5 C16 2.5 18 12.5 30 12.5 S44 2.5 60 2.5";

const Notch = ({ centerX }) => {
  const slideStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(centerX - NOTCH_WIDTH / 2, motion.slide) }],
  }));

  return (
    <Animated.View aria-hidden style={[styles.notch, slideStyle]}>
      <Svg width={NOTCH_WIDTH} height={NOTCH_HEIGHT}>
        <Path d={`${NOTCH_CURVE} V${NOTCH_RISE} H0 Z`} fill={colors.background} />
        <Path d={NOTCH_CURVE} fill="none" stroke={colors.border} />
        <Circle cx={NOTCH_WIDTH / 2} cy={4} r={3} fill={colors.accent} />
      </Svg>
    </Animated.View>
  );
};

const Tab = ({ options, isFocused, ...touchableProps }) => {
  const color = isFocused ? "accent" : "textMuted";

  return (
    <Touchable
      role="tab"
      label={options.title}
      aria-selected={isFocused}
      style={styles.tab}
      {...touchableProps}
    >
      <Icon icon={options.tabBarIcon} color={color} size={ICON_SIZE} />
      <AppText
        variant="caption"
        color={color}
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_LABEL_SCALE}
      >
        {options.title}
      </AppText>
    </Touchable>
  );
};

/** A screen's `tabBarIcon` option is a Lucide component. */
const TabBar = ({ state, descriptors, navigation, insets }) => {
  const reportHeight = useContext(BottomTabBarHeightCallbackContext);
  const [layouts, createLayoutHandler] = useItemLayouts();
  const focusedKey = state.routes[state.index].key;
  const focusedLayout = layouts[focusedKey];

  const openTab = (route) => {
    const event = navigation.emit({ type: "tabPress", target: route.key, canPreventDefault: true });
    if (route.key !== focusedKey && !event.defaultPrevented) {
      navigation.navigate(route.name, route.params);
    }
  };

  return (
    <View
      style={[styles.bar, { paddingBottom: Math.max(insets.bottom - spacing.sm, spacing.xs) }]}
      onLayout={(event) => reportHeight(event.nativeEvent.layout.height)}
    >
      <View role="tablist" style={styles.tabs}>
        {state.routes.map((route) => (
          <Tab
            key={route.key}
            options={descriptors[route.key].options}
            isFocused={route.key === focusedKey}
            onPress={() => openTab(route)}
            onLayout={createLayoutHandler(route.key)}
          />
        ))}
      </View>
      {focusedLayout && <Notch centerX={focusedLayout.x + focusedLayout.width / 2} />}
    </View>
  );
};

export default TabBar;

const styles = StyleSheet.create({
  bar: { backgroundColor: colors.surface },
  tabs: { flexDirection: "row", borderTopWidth: 1, borderTopColor: colors.border },
  // A tab is as wide as its label needs, so that one long label fits on a 320 pt screen.
  tab: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: "17%",
    alignItems: "center",
    gap: spacing.xs,
    paddingTop: spacing.lg,
    paddingBottom: spacing.xs,
  },
  notch: { position: "absolute", top: -NOTCH_RISE, left: 0, pointerEvents: "none" },
});
