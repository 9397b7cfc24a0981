import Svg, { Line } from "react-native-svg";
import colors from "@assets/colors";

/** Drawn in SVG because iOS does not dash a border that is set on one side only. */
const DashedDivider = () => (
  <Svg width="100%" height={2}>
    <Line x1={0} y1={1} x2="100%" y2={1} stroke={colors.receiptRule} strokeDasharray={[3, 3]} />
  </Svg>
);

export default DashedDivider;
