import { useIsFocused } from "@react-navigation/native";
import { useCallback, useEffect } from "react";
import { useDispatch, useSelector } from "react-redux";
import { permissionRead } from "@redux/slices/notificationsSlice";
import useAdapters from "./useAdapters";

/**
 * `permission` is "granted", "denied" or "undetermined", and undefined until it is read.
 * It is read again on return to the screen or from the system settings.
 */
const useNotificationPermission = () => {
  const { notifier } = useAdapters();
  const isFocused = useIsFocused();
  const isForeground = useSelector((state) => state.connection.isForeground);
  const dispatch = useDispatch();
  const permission = useSelector((state) => state.notifications.permission);
  const setPermission = useCallback((value) => dispatch(permissionRead(value)), [dispatch]);

  useEffect(() => {
    if (isFocused && isForeground) {
      notifier.getPermission().then(setPermission);
    }
  }, [notifier, isFocused, isForeground, setPermission]);

  return {
    permission,
    requestPermission: async () => setPermission(await notifier.requestPermission()),
    openSettings: async () => {
      await notifier.openSettings();
      setPermission(await notifier.getPermission());
    },
  };
};

export default useNotificationPermission;
