import { StyleSheet, View } from "react-native";
import Svg, { Path } from "react-native-svg";
import colors from "@assets/colors";

const LINE_COUNT = 14;

/** In a 100 × 100 box, a line rises from the bottom left, levels off and rises to the right. */
const describeLine = (index) => {
  const left = 80 + index * 2.4;
  const middle = 62 + index * 2.2;
  const right = 22 + index * 3.6;
  return `M0 ${left} C16 ${left - 16} 30 ${middle + 1} 50 ${middle} S82 ${right + 26} 100 ${right}`;
};

const WIND_PATH = Array.from({ length: LINE_COUNT }, (_, index) => describeLine(index)).join(" ");

/** The brand motif. It stretches to fill its parent, unless `style` positions it. */
const WindLines = ({ color = "white", opacity = 0.22, style }) => (
  <View aria-hidden style={[StyleSheet.absoluteFill, styles.layer, style]}>
    <Svg width="100%" height="100%" viewBox="0 0 100 100" preserveAspectRatio="none">
      <Path
        d={WIND_PATH}
        fill="none"
        stroke={colors[color]}
        strokeOpacity={opacity}
        strokeWidth={0.8}
        vectorEffect="non-scaling-stroke"
      />
    </Svg>
  </View>
);

export default WindLines;

const styles = StyleSheet.create({
  layer: { pointerEvents: "none" },
});
