import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import colors, { getToneToken } from "@assets/colors";
import spacing, { radii } from "@assets/spacing";
import AppText from "../AppText";
import CalendarSheet from "../CalendarSheet";
import { NIGHT_STATE_TONES } from "./nightStateTones";

/** A CalendarSheet with a legend for the `marks` of useNightAvailability. */
const NightCalendarSheet = ({ marks, ...calendarProps }) => {
  const { t } = useTranslation();

  return (
    <CalendarSheet title={t("floor.pickNight")} marks={marks} {...calendarProps}>
      {marks && (
        <View style={styles.legend}>
          {Object.entries(NIGHT_STATE_TONES).map(([state, tone]) => (
            <View key={state} style={styles.entry}>
              <View style={[styles.dot, { backgroundColor: colors[getToneToken(tone)] }]} />
              <AppText variant="small" color="textMuted">
                {t(`floor.nightStates.${state}`)}
              </AppText>
            </View>
          ))}
        </View>
      )}
    </CalendarSheet>
  );
};

export default NightCalendarSheet;

const styles = StyleSheet.create({
  legend: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "center",
    columnGap: spacing.lg,
    rowGap: spacing.xs,
  },
  entry: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
  dot: { width: spacing.sm, height: spacing.sm, borderRadius: radii.pill },
});
