import { ScrollView, StyleSheet } from "react-native";
import spacing from "@assets/spacing";

/** A row that scrolls sideways. With `isFullBleed` it runs through its parent's gutters. */
const ChipRow = ({ isFullBleed = true, style, ...scrollViewProps }) => (
  <ScrollView
    horizontal
    keyboardShouldPersistTaps="handled"
    showsHorizontalScrollIndicator={false}
    style={[styles.row, isFullBleed && styles.fullBleed, style]}
    contentContainerStyle={[styles.content, isFullBleed && styles.gutter]}
    {...scrollViewProps}
  />
);

export default ChipRow;

const styles = StyleSheet.create({
  row: { flexGrow: 0, flexShrink: 0 },
  fullBleed: { marginHorizontal: -spacing.gutter },
  content: { gap: spacing.sm },
  gutter: { paddingHorizontal: spacing.gutter },
});
