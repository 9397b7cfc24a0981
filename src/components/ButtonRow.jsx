import { Children } from "react";
import { StyleSheet, View } from "react-native";
import spacing from "@assets/spacing";

/** Buttons that share a row, and move to rows of their own when their labels do not fit. */
const ButtonRow = ({ style, children }) => (
  <View style={[styles.row, style]}>
    {Children.map(children, (button) => button && <View style={styles.cell}>{button}</View>)}
  </View>
);

export default ButtonRow;

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
  cell: { flexGrow: 1, minWidth: "45%", maxWidth: "100%" },
});
