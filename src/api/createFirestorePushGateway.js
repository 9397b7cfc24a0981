import { watchAnnouncements } from "./services/announcementService";

const WATCHED_ANNOUNCEMENT_COUNT = 5;

/**
 * Delivers each announcement that is sent while the gateway is registered and enabled.
 *
 * @returns {import("@context/AdaptersContext").PushGateway}
 */
const createFirestorePushGateway = () => {
  const handlers = new Set();
  let isEnabled = true;

  const register = () => {
    // Null until the first snapshot, whose announcements are old and are not delivered.
    let latestSentAt = null;
    const deliverNewAnnouncements = (announcements) => {
      if (latestSentAt !== null && isEnabled) {
        const newAnnouncements = announcements.filter(({ sentAt }) => sentAt > latestSentAt);
        // Oldest first, so that the newest ends on top of the notification list.
        for (const announcement of newAnnouncements.reverse()) {
          handlers.forEach((handler) => handler(announcement));
        }
      }
      latestSentAt = Math.max(latestSentAt ?? 0, ...announcements.map(({ sentAt }) => sentAt));
    };
    // The announcement list reports the same listener error to the user.
    return watchAnnouncements(
      { limit: WATCHED_ANNOUNCEMENT_COUNT },
      { onData: deliverNewAnnouncements, onError: () => {} },
    );
  };

  return {
    register,
    onMessage: (handler) => {
      handlers.add(handler);
      return () => handlers.delete(handler);
    },
    setEnabled: (value) => {
      isEnabled = value;
    },
  };
};

export default createFirestorePushGateway;
