import { selectAreNotificationsEnabled, selectIsSignedIn, selectLanguage } from "../selectors";
import observeStore from "../subscriptions/observeStore";
import connectPushGateway from "./connectPushGateway";
import monitorQueueCalls from "./monitorQueueCalls";
import monitorReservationStatuses from "./monitorReservationStatuses";
import {
  buildAnnouncementNotification,
  buildQueueCallNotification,
  buildStatusNotification,
  QUEUE_CALL_NOTIFICATION_ID,
} from "./notificationContent";
import syncReminders from "./syncReminders";

/** Starts every source of notifications, once the cache is restored. Returns the stop function. */
const startNotifications = (store, { notifier, pushGateway, crashReporter }) => {
  let lastTask = Promise.resolve();

  // Tasks run one at a time, so that a slow one cannot schedule a reminder after a sign-out.
  const enqueueTask = (runTask) => {
    lastTask = lastTask.then(runTask).catch((error) => crashReporter.report(error));
  };

  const showNotification = (buildNotification, subject) => {
    const state = store.getState();
    if (selectAreNotificationsEnabled(state)) {
      enqueueTask(async () => {
        if ((await notifier.getPermission()) === "granted") {
          await notifier.show(buildNotification(subject, selectLanguage(state)));
        }
      });
    }
  };

  const stopFunctions = [
    connectPushGateway(store, pushGateway, (announcement) =>
      showNotification(buildAnnouncementNotification, announcement),
    ),
    monitorReservationStatuses(store, (reservation) =>
      showNotification(buildStatusNotification, reservation),
    ),
    monitorQueueCalls(store, {
      onCall: (queueEntry) => showNotification(buildQueueCallNotification, queueEntry),
      onCallEnd: () => enqueueTask(() => notifier.cancel(QUEUE_CALL_NOTIFICATION_ID)),
    }),
    syncReminders(store, notifier, enqueueTask),
    observeStore(store, selectIsSignedIn, (isSignedIn) => {
      if (!isSignedIn) {
        enqueueTask(() => notifier.cancelAll());
      }
    }),
  ];
  return () => stopFunctions.forEach((stop) => stop());
};

export default startNotifications;
