import { StyleSheet, View } from "react-native";
import colors, { getToneToken } from "@assets/colors";
import { radii } from "@assets/spacing";
import Icon from "../Icon";

const TableBadge = ({ icon, tone, style }) => (
  <View style={[styles.badge, { backgroundColor: colors[getToneToken(tone)] }, style]}>
    <Icon icon={icon} size={10} strokeWidth={2.8} color="textInverse" />
  </View>
);

export default TableBadge;

const styles = StyleSheet.create({
  badge: {
    width: 20,
    height: 20,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.pill,
    borderWidth: 2,
    borderColor: colors.sheet,
  },
});
