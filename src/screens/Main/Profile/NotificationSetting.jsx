import Bell from "lucide-react-native/icons/bell";
import { useTranslation } from "react-i18next";
import { useDispatch, useSelector } from "react-redux";
import PermissionDeniedNotice from "@components/notification/PermissionDeniedNotice";
import Surface from "@components/Surface";
import ToggleRow from "@components/ToggleRow";
import useNotificationPermission from "@hooks/useNotificationPermission";
import { selectAreNotificationsEnabled } from "@redux/selectors";
import { updatePreferences } from "@redux/thunks/preferenceThunks";

/** The toggle is off until the system has asked for the permission, since nothing shows before. */
const NotificationSetting = () => {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const isEnabled = useSelector(selectAreNotificationsEnabled);
  const { permission, requestPermission } = useNotificationPermission();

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
        value={isEnabled && permission !== "undetermined"}
        onChange={handleChange}
      />
      <PermissionDeniedNotice />
    </Surface>
  );
};

export default NotificationSetting;
