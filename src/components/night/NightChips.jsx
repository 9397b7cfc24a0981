import { useState } from "react";
import { getBusinessDate } from "@khazri/domain/businessDate";
import Calendar from "lucide-react-native/icons/calendar";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import spacing, { radii } from "@assets/spacing";
import useCenteredItem from "@hooks/useCenteredItem";
import useFormatters from "@hooks/useFormatters";
import useNow from "@hooks/useNow";
import Chip from "../Chip";
import ChipRow from "../ChipRow";
import IconButton from "../IconButton";
import NightCalendarSheet from "./NightCalendarSheet";

/** A row of nights with a calendar button. A `selectedDate` outside `dates` gets a chip too. */
const NightChips = ({ dates, marks, selectedDate, onSelect }) => {
  const { t } = useTranslation();
  const { getNightParts } = useFormatters();
  const tonight = getBusinessDate(useNow());
  const [rowProps, createLayoutHandler] = useCenteredItem(selectedDate);
  const [isCalendarVisible, setIsCalendarVisible] = useState(false);

  const formatChipLabel = (date) => {
    const { weekday, day } = getNightParts(date);
    return date === tonight ? t("common.tonight") : `${weekday} ${day}`;
  };

  return (
    <View style={styles.row}>
      <ChipRow {...rowProps} isFullBleed={false} style={styles.chips}>
        {[...new Set([...dates, selectedDate])].sort().map((date) => (
          <Chip
            key={date}
            variant="outlined"
            label={formatChipLabel(date)}
            mark={marks?.[date]}
            isSelected={date === selectedDate}
            onLayout={createLayoutHandler(date)}
            onPress={() => onSelect(date)}
            style={styles.chip}
          />
        ))}
      </ChipRow>
      <IconButton
        icon={Calendar}
        label={t("floor.pickNight")}
        onPress={() => setIsCalendarVisible(true)}
      />
      <NightCalendarSheet
        isVisible={isCalendarVisible}
        marks={marks}
        selectedDate={selectedDate}
        minDate={dates[0]}
        maxDate={dates[dates.length - 1]}
        onSelect={onSelect}
        onClose={() => setIsCalendarVisible(false)}
      />
    </View>
  );
};

export default NightChips;

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
  chips: { flexGrow: 1, flexShrink: 1, flexBasis: 0, borderRadius: radii.pill },
  chip: { paddingHorizontal: spacing.md },
});
