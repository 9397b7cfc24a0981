import { useIsFocused } from "@react-navigation/native";
import { useEffect, useState } from "react";
import { useSelector } from "react-redux";
import useAnnouncementReadState from "@components/announcement/useAnnouncementReadState";

/**
 * Marks every announcement as read while the list is on screen, and returns the read time from
 * before that, so that the unread marks stay for this visit.
 */
const useReadTimeAtOpening = () => {
  const isFocused = useIsFocused();
  const isForeground = useSelector((state) => state.connection.isForeground);
  const { readTime, unreadAnnouncements, markReadThrough } = useAnnouncementReadState();
  const [newestUnread] = unreadAnnouncements;

  // The first value is infinite if the profile is still loading.
  const [earliestReadTime, setEarliestReadTime] = useState(readTime);
  if (readTime < earliestReadTime) {
    setEarliestReadTime(readTime);
  }

  useEffect(() => {
    if (newestUnread && isFocused && isForeground) {
      markReadThrough(newestUnread);
    }
  }, [newestUnread, isFocused, isForeground, markReadThrough]);

  return earliestReadTime;
};

export default useReadTimeAtOpening;
