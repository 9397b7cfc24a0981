import { useState } from "react";
import { useTranslation } from "react-i18next";
import { addDays } from "@khazri/domain/businessDate";
import AdminBadge from "@components/AdminBadge";
import Button from "@components/Button";
import CalendarSheet from "@components/CalendarSheet";
import OfflineTag from "@components/OfflineTag";
import ScreenHeader from "@components/ScreenHeader";
import useConnection from "@hooks/useConnection";
import useFormatters from "@hooks/useFormatters";

const MAX_DAYS_AHEAD = 366;

const NightHeader = ({ businessDate, tonight, pendingCounts, onSelect }) => {
  const { t } = useTranslation();
  const { formatNight, getNightParts } = useFormatters();
  const { isOffline } = useConnection();
  const [isCalendarVisible, setIsCalendarVisible] = useState(false);
  const isTonight = businessDate === tonight;
  const { weekday, day } = getNightParts(businessDate);

  const marks = Object.fromEntries(
    pendingCounts.map(([date, count]) => [
      date,
      { tone: "warning", label: t("night.pendingCount", { count }) },
    ]),
  );

  const selectTonight = () => {
    onSelect(tonight);
    setIsCalendarVisible(false);
  };

  return (
    <>
      <ScreenHeader
        title={isTonight ? `${t("common.tonight")} · ${weekday} ${day}` : formatNight(businessDate)}
        onTitlePress={() => setIsCalendarVisible(true)}
        right={isOffline ? <OfflineTag /> : <AdminBadge />}
      />
      <CalendarSheet
        isVisible={isCalendarVisible}
        title={t("floor.pickNight")}
        selectedDate={businessDate}
        maxDate={addDays(tonight, MAX_DAYS_AHEAD)}
        marks={marks}
        onSelect={onSelect}
        onClose={() => setIsCalendarVisible(false)}
      >
        {!isTonight && (
          <Button label={t("night.backToTonight")} variant="secondary" onPress={selectTonight} />
        )}
      </CalendarSheet>
    </>
  );
};

export default NightHeader;
