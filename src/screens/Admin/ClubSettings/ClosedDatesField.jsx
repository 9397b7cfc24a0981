import Plus from "lucide-react-native/icons/plus";
import X from "lucide-react-native/icons/x";
import { useState } from "react";
import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import spacing from "@assets/spacing";
import AppText from "@components/AppText";
import CalendarSheet from "@components/CalendarSheet";
import Chip from "@components/Chip";
import SectionHeader from "@components/SectionHeader";
import useFormatters from "@hooks/useFormatters";
import RemainingReservationsNotice from "./RemainingReservationsNotice";

const ClosedDatesField = ({ form, tonight }) => {
  const { t } = useTranslation();
  const { formatNight } = useFormatters();
  const { field } = useController({ control: form.control, name: "closedDates" });
  const [isPicking, setIsPicking] = useState(false);
  const closedDates = field.value;

  return (
    <View>
      <SectionHeader
        variant="overline"
        title={t("club.closedDates")}
        actionLabel={t("club.addDate")}
        actionIcon={Plus}
        onAction={() => setIsPicking(true)}
      />
      <View style={styles.content}>
        {closedDates.map((date) => (
          <RemainingReservationsNotice key={date} closedDate={date} />
        ))}
        {closedDates.length > 0 && (
          <View style={styles.dates}>
            {closedDates.map((date) => (
              <Chip
                key={date}
                icon={X}
                label={formatNight(date)}
                aria-label={t("club.reopenDate", { date: formatNight(date) })}
                onPress={() =>
                  field.onChange(closedDates.filter((otherDate) => otherDate !== date))
                }
              />
            ))}
          </View>
        )}
        <AppText variant="small" color="textMuted">
          {t("club.closedDatesHint")}
        </AppText>
      </View>
      <CalendarSheet
        isVisible={isPicking}
        title={t("club.closedDates")}
        minDate={tonight}
        disabledDates={closedDates}
        onSelect={(date) => field.onChange([...closedDates, date].sort())}
        onClose={() => setIsPicking(false)}
      />
    </View>
  );
};

export default ClosedDatesField;

const styles = StyleSheet.create({
  content: { gap: spacing.md },
  dates: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
});
