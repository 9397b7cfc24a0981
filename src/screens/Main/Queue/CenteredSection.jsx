import { StyleSheet, View } from "react-native";
import spacing from "@assets/spacing";

/** Takes the screen's spare height and centres `children` in it. */
const CenteredSection = ({ children }) => <View style={styles.centered}>{children}</View>;

export default CenteredSection;

const styles = StyleSheet.create({
  centered: { flexGrow: 1, justifyContent: "center", gap: spacing.xl },
});
