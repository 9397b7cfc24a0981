import { useIsFocused } from "@react-navigation/native";
import { useEffect, useState } from "react";
import { useSelector } from "react-redux";
import useAdapters from "./useAdapters";

/**
 * `permission` is "granted", "denied" or "undetermined", and undefined until it is read.
 * It is read again on return to the screen or from the system settings.
 */
const useNotificationPermission = () => {
  const { notifier } = useAdapters();
  const isFocused = useIsFocused();
  const isForeground = useSelector((state) => state.connection.isForeground);
  const [permission, setPermission] = useState(undefined);

  useEffect(() => {
    if (isFocused && isForeground) {
      notifier.getPermission().then(setPermission);
    }
  }, [notifier, isFocused, isForeground]);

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
