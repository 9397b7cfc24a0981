import { getCancellationDeadline } from "@khazri/domain/bookingRules";
import { formatClockTime } from "@khazri/domain/businessDate";
import { getCallExpiryTime } from "@khazri/domain/queueRules";
import { getFormatters } from "@i18n/formatters";
import i18n from "@i18n/i18n";
import { getAnnouncementLink, getReservationLink, QUEUE_LINK } from "@navigation/linking";

// Each function returns a LocalNotification. One with the id of an earlier one replaces it.

export const QUEUE_CALL_NOTIFICATION_ID = "queueCall";

/** "Sat 16 Jan · 23:00, Main T12" */
const formatSummary = ({ startAt, hall, tableLabel }, language) => {
  const { formatStartAt, translateField } = getFormatters(language);
  return `${formatStartAt(startAt)}, ${translateField(hall, "name")} ${tableLabel}`;
};

export const buildAnnouncementNotification = (announcement, language) => {
  const { translateField } = getFormatters(language);
  return {
    id: `announcement:${announcement.id}`,
    title: translateField(announcement, "title"),
    body: translateField(announcement, "body"),
    url: getAnnouncementLink(announcement.id),
  };
};

export const buildQueueCallNotification = (queueEntry, language) => {
  const t = i18n.getFixedT(language);
  return {
    id: QUEUE_CALL_NOTIFICATION_ID,
    title: t("queue.called.title"),
    body: t("notifications.calledBody", { time: formatClockTime(getCallExpiryTime(queueEntry)) }),
    url: QUEUE_LINK,
  };
};

/** `reservation.status` is "confirmed" or "cancelled". */
export const buildStatusNotification = (reservation, language) => {
  const t = i18n.getFixedT(language);
  const summary = formatSummary(reservation, language);
  const isConfirmed = reservation.status === "confirmed";
  return {
    id: `status:${reservation.id}`,
    title: isConfirmed ? t("notifications.confirmedTitle") : t("notifications.cancelledTitle"),
    body: isConfirmed
      ? t("notifications.confirmedBody", { summary })
      : [summary, reservation.cancellationReason].filter(Boolean).join(". "),
    url: getReservationLink(reservation.id),
  };
};

export const buildDeadlineReminder = (reservation, language) => {
  const t = i18n.getFixedT(language);
  return {
    id: `deadlineReminder:${reservation.id}`,
    title: t("notifications.deadlineTitle"),
    body: t("notifications.deadlineBody", {
      summary: formatSummary(reservation, language),
      time: formatClockTime(getCancellationDeadline(reservation.startAt)),
    }),
    url: getReservationLink(reservation.id),
  };
};

/** `reservation.status` is "pending" or "confirmed". */
export const buildStartReminder = (reservation, language) => {
  const t = i18n.getFixedT(language);
  const { id, status } = reservation;
  return {
    id: `startReminder:${id}`,
    title: t(`notifications.startTitle.${status}`),
    body: t(`notifications.startBody.${status}`, { summary: formatSummary(reservation, language) }),
    url: getReservationLink(id),
  };
};
