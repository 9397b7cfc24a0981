import { getNoShowTime } from "@khazri/domain/bookingRules";
import { formatClockTime } from "@khazri/domain/businessDate";

/** Returns why a reservation has no entry code. `status` is neither confirmed nor seated. */
const formatStatusExplanation = ({ status, cancelledBy, startAt }, t) =>
  status === "cancelled"
    ? t(`reservation.cancelledBy.${cancelledBy}`)
    : t(`reservation.explanation.${status}`, { time: formatClockTime(getNoShowTime(startAt)) });

export default formatStatusExplanation;
