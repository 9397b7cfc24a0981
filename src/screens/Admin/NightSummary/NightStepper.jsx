import ArrowLeft from "lucide-react-native/icons/arrow-left";
import ArrowRight from "lucide-react-native/icons/arrow-right";
import CalendarDays from "lucide-react-native/icons/calendar-days";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { addDays } from "@khazri/domain/businessDate";
import colors from "@assets/colors";
import spacing, { radii } from "@assets/spacing";
import Button from "@components/Button";
import CalendarSheet from "@components/CalendarSheet";
import IconButton from "@components/IconButton";
import useFormatters from "@hooks/useFormatters";

/** Steps one night at a time, or picks any night up to `maxDate` from the calendar. */
const NightStepper = ({ businessDate, maxDate, onChange }) => {
  const { t } = useTranslation();
  const { formatNight } = useFormatters();
  const [isPicking, setIsPicking] = useState(false);

  return (
    <View style={styles.stepper}>
      <IconButton
        variant="plain"
        icon={ArrowLeft}
        label={t("summary.previousNight")}
        onPress={() => onChange(addDays(businessDate, -1))}
      />
      <Button
        variant="text"
        size="small"
        icon={CalendarDays}
        label={formatNight(businessDate)}
        onPress={() => setIsPicking(true)}
        style={styles.date}
      />
      <IconButton
        variant="plain"
        icon={ArrowRight}
        label={t("summary.nextNight")}
        isDisabled={businessDate >= maxDate}
        onPress={() => onChange(addDays(businessDate, 1))}
      />
      <CalendarSheet
        isVisible={isPicking}
        title={t("floor.pickNight")}
        selectedDate={businessDate}
        maxDate={maxDate}
        onSelect={onChange}
        onClose={() => setIsPicking(false)}
      />
    </View>
  );
};

export default NightStepper;

const styles = StyleSheet.create({
  stepper: {
    flexDirection: "row",
    paddingHorizontal: spacing.xs,
    borderRadius: radii.chip,
    backgroundColor: colors.surface,
  },
  date: { flex: 1 },
});
