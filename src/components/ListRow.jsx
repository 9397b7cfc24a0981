import ChevronRight from "lucide-react-native/icons/chevron-right";
import { StyleSheet, View } from "react-native";
import spacing, { sizes } from "@assets/spacing";
import AppText from "./AppText";
import Icon from "./Icon";
import IconDisc from "./IconDisc";
import Touchable from "./Touchable";

const ListRow = ({
  icon,
  tone,
  leading,
  title,
  subtitle,
  value,
  trailing,
  onPress,
  hasChevron = Boolean(onPress),
  style,
  ...containerProps
}) => {
  const Container = onPress ? Touchable : View;

  return (
    <Container {...(onPress && { onPress })} style={[styles.row, style]} {...containerProps}>
      {icon ? <IconDisc icon={icon} tone={tone} /> : leading}
      <View style={styles.texts}>
        <AppText color={tone === "danger" ? "danger" : "text"}>{title}</AppText>
        {Boolean(subtitle) && (
          <AppText variant="small" color="textMuted">
            {subtitle}
          </AppText>
        )}
      </View>
      {value !== undefined && (
        <AppText color="textMuted" align="right" style={styles.value}>
          {value}
        </AppText>
      )}
      {trailing}
      {hasChevron && <Icon icon={ChevronRight} size={18} color="textMuted" />}
    </Container>
  );
};

export default ListRow;

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.control,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingVertical: spacing.sm,
  },
  texts: { flex: 1 },
  value: { maxWidth: "50%" },
});
