import notifee, { EventType } from "@notifee/react-native";
import { Platform } from "react-native";

/**
 * Listens from the start of the process, because the press that launches the app arrives before
 * any component has mounted. Such a press is kept for the first handler.
 *
 * @returns {(handler: (url: string) => void) => () => void} The notifier's `onPress`.
 */
const observeNotificationPresses = ({ onError }) => {
  const handlers = new Set();
  let pendingUrl = null;
  let lastPressedId = null;
  // iOS reports the launching press as an ordinary event.
  let needsInitialNotification = Platform.OS === "android";

  const dispatchPress = ({ id, data }) => {
    if (!data?.url) {
      return;
    }
    lastPressedId = id;
    pendingUrl = handlers.size === 0 ? data.url : null;
    handlers.forEach((handler) => handler(data.url));
  };

  const handleEvent = async ({ type, detail }) => {
    if (type === EventType.PRESS) {
      dispatchPress(detail.notification);
    }
  };

  // Android can report the launching press both here and as a background event.
  const dispatchInitialPress = async () => {
    const initialPress = await notifee.getInitialNotification();
    if (initialPress && initialPress.notification.id !== lastPressedId) {
      dispatchPress(initialPress.notification);
    }
  };

  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(handleEvent);

  return (handler) => {
    handlers.add(handler);
    if (pendingUrl) {
      handler(pendingUrl);
      pendingUrl = null;
    }
    if (needsInitialNotification) {
      needsInitialNotification = false;
      dispatchInitialPress().catch(onError);
    }
    return () => {
      handlers.delete(handler);
    };
  };
};

export default observeNotificationPresses;
