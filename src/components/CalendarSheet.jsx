import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import spacing from "@assets/spacing";
import MonthCalendar from "./MonthCalendar";
import Sheet from "./Sheet";

/** Picking a date calls `onSelect`, then `onClose`. Other props go to MonthCalendar. */
const CalendarSheet = ({
  isVisible,
  title,
  onSelect,
  onClose,
  onHidden,
  children,
  ...calendarProps
}) => {
  const { t } = useTranslation();

  const handleSelect = (date) => {
    onSelect(date);
    onClose();
  };

  return (
    <Sheet
      isVisible={isVisible}
      title={title ?? t("ui.pickDate")}
      onClose={onClose}
      onHidden={onHidden}
    >
      <View style={styles.calendar}>
        <MonthCalendar {...calendarProps} onSelect={handleSelect} />
      </View>
      {children}
    </Sheet>
  );
};

export default CalendarSheet;

const styles = StyleSheet.create({
  // Seven 44 pt days need more than the space between the gutters of a 320 pt screen.
  calendar: { marginHorizontal: spacing.xs - spacing.gutter },
});
