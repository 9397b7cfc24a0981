import { useCallback } from "react";
import { useDispatch, useSelector } from "react-redux";
import useResource from "@hooks/useResource";
import { selectProfile } from "@redux/selectors";
import { updatePreferences } from "@redux/thunks/preferenceThunks";
import { getReadTime, isUnread } from "./readState";

/**
 * `unreadAnnouncements` is newest first and limited to the first page.
 * `markReadThrough(announcement)` also marks every older one.
 */
const useAnnouncementReadState = () => {
  const dispatch = useDispatch();
  const readTime = useSelector((state) => getReadTime(selectProfile(state)));
  const { data: announcements = [] } = useResource("announcements");

  const markReadThrough = useCallback(
    // A server timestamp can hold a fraction of a millisecond, which a Date would drop.
    ({ sentAt }) => dispatch(updatePreferences({ announcementsReadAt: Math.ceil(sentAt) })),
    [dispatch],
  );

  return {
    readTime,
    unreadAnnouncements: announcements.filter((announcement) => isUnread(announcement, readTime)),
    markReadThrough,
  };
};

export default useAnnouncementReadState;
