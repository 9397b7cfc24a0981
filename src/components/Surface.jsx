import { StyleSheet, View } from "react-native";
import colors from "@assets/colors";
import spacing, { radii } from "@assets/spacing";
import Touchable from "./Touchable";

/** A card. `isList` removes the vertical padding, which list rows bring themselves. */
const Surface = ({ onPress, isList = false, style, ...containerProps }) => {
  const surfaceStyle = [styles.surface, isList && styles.list, style];

  return onPress ? (
    <Touchable onPress={onPress} style={surfaceStyle} {...containerProps} />
  ) : (
    <View style={surfaceStyle} {...containerProps} />
  );
};

export default Surface;

const styles = StyleSheet.create({
  surface: {
    padding: spacing.lg,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  list: { paddingVertical: spacing.xs },
});
