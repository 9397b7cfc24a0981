import Bell from "lucide-react-native/icons/bell";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useDispatch } from "react-redux";
import spacing from "@assets/spacing";
import Notice from "@components/Notice";
import Surface from "@components/Surface";
import ToggleRow from "@components/ToggleRow";
import useNotificationPermission from "@hooks/useNotificationPermission";
import { updatePreferences } from "@redux/thunks/preferenceThunks";

const NotificationSetting = ({ isEnabled }) => {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { permission, requestPermission, openSettings } = useNotificationPermission();

  const handleChange = (notificationsEnabled) => {
    dispatch(updatePreferences({ notificationsEnabled }));
    if (notificationsEnabled && permission === "undetermined") {
      requestPermission();
    }
  };

  return (
    <Surface isList>
      <ToggleRow
        icon={Bell}
        label={t("profile.notifications")}
        hint={t("profile.notificationsHint")}
        value={isEnabled}
        onChange={handleChange}
      />
      {isEnabled && permission === "denied" && (
        <Notice
          isBoxed
          tone="warning"
          message={t("profile.notificationsDenied")}
          actionLabel={t("profile.openSettings")}
          onAction={openSettings}
          style={styles.notice}
        />
      )}
    </Surface>
  );
};

export default NotificationSetting;

const styles = StyleSheet.create({
  notice: { marginBottom: spacing.md },
});
