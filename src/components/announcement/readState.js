/**
 * Returns the time up to which announcements count as read; those from before the account existed
 * always do. While `profile` is not loaded, nothing is unread.
 */
export const getReadTime = (profile) =>
  profile ? Math.max(profile.announcementsReadAt ?? 0, profile.createdAt ?? 0) : Infinity;

export const isUnread = (announcement, readTime) => announcement.sentAt > readTime;
