import { StyleSheet, View } from "react-native";
import Svg, { Path } from "react-native-svg";
import colors from "@assets/colors";
import spacing from "@assets/spacing";

const TOOTH_COUNT = 25;
const TOOTH_WIDTH = 14;
const TOOTH_HEIGHT = 7;
/** The edge extends under the body, so that pixel rounding leaves no gap between them. */
const OVERLAP = 2;
const EDGE_HEIGHT = TOOTH_HEIGHT + OVERLAP;
const TOOTH_PATH = `l${TOOTH_WIDTH / 2} -${TOOTH_HEIGHT}l${TOOTH_WIDTH / 2} ${TOOTH_HEIGHT}`;
const EDGE_PATH = `M0 ${EDGE_HEIGHT}V${TOOTH_HEIGHT}${TOOTH_PATH.repeat(TOOTH_COUNT)}V${EDGE_HEIGHT}z`;

const ZigzagEdge = ({ color, style }) => (
  <View aria-hidden style={style}>
    <Svg
      width="100%"
      height={EDGE_HEIGHT}
      viewBox={`0 0 ${TOOTH_COUNT * TOOTH_WIDTH} ${EDGE_HEIGHT}`}
      preserveAspectRatio="none"
    >
      <Path d={EDGE_PATH} fill={colors[color]} />
    </Svg>
  </View>
);

/** `color` is a key of colors. */
const ReceiptPaper = ({ color = "receiptPaper", children, ...viewProps }) => (
  <View {...viewProps}>
    <ZigzagEdge color={color} style={styles.topEdge} />
    <View style={[styles.body, { backgroundColor: colors[color] }]}>{children}</View>
    <ZigzagEdge color={color} style={styles.bottomEdge} />
  </View>
);

export default ReceiptPaper;

const styles = StyleSheet.create({
  topEdge: { marginBottom: -OVERLAP },
  bottomEdge: { marginTop: -OVERLAP, transform: [{ scaleY: -1 }] },
  body: {
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.md,
    paddingBottom: spacing.lg,
  },
});
