import UserRound from "lucide-react-native/icons/user-round";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import colors, { getTint } from "@assets/colors";
import spacing, { radii } from "@assets/spacing";
import AppText from "../AppText";
import Icon from "../Icon";
import Stepper from "../Stepper";
import Surface from "../Surface";

/** Above this count the seat icons are omitted. */
const MAX_SEAT_ICON_COUNT = 20;

/**
 * @param {object} props
 * @param {number} props.tableLimit The largest party that the table takes.
 * @param {number} [props.max] The stepper's maximum. Guests above `tableLimit` show as a warning.
 */
const PartySizePicker = ({ value, onChange, tableLimit, max = tableLimit, isDisabled }) => {
  const { t } = useTranslation();
  const seatCount = Math.max(tableLimit, value);

  const renderSeat = (_, index) => {
    const isTaken = index < value;
    const color = index < tableLimit ? "accent" : "warning";
    return (
      <View
        key={index}
        style={[styles.seat, isTaken ? { backgroundColor: getTint(colors[color]) } : styles.empty]}
      >
        {isTaken && <Icon icon={UserRound} size={16} color={color} />}
      </View>
    );
  };

  return (
    <Surface style={styles.picker}>
      <Stepper
        label={t("reservation.party.label")}
        value={value}
        min={1}
        max={max}
        isDisabled={isDisabled}
        onChange={onChange}
      />
      {seatCount <= MAX_SEAT_ICON_COUNT && (
        <View aria-hidden style={styles.seats}>
          {Array.from({ length: seatCount }, renderSeat)}
        </View>
      )}
      <AppText variant="small" color={value > tableLimit ? "warning" : "textMuted"} align="center">
        {t("reservation.party.limit", { count: tableLimit })}
      </AppText>
    </Surface>
  );
};

export default PartySizePicker;

const styles = StyleSheet.create({
  picker: { gap: spacing.lg, paddingVertical: spacing.xl },
  seats: { flexDirection: "row", flexWrap: "wrap", justifyContent: "center", gap: 6 },
  seat: {
    width: 30,
    height: 30,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.pill,
  },
  empty: { borderWidth: 1, borderStyle: "dashed", borderColor: colors.border },
});
