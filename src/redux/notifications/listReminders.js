import { getCancellationDeadline } from "@khazri/domain/bookingRules";
import { HOUR_MS } from "@khazri/domain/businessDate";
import { isUpcomingStatus } from "@khazri/domain/reservationStatus";
import { buildDeadlineReminder, buildStartReminder } from "./notificationContent";

/** The text of the start reminder names this duration. */
const REMINDER_LEAD_TIME_MS = HOUR_MS;

/**
 * Returns the reminders that must be scheduled for `reservations`.
 *
 * @param {object} options
 * @param {number} options.deviceTime The phone's clock, by which the system fires reminders.
 * @param {number} options.clockOffset Server time minus device time, in milliseconds.
 * @returns {{ notification: object, time: number }[]} Each `time` is on the phone's clock.
 */
const listReminders = ({ reservations, language, deviceTime, clockOffset }) =>
  reservations
    .filter(({ status }) => isUpcomingStatus(status))
    .flatMap((reservation) => [
      {
        notification: buildDeadlineReminder(reservation, language),
        eventTime: getCancellationDeadline(reservation.startAt),
      },
      { notification: buildStartReminder(reservation, language), eventTime: reservation.startAt },
    ])
    .map(({ notification, eventTime }) => ({
      notification,
      time: eventTime - REMINDER_LEAD_TIME_MS - clockOffset,
    }))
    .filter(({ time }) => time > deviceTime);

export default listReminders;
