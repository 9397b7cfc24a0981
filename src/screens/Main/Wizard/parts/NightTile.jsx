import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import colors, { getToneToken } from "@assets/colors";
import spacing, { radii } from "@assets/spacing";
import AppText from "@components/AppText";
import Touchable from "@components/Touchable";
import useFormatters from "@hooks/useFormatters";

/** @param {{ mark?: { tone: string, label: string } }} props */
const NightTile = ({ businessDate, isTonight, mark, isSelected, ...touchableProps }) => {
  const { t } = useTranslation();
  const { formatNight, getNightParts } = useFormatters();
  const { weekday, day } = getNightParts(businessDate);
  const getColor = (color) => (isSelected ? "textInverse" : color);
  const labelParts = [formatNight(businessDate), isTonight && t("common.tonight"), mark?.label];

  return (
    <Touchable
      label={labelParts.filter(Boolean).join(", ")}
      aria-selected={isSelected}
      style={[styles.tile, isSelected && styles.selected]}
      {...touchableProps}
    >
      <AppText variant="small" color={getColor("text")}>
        {isTonight ? t("common.tonight") : weekday}
      </AppText>
      <AppText variant="figure" color={getColor("text")}>
        {day}
      </AppText>
      {mark && (
        <AppText variant="caption" color={getColor(getToneToken(mark.tone))}>
          {mark.label}
        </AppText>
      )}
    </Touchable>
  );
};

export default NightTile;

const styles = StyleSheet.create({
  tile: {
    minWidth: 64,
    minHeight: 74,
    alignItems: "center",
    padding: spacing.sm,
    paddingTop: spacing.md,
    borderRadius: radii.input,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.accent, backgroundColor: colors.accent },
});
