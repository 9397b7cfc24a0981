import routeNames from "./routeNames";

export const QUEUE_LINK = "khazri://queue";
export const getReservationLink = (reservationId) => `khazri://reservations/${reservationId}`;
export const getAnnouncementLink = (announcementId) => `khazri://announcements/${announcementId}`;

/** An id becomes part of a Firestore path, so it has no slash and no reserved `__` prefix. */
const LINK_PATTERN = /^khazri:\/\/([a-z]+)(?:\/((?!__)[\w-]{1,128}))?\/?(?:[?#].*)?$/i;

/**
 * @returns {{ name: string, params: object, pop?: boolean } | null} The route that `url` opens, or
 *   null if it is not one of the app's links.
 */
export const parseLink = (url) => {
  const [, subject, id] = LINK_PATTERN.exec(url) ?? [];
  switch (subject?.toLowerCase()) {
    case "queue":
      return id ? null : { name: routeNames.tabs, params: { screen: routeNames.queue }, pop: true };
    case "reservations":
      return id ? { name: routeNames.reservationDetail, params: { reservationId: id } } : null;
    case "announcements":
      return id ? { name: routeNames.announcementDetail, params: { announcementId: id } } : null;
    default:
      return null;
  }
};
