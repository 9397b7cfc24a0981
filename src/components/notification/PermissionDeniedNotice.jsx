import BellOff from "lucide-react-native/icons/bell-off";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useSelector } from "react-redux";
import spacing from "@assets/spacing";
import useNotificationPermission from "@hooks/useNotificationPermission";
import { selectAreNotificationsEnabled } from "@redux/selectors";
import Notice from "../Notice";

/** Shown only to a member whose notifications are on in the app and blocked by the system. */
const PermissionDeniedNotice = () => {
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
      style={styles.notice}
    />
  );
};

export default PermissionDeniedNotice;

const styles = StyleSheet.create({
  notice: { marginBottom: spacing.md },
});
