import { StyleSheet, View } from "react-native";
import colors, { getToneToken } from "@assets/colors";
import { radii, sizes } from "@assets/spacing";
import { maxFontScales } from "@assets/typography";
import AppText from "./AppText";
import Touchable from "./Touchable";

/** The dayComponent of MonthCalendar, which supplies a `marking` for every date. */
const CalendarDay = ({ date, marking, onPress }) => {
  const { label, isSelected, isDisabled, markTone } = marking;
  const markColor = colors[isSelected ? "textInverse" : getToneToken(markTone)];

  return (
    <Touchable
      label={label}
      aria-selected={isSelected}
      isDisabled={isDisabled}
      onPress={() => onPress(date)}
      style={[styles.day, isSelected && styles.selected]}
    >
      <AppText
        variant={isDisabled ? "body" : "bodyStrong"}
        color={isSelected ? "textInverse" : "text"}
        maxFontSizeMultiplier={maxFontScales.display}
      >
        {date.day}
      </AppText>
      {markTone && <View style={[styles.mark, { backgroundColor: markColor }]} />}
    </Touchable>
  );
};

export default CalendarDay;

const styles = StyleSheet.create({
  day: {
    width: "100%",
    maxWidth: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.chip,
  },
  selected: { backgroundColor: colors.accent },
  mark: { position: "absolute", bottom: 4, width: 5, height: 5, borderRadius: radii.pill },
});
