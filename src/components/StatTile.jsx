import { StyleSheet } from "react-native";
import spacing from "@assets/spacing";
import AppText from "./AppText";
import Icon from "./Icon";
import Surface from "./Surface";

/** A value over its label; tiles share a row equally. With an `icon`, the value is a phrase. */
const StatTile = ({ value, label, icon, onPress, style }) => (
  <Surface
    accessible
    aria-label={`${label}: ${value}`}
    onPress={onPress}
    style={[styles.tile, !icon && styles.dense, style]}
  >
    {icon && <Icon icon={icon} size={22} color="accent" style={styles.icon} />}
    <AppText
      variant={icon ? "section" : "heading"}
      numberOfLines={icon ? 2 : 1}
      adjustsFontSizeToFit
    >
      {value}
    </AppText>
    <AppText variant="small" color="textMuted">
      {label}
    </AppText>
  </Surface>
);

export default StatTile;

const styles = StyleSheet.create({
  tile: { flex: 1 },
  dense: { padding: spacing.md, paddingRight: spacing.xs },
  icon: { marginBottom: spacing.md },
});
