import { StyleSheet, View } from "react-native";
import colors, { withOpacity } from "@assets/colors";
import { radii } from "@assets/spacing";
import useAdapters from "@hooks/useAdapters";

const BLOCKED_GRADIENT = [colors.border, colors.surface];

/** The gradient of `card`, grey when it is blocked. `isReversed` swaps the two colours. */
const CardSurface = ({ card, isReversed = false, radius = radii.memberCard, style, children }) => {
  const { Gradient } = useAdapters();
  const [from, to] = card.blocked ? BLOCKED_GRADIENT : [card.gradientFrom, card.gradientTo];

  return (
    <View style={[styles.surface, { borderRadius: radius }, style]}>
      <Gradient colors={isReversed ? [to, from] : [from, to]} style={StyleSheet.absoluteFill} />
      {children}
      <View style={[StyleSheet.absoluteFill, styles.edge, { borderRadius: radius }]} />
    </View>
  );
};

export default CardSurface;

const styles = StyleSheet.create({
  surface: { flexGrow: 1, overflow: "hidden" },
  edge: { pointerEvents: "none", borderWidth: 1, borderColor: withOpacity(colors.white, 0.16) },
});
