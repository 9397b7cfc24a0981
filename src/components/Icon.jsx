import { View } from "react-native";
import colors from "@assets/colors";

/** Draws a Lucide `icon`. It is decorative: the control around it carries the label. */
const Icon = ({ icon: Glyph, size = 20, color = "text", strokeWidth = 1.8, style }) => (
  <View aria-hidden style={style}>
    <Glyph size={size} color={colors[color]} strokeWidth={strokeWidth} />
  </View>
);

export default Icon;
