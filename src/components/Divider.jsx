import { StyleSheet, View } from "react-native";
import colors from "@assets/colors";

const Divider = ({ style }) => <View style={[styles.divider, style]} />;

export default Divider;

const styles = StyleSheet.create({
  divider: { height: 1, backgroundColor: colors.surfaceRaised },
});
