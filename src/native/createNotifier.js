import notifee, { AlarmType, AndroidImportance, TriggerType } from "@notifee/react-native";
import i18n from "@i18n/i18n";
import { getPermission, openSettings, requestPermission } from "./notificationPermission";
import observeNotificationPresses from "./observeNotificationPresses";

const CHANNEL_ID = "club";

// Creating an existing channel renames it, so its name follows the app's language.
const createChannel = () =>
  notifee.createChannel({
    id: CHANNEL_ID,
    name: i18n.t("native.notificationChannel"),
    importance: AndroidImportance.HIGH,
    sound: "default",
  });

const toNotifeeNotification = ({ id, title, body, url }) => ({
  id,
  title,
  body,
  data: { url },
  android: {
    channelId: CHANNEL_ID,
    smallIcon: "ic_notification",
    // Without a press action, a press does not open the app.
    pressAction: { id: "default" },
  },
  ios: { sound: "default" },
});

const show = async (notification) => {
  await createChannel();
  await notifee.displayNotification(toNotifeeNotification(notification));
};

const schedule = async (notification, time) => {
  await createChannel();
  // notifee throws on a past time. The notification that this call replaces is still obsolete.
  if (time <= Date.now()) {
    await notifee.cancelTriggerNotification(notification.id);
    return;
  }
  await notifee.createTriggerNotification(toNotifeeNotification(notification), {
    type: TriggerType.TIMESTAMP,
    timestamp: time,
    // An inexact alarm fires in Doze and needs no SCHEDULE_EXACT_ALARM permission.
    alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
  });
};

const createNotifier = ({ onError }) => ({
  getPermission,
  requestPermission,
  openSettings,
  show,
  schedule,
  getScheduledIds: () => notifee.getTriggerNotificationIds(),
  cancel: (id) => notifee.cancelNotification(id),
  cancelAll: () => notifee.cancelAllNotifications(),
  onPress: observeNotificationPresses({ onError }),
});

export default createNotifier;
