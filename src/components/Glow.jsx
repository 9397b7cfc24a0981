import { useId } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Defs, RadialGradient, Rect, Stop } from "react-native-svg";
import colors from "@assets/colors";

/** A radial light that falls from the top edge of its parent, centred at `originX`. */
const Glow = ({ color = "glow", opacity = 0.36, height = 340, originX = "72%" }) => {
  const gradientId = useId();

  return (
    <View aria-hidden style={[styles.layer, { height }]}>
      <Svg width="100%" height="100%">
        <Defs>
          <RadialGradient id={gradientId} cx={originX} cy="0%" fx={originX} fy="0%" r="100%">
            <Stop offset="0" stopColor={colors[color]} stopOpacity={opacity} />
            <Stop offset="0.5" stopColor={colors[color]} stopOpacity={opacity * 0.36} />
            <Stop offset="1" stopColor={colors[color]} stopOpacity={0} />
          </RadialGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
};

export default Glow;

const styles = StyleSheet.create({
  layer: { position: "absolute", top: 0, left: 0, right: 0, pointerEvents: "none" },
});
