import { StyleSheet, View } from "react-native";
import colors, { getTint, getToneToken } from "@assets/colors";
import { radii, sizes } from "@assets/spacing";
import Icon from "./Icon";

/** An icon on a circle that is not a control. */
const IconDisc = ({ icon, tone, size = sizes.touchTarget }) => {
  const color = tone ? getToneToken(tone) : "text";
  const backgroundColor = tone ? getTint(colors[color]) : colors.surfaceRaised;

  return (
    <View style={[styles.disc, { width: size, height: size, backgroundColor }]}>
      <Icon icon={icon} color={color} size={Math.round(size * 0.45)} />
    </View>
  );
};

export default IconDisc;

const styles = StyleSheet.create({
  disc: { alignItems: "center", justifyContent: "center", borderRadius: radii.pill },
});
