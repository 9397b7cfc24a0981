import { createSelector } from "@reduxjs/toolkit";
import {
  selectAreNotificationsEnabled,
  selectClockOffset,
  selectIsSignedIn,
  selectLanguage,
  selectProfile,
} from "../selectors";
import observeStore from "../subscriptions/observeStore";
import listReminders from "./listReminders";

const NO_RESERVATIONS = [];

/** Returns null while the server's list is unknown, which leaves the schedule as it is. */
const selectRemindedReservations = (state) => {
  if (!selectIsSignedIn(state) || !selectAreNotificationsEnabled(state)) {
    return NO_RESERVATIONS;
  }
  const { isSynced, data } = state.resources.activeReservations ?? {};
  return isSynced && selectProfile(state) ? data : null;
};

/** The permission and the foreground flag are here because either can unblock scheduling. */
const selectScheduleInputs = createSelector(
  [
    selectRemindedReservations,
    selectLanguage,
    selectClockOffset,
    (state) => state.notifications.permission,
    (state) => state.connection.isForeground,
  ],
  (reservations, language, clockOffset) => ({ reservations, language, clockOffset }),
);

const reconcileSchedule = async (notifier, inputs) => {
  const reminders = listReminders({ ...inputs, deviceTime: Date.now() });
  const expectedIds = new Set(reminders.map(({ notification }) => notification.id));
  const obsoleteIds = (await notifier.getScheduledIds()).filter((id) => !expectedIds.has(id));
  await Promise.all(obsoleteIds.map((id) => notifier.cancel(id)));
  // iOS refuses to schedule without the permission.
  if ((await notifier.getPermission()) === "granted") {
    await Promise.all(
      reminders.map(({ notification, time }) => notifier.schedule(notification, time)),
    );
  }
};

/** Keeps the scheduled reminders in step with the user's reservations. */
const syncReminders = (store, notifier, enqueueTask) =>
  observeStore(store, selectScheduleInputs, (inputs) => {
    if (inputs.reservations) {
      enqueueTask(() => reconcileSchedule(notifier, inputs));
    }
  });

export default syncReminders;
