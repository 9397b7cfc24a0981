import { listAlternativeNights } from "@khazri/domain/nightAvailability";
import { useIsFocused } from "@react-navigation/native";
import CalendarOff from "lucide-react-native/icons/calendar-off";
import { useTranslation } from "react-i18next";
import NightChips from "@components/night/NightChips";
import useNightAvailability from "@components/night/useNightAvailability";
import Notice from "@components/Notice";
import StateMessage from "@components/StateMessage";
import useResource from "@hooks/useResource";
import { callPhone } from "@utils/externalLinks";
import NightFloor from "./NightFloor";

const NightBrowser = ({ settings, halls, features, pickedDate, onPickDate }) => {
  const { t } = useTranslation();
  const isFocused = useIsFocused();
  const { data: venue } = useResource("venue");
  const { dates, nights, marks } = useNightAvailability(settings, { isPaused: !isFocused });

  if (dates.length === 0) {
    return (
      <StateMessage
        icon={CalendarOff}
        title={t("floor.noNightsTitle")}
        message={t("floor.noNightsMessage")}
      />
    );
  }

  const defaultDate = dates.find((date) => !settings.closedDates.includes(date)) ?? dates[0];
  const businessDate = dates.includes(pickedDate) ? pickedDate : defaultDate;

  return (
    <>
      <NightChips dates={dates} marks={marks} selectedDate={businessDate} onSelect={onPickDate} />
      {!settings.mobileReservationEnabled && (
        <Notice
          isBoxed
          tone="warning"
          message={t("floor.bookingPaused")}
          actionLabel={venue && t("common.callClub")}
          onAction={() => callPhone(venue.phone)}
        />
      )}
      <NightFloor
        businessDate={businessDate}
        alternativeDate={listAlternativeNights(nights, businessDate)[0]?.businessDate}
        settings={settings}
        halls={halls}
        features={features}
        onSelectNight={onPickDate}
      />
    </>
  );
};

export default NightBrowser;
