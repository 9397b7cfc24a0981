import { limit as limitTo, orderBy } from "firebase/firestore";
import callFunction from "../callFunction";
import { buildQuery, watchDocument, watchQuery } from "../firestoreReads";
import { PAGE_SIZE } from "../queryLimits";

export const watchAnnouncements = ({ limit = PAGE_SIZE }, observer) =>
  watchQuery(buildQuery("announcements", orderBy("sentAt", "desc"), limitTo(limit)), observer);

export const watchAnnouncement = ({ announcementId }, observer) =>
  watchDocument(`announcements/${announcementId}`, observer);

export const sendAnnouncement = (request) => callFunction("sendAnnouncement", request);
