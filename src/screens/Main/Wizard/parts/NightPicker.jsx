import Calendar from "lucide-react-native/icons/calendar";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { getBusinessDate } from "@khazri/domain/businessDate";
import spacing from "@assets/spacing";
import ChipRow from "@components/ChipRow";
import NightCalendarSheet from "@components/night/NightCalendarSheet";
import SectionHeader from "@components/SectionHeader";
import useCenteredItem from "@hooks/useCenteredItem";
import useFormatters from "@hooks/useFormatters";
import { useWizard } from "../WizardContext";
import NightTile from "./NightTile";

/** `tileMarks` replaces `marks` on the tiles; the calendar's legend explains only `marks`. */
const NightPicker = ({ dates, marks, tileMarks = marks }) => {
  const { t } = useTranslation();
  const { getNightParts } = useFormatters();
  const { draft, now, submission, pickNight } = useWizard();
  const [rowProps, createLayoutHandler] = useCenteredItem(draft.businessDate);
  const [isCalendarVisible, setIsCalendarVisible] = useState(false);
  const tonight = getBusinessDate(now);

  return (
    <View style={styles.picker}>
      <SectionHeader
        variant="overline"
        title={getNightParts(draft.businessDate).monthLong}
        actionLabel={submission.isLocked || dates.length === 0 ? "" : t("wizard.date.calendar")}
        actionIcon={Calendar}
        onAction={() => setIsCalendarVisible(true)}
      />
      <ChipRow {...rowProps}>
        {dates.map((date) => (
          <NightTile
            key={date}
            businessDate={date}
            isTonight={date === tonight}
            mark={tileMarks[date]}
            isSelected={date === draft.businessDate}
            isDisabled={submission.isLocked}
            onLayout={createLayoutHandler(date)}
            onPress={() => pickNight(date)}
          />
        ))}
      </ChipRow>
      <NightCalendarSheet
        isVisible={isCalendarVisible}
        marks={marks}
        selectedDate={draft.businessDate}
        minDate={dates[0]}
        maxDate={dates[dates.length - 1]}
        onSelect={pickNight}
        onClose={() => setIsCalendarVisible(false)}
      />
    </View>
  );
};

export default NightPicker;

const styles = StyleSheet.create({
  picker: { marginTop: -spacing.sm, marginBottom: spacing.sm },
});
