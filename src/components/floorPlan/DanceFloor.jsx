import { useId } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Defs, Ellipse, RadialGradient, Stop } from "react-native-svg";
import colors, { withOpacity } from "@assets/colors";

/** The glow's size, as a multiple of the dance floor's. */
const GLOW_RATIO = 1.45;
const RING_RATIOS = [0.38, 0.6, 0.82];
const RING_COLOR = withOpacity(colors.held, 0.14);

const DanceFloor = ({ feature: { x, y, w, h }, label }) => {
  const gradientId = useId();
  const width = w * GLOW_RATIO;
  const height = h * GLOW_RATIO;
  const center = { cx: width / 2, cy: height / 2 };
  const position = { left: x + (w - width) / 2, top: y + (h - height) / 2 };

  return (
    <View accessible role="img" aria-label={label} style={[styles.danceFloor, position]}>
      <Svg width={width} height={height}>
        <Defs>
          <RadialGradient id={gradientId} cx="50%" cy="50%" rx="50%" ry="50%">
            <Stop offset={0} stopColor={colors.danceFloor} stopOpacity={0.56} />
            <Stop offset={0.55} stopColor={colors.danceFloor} stopOpacity={0.22} />
            <Stop offset={1} stopColor={colors.danceFloor} stopOpacity={0} />
          </RadialGradient>
        </Defs>
        <Ellipse {...center} rx={width / 2} ry={height / 2} fill={`url(#${gradientId})`} />
        {RING_RATIOS.map((ratio) => (
          <Ellipse
            key={ratio}
            {...center}
            rx={(w / 2) * ratio}
            ry={(h / 2) * ratio}
            fill="none"
            stroke={RING_COLOR}
          />
        ))}
      </Svg>
    </View>
  );
};

export default DanceFloor;

const styles = StyleSheet.create({
  danceFloor: { position: "absolute" },
});
