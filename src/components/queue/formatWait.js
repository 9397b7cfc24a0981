const MINUTES_PER_HOUR = 60;

/** "15 min", "1 h" or "1 h 15 min" */
const formatWait = (waitMinutes, t) => {
  const hours = Math.floor(waitMinutes / MINUTES_PER_HOUR);
  const minutes = waitMinutes % MINUTES_PER_HOUR;
  const hoursText = t("queue.hours", { hours });
  const minutesText = t("queue.minutes", { minutes });
  if (hours === 0) {
    return minutesText;
  }
  return minutes === 0 ? hoursText : `${hoursText} ${minutesText}`;
};

export default formatWait;
