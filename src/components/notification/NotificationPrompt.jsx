import BellRing from "lucide-react-native/icons/bell-ring";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useDispatch, useSelector } from "react-redux";
import spacing from "@assets/spacing";
import useNotificationPermission from "@hooks/useNotificationPermission";
import { selectAreNotificationsEnabled } from "@redux/selectors";
import { promptDismissed } from "@redux/slices/notificationsSlice";
import AppText from "../AppText";
import Button from "../Button";
import ButtonRow from "../ButtonRow";
import IconDisc from "../IconDisc";
import Surface from "../Surface";

/**
 * Says what notifications are for before the system asks. Renders nothing once it is answered.
 *
 * @param {{ subject: "reservation" | "queue" }} props
 */
const NotificationPrompt = ({ subject, style }) => {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { permission, requestPermission } = useNotificationPermission();
  const isEnabled = useSelector(selectAreNotificationsEnabled);
  const isDismissed = useSelector((state) => state.notifications.isPromptDismissed);
  if (permission !== "undetermined" || !isEnabled || isDismissed) {
    return null;
  }

  return (
    <Surface style={[styles.card, style]}>
      <View style={styles.row}>
        <IconDisc icon={BellRing} tone="accent" size={36} />
        <AppText variant="small" style={styles.message}>
          {t(`notifications.prompt.${subject}`)}
        </AppText>
      </View>
      <ButtonRow>
        <Button
          label={t("notifications.prompt.dismiss")}
          variant="secondary"
          size="small"
          onPress={() => dispatch(promptDismissed())}
        />
        <Button label={t("notifications.prompt.allow")} size="small" onPress={requestPermission} />
      </ButtonRow>
    </Surface>
  );
};

export default NotificationPrompt;

const styles = StyleSheet.create({
  card: { gap: spacing.md, padding: spacing.md },
  row: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  message: { flex: 1 },
});
