import { StyleSheet } from "react-native";
import spacing from "@assets/spacing";
import AppText from "@components/AppText";
import IconDisc from "@components/IconDisc";
import Touchable from "@components/Touchable";

const CardAction = ({ icon, tone, label, ...touchableProps }) => (
  <Touchable label={label} style={styles.action} {...touchableProps}>
    <IconDisc icon={icon} tone={tone} size={52} />
    <AppText variant="captionStrong" align="center">
      {label}
    </AppText>
  </Touchable>
);

export default CardAction;

const styles = StyleSheet.create({
  action: { flex: 1, maxWidth: 112, alignItems: "center", gap: spacing.sm },
});
