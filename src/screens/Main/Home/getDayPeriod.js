import { toBakuWallClock } from "@khazri/domain/businessDate";

/** The evening lasts until 05:00: "good night" is a farewell, and the club is still open. */
const getDayPeriod = (time) => {
  const hour = toBakuWallClock(time).hour();
  if (hour < 5 || hour >= 18) {
    return "evening";
  }
  return hour < 12 ? "morning" : "afternoon";
};

export default getDayPeriod;
