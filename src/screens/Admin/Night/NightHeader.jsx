import { useState } from "react";
import { useTranslation } from "react-i18next";
import { addDays } from "@khazri/domain/businessDate";
import AdminHeaderTag from "@components/admin/AdminHeaderTag";
import Button from "@components/Button";
import CalendarSheet from "@components/CalendarSheet";
import ScreenHeader from "@components/ScreenHeader";
import useFormatters from "@hooks/useFormatters";
import useIsNarrowWindow from "@hooks/useIsNarrowWindow";

const MAX_DAYS_AHEAD = 366;

const NightHeader = ({ businessDate, tonight, pendingCounts, onSelect }) => {
  const { t } = useTranslation();
  const { formatNight, getNightParts } = useFormatters();
  const [isCalendarVisible, setIsCalendarVisible] = useState(false);
  const isTonight = businessDate === tonight;
  const { weekday, day } = getNightParts(businessDate);
  const isNarrow = useIsNarrowWindow();
  const tonightTitle = isNarrow
    ? t("common.tonight")
    : `${t("common.tonight")} · ${weekday} ${day}`;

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
        title={isTonight ? tonightTitle : formatNight(businessDate)}
        onTitlePress={() => setIsCalendarVisible(true)}
        right={<AdminHeaderTag />}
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
