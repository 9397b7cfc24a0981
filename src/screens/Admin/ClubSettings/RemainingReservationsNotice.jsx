import { useTranslation } from "react-i18next";
import useUpcomingAvailability from "@components/night/useUpcomingAvailability";
import Notice from "@components/Notice";
import useFormatters from "@hooks/useFormatters";

/** Warns that the reservations on `closedDate` stay. It renders nothing if there are none. */
const RemainingReservationsNotice = ({ closedDate }) => {
  const { t } = useTranslation();
  const { formatNight } = useFormatters();
  const availability = useUpcomingAvailability() ?? [];
  const reservationCount = availability.filter(
    ({ businessDate, status }) => businessDate === closedDate && status === "reserved",
  ).length;

  if (reservationCount === 0) {
    return null;
  }
  return (
    <Notice
      isBoxed
      tone="warning"
      title={t("club.remainingReservations", {
        count: reservationCount,
        date: formatNight(closedDate),
      })}
      message={t("club.remainingReservationsMessage")}
    />
  );
};

export default RemainingReservationsNotice;
