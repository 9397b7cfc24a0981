import BellOff from "lucide-react-native/icons/bell-off";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useSelector } from "react-redux";
import spacing from "@assets/spacing";
import Notice from "@components/Notice";
import useNotificationPermission from "@hooks/useNotificationPermission";
import { selectAreNotificationsEnabled } from "@redux/selectors";

/** Shown only to a member whose notifications are on in the app and blocked by the system. */
const PermissionHint = () => {
  const { t } = useTranslation();
  const { permission, openSettings } = useNotificationPermission();
  const isEnabled = useSelector(selectAreNotificationsEnabled);
  if (permission !== "denied" || !isEnabled) {
    return null;
  }

  return (
    <Notice
      isBoxed
      tone="warning"
      icon={BellOff}
      message={t("notifications.denied")}
      actionLabel={t("notifications.openSettings")}
      onAction={openSettings}
      style={styles.hint}
    />
  );
};

export default PermissionHint;

const styles = StyleSheet.create({
  hint: { marginBottom: spacing.md },
});
