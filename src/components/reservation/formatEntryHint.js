import { getNoShowTime } from "@khazri/domain/bookingRules";
import { formatClockTime } from "@khazri/domain/businessDate";

/** Returns the line under the entry code of a confirmed or seated reservation. */
const formatEntryHint = ({ status, startAt }, t) =>
  status === "seated"
    ? t("reservation.entry.reentryHint")
    : t("reservation.entry.arrivalHint", { time: formatClockTime(getNoShowTime(startAt)) });

export default formatEntryHint;
