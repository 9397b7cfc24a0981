import { useTranslation } from "react-i18next";
import { formatClockTime } from "@khazri/domain/businessDate";
import useFormatters from "@hooks/useFormatters";

/** Returns the line under a DoorResult's title. `reservation` may not have loaded yet. */
const useResultSubtitle = ({ outcome, errorMessage }, reservation) => {
  const { t } = useTranslation();
  const { formatNight } = useFormatters();
  const { checkedInAt, completedAt, businessDate, cancellationReason } = reservation ?? {};
  const formatTimedText = (key, time) => (time ? t(key, { time: formatClockTime(time) }) : null);

  const subtitles = {
    accepted: formatTimedText("door.subtitles.accepted", checkedInAt),
    alreadyCheckedIn: formatTimedText("door.subtitles.alreadyCheckedIn", checkedInAt),
    billPaid: formatTimedText("door.subtitles.billPaid", completedAt),
    wrongNight:
      businessDate && t("door.subtitles.wrongNight", { night: formatNight(businessDate) }),
    reservationCancelled: cancellationReason && t("night.note", { note: cancellationReason }),
    notConfirmed: t("door.subtitles.notConfirmed"),
    undone: t("door.subtitles.undone"),
  };
  return subtitles[outcome] || errorMessage || t("door.subtitles.checkedIn");
};

export default useResultSubtitle;
