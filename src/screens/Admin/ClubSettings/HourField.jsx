import { useState } from "react";
import { useController } from "react-hook-form";
import { StyleSheet, View } from "react-native";
import { formatHour, ROLLOVER_HOUR } from "@khazri/domain/businessDate";
import spacing from "@assets/spacing";
import Chip from "@components/Chip";
import Sheet from "@components/Sheet";
import StatTile from "@components/StatTile";

/** In the order of a business date: from noon to the next morning. */
const HOURS = Array.from({ length: 24 }, (_, index) => (ROLLOVER_HOUR + index) % 24);

const HourField = ({ form, name, label, icon }) => {
  const { field } = useController({ control: form.control, name });
  const [isPicking, setIsPicking] = useState(false);

  const selectHour = (hour) => {
    field.onChange(hour);
    // The rule for the pair of hours reports on closeHour.
    form.trigger("closeHour");
    setIsPicking(false);
  };

  return (
    <>
      <StatTile
        icon={icon}
        label={label}
        value={formatHour(field.value)}
        onPress={() => setIsPicking(true)}
      />
      <Sheet isVisible={isPicking} title={label} onClose={() => setIsPicking(false)}>
        <View style={styles.hours}>
          {HOURS.map((hour) => (
            <Chip
              key={hour}
              label={formatHour(hour)}
              isSelected={hour === field.value}
              onPress={() => selectHour(hour)}
              style={styles.hour}
            />
          ))}
        </View>
      </Sheet>
    </>
  );
};

export default HourField;

const styles = StyleSheet.create({
  hours: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
  hour: { flexGrow: 1, flexBasis: "21%", paddingHorizontal: 0 },
});
