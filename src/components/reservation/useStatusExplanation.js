import { useTranslation } from "react-i18next";
import { useSelector } from "react-redux";
import { getNoShowTime } from "@khazri/domain/bookingRules";
import { formatClockTime } from "@khazri/domain/businessDate";
import { selectUserId } from "@redux/selectors";

/** Returns a function that says why a reservation, neither confirmed nor seated, has no code. */
const useStatusExplanation = () => {
  const { t } = useTranslation();
  const viewerId = useSelector(selectUserId);

  return ({ status, cancelledBy, startAt, userId }) => {
    if (status !== "cancelled") {
      const time = formatClockTime(getNoShowTime(startAt));
      return t(`reservation.explanation.${status}`, { time });
    }
    const actor = cancelledBy === "guest" && userId === viewerId ? "viewer" : cancelledBy;
    return t(`reservation.cancelledBy.${actor}`);
  };
};

export default useStatusExplanation;
