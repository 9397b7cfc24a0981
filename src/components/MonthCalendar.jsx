import { useState } from "react";
import { addDays, parseBusinessDate } from "@khazri/domain/businessDate";
import ChevronLeft from "lucide-react-native/icons/chevron-left";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import Calendar from "react-native-calendars/src/calendar";
import colors from "@assets/colors";
import spacing from "@assets/spacing";
import AppText from "./AppText";
import CalendarDay from "./CalendarDay";
import IconButton from "./IconButton";

const MONDAY = 1;
const WEEKDAY_ORDER = [1, 2, 3, 4, 5, 6, 0];

const CALENDAR_THEME = { calendarBackground: colors.transparent, weekVerticalMargin: 2 };

// The library's header reads a global locale; the header below follows the app's language.
const EmptyHeader = () => null;

/**
 * Dates are "YYYY-MM-DD". It opens on the month of `selectedDate`, else of `minDate` or `maxDate`.
 *
 * @param {{ marks?: Record<string, { tone: string, label: string }> }} props Dots by date.
 */
const MonthCalendar = ({
  selectedDate,
  minDate,
  maxDate,
  marks = {},
  disabledDates = [],
  onSelect,
}) => {
  const { t } = useTranslation();
  const [month, setMonth] = useState(() =>
    parseBusinessDate(selectedDate ?? minDate ?? maxDate).startOf("month"),
  );

  const monthName = t("calendar.months", { returnObjects: true })[month.month()];
  const shortMonthName = t("calendar.monthsShort", { returnObjects: true })[month.month()];
  const weekdayNames = t("calendar.weekdaysShort", { returnObjects: true });
  const firstDate = month.format("YYYY-MM-DD");
  const dates = Array.from({ length: month.daysInMonth() }, (_, index) =>
    addDays(firstDate, index),
  );

  const isOutOfRange = (date) =>
    Boolean((minDate && date < minDate) || (maxDate && date > maxDate));

  const createMarking = (date) => {
    const day = parseBusinessDate(date);
    const dateLabel = `${weekdayNames[day.day()]} ${day.date()} ${shortMonthName}`;
    return {
      label: marks[date]?.label ? `${dateLabel}, ${marks[date].label}` : dateLabel,
      markTone: marks[date]?.tone,
      isSelected: date === selectedDate,
      isDisabled: isOutOfRange(date) || disabledDates.includes(date),
    };
  };

  return (
    <View>
      <View style={styles.header}>
        <IconButton
          variant="plain"
          icon={ChevronLeft}
          label={t("ui.previousMonth")}
          isDisabled={isOutOfRange(addDays(firstDate, -1))}
          onPress={() => setMonth(month.subtract(1, "month"))}
        />
        <AppText aria-live="polite" variant="section" align="center" style={styles.cell}>
          {monthName} {month.year()}
        </AppText>
        <IconButton
          variant="plain"
          icon={ChevronRight}
          label={t("ui.nextMonth")}
          isDisabled={isOutOfRange(addDays(firstDate, dates.length))}
          onPress={() => setMonth(month.add(1, "month"))}
        />
      </View>
      <View aria-hidden style={styles.header}>
        {WEEKDAY_ORDER.map((weekday) => (
          <AppText
            key={weekday}
            variant="caption"
            color="textMuted"
            align="center"
            style={styles.cell}
          >
            {weekdayNames[weekday]}
          </AppText>
        ))}
      </View>
      <Calendar
        key={firstDate}
        initialDate={firstDate}
        firstDay={MONDAY}
        hideExtraDays
        customHeader={EmptyHeader}
        dayComponent={CalendarDay}
        markedDates={Object.fromEntries(dates.map((date) => [date, createMarking(date)]))}
        theme={CALENDAR_THEME}
        onDayPress={({ dateString }) => onSelect(dateString)}
        style={styles.grid}
      />
    </View>
  );
};

export default MonthCalendar;

const styles = StyleSheet.create({
  header: { flexDirection: "row", alignItems: "center", marginBottom: spacing.sm },
  cell: { flex: 1 },
  // The height of six weeks, so that the month buttons stay in place from month to month.
  grid: { minHeight: 288, paddingLeft: 0, paddingRight: 0 },
});
