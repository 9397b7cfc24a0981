import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { getOpeningTime, isOpenAllDay, listStartTimeSlots } from "@khazri/domain/bookingRules";
import { formatClockTime, formatHour, isAfterMidnight } from "@khazri/domain/businessDate";
import spacing from "@assets/spacing";
import useAdapters from "@hooks/useAdapters";
import useFormatters from "@hooks/useFormatters";
import { presentToast } from "@utils/toast";
import Button from "../Button";
import Notice from "../Notice";
import TimeSlotGroup from "./TimeSlotGroup";

/**
 * The remaining start times of `businessDate`. `value` and the argument of `onChange` are epoch
 * milliseconds. An admin's slots before opening stay collapsed until requested or selected.
 */
const ArrivalTimePicker = ({ businessDate, settings, now, isAdmin = false, value, onChange }) => {
  const { t } = useTranslation();
  const { haptics } = useAdapters();
  const { getNightParts, getTimeParts } = useFormatters();
  const [isExpanded, setIsExpanded] = useState(false);

  const slots = listStartTimeSlots({ businessDate, settings, now, isAdmin });
  const openingTime = getOpeningTime(businessDate, settings);
  const earlySlots = slots.filter(({ startAt }) => startAt < openingTime);
  const laterSlots = slots.slice(earlySlots.length);
  const eveningSlots = laterSlots.filter(({ startAt }) => !isAfterMidnight(startAt));
  const nightSlots = laterSlots.slice(eveningSlots.length);
  const areEarlySlotsVisible = isExpanded || earlySlots.some(({ startAt }) => startAt === value);
  const hours = { from: formatHour(settings.openHour), to: formatHour(settings.closeHour) };
  const hoursMessage = isAdmin
    ? t("reservation.time.adminHours", hours)
    : t("reservation.time.hours", hours);

  const selectSlot = ({ startAt, isDisabled }) => {
    if (isDisabled) {
      haptics.trigger("warning");
      const message = t("reservation.time.closed", { time: formatClockTime(startAt), ...hours });
      presentToast({ message, tone: "warning" });
    } else {
      onChange(startAt);
    }
  };

  const renderGroup = (title, groupSlots) => (
    <TimeSlotGroup title={title} slots={groupSlots} value={value} onSlotPress={selectSlot} />
  );

  return (
    <View style={styles.picker}>
      {earlySlots.length > 0 &&
        (areEarlySlotsVisible ? (
          renderGroup(t("reservation.time.beforeOpening"), earlySlots)
        ) : (
          <Button
            label={t("reservation.time.showEarlier")}
            variant="secondary"
            size="small"
            onPress={() => setIsExpanded(true)}
          />
        ))}
      {eveningSlots.length > 0 &&
        renderGroup(t("reservation.time.evening", getNightParts(businessDate)), eveningSlots)}
      {nightSlots.length > 0 &&
        renderGroup(
          t("reservation.time.afterMidnight", getTimeParts(nightSlots[0].startAt)),
          nightSlots,
        )}
      <Notice message={isOpenAllDay(settings) ? t("reservation.time.allDay") : hoursMessage} />
    </View>
  );
};

export default ArrivalTimePicker;

const styles = StyleSheet.create({
  picker: { gap: spacing.gutter },
});
