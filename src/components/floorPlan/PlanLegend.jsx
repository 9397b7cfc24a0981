import Star from "lucide-react-native/icons/star";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import Svg from "react-native-svg";
import spacing from "@assets/spacing";
import AppText from "../AppText";
import TableBadge from "./TableBadge";
import { getTableLook } from "./tableLooks";
import TableTop from "./TableTop";

const NIGHT_STATUSES = ["free", "held", "reserved", "unavailable"];
const SWATCH_SIZE = 14;

const LegendEntry = ({ label, children }) => (
  <View style={styles.entry}>
    {children}
    <AppText variant="small" color="textMuted">
      {label}
    </AppText>
  </View>
);

/** Hidden from screen readers, which hear each table's status in its label. */
const PlanLegend = ({ statuses = NIGHT_STATUSES, hasSuggestions }) => {
  const { t } = useTranslation();

  return (
    <View aria-hidden style={styles.legend}>
      {statuses.map((status) => (
        <LegendEntry key={status} label={t(`floor.statuses.${status}`)}>
          <Svg width={SWATCH_SIZE} height={SWATCH_SIZE}>
            <TableTop
              width={SWATCH_SIZE}
              height={SWATCH_SIZE}
              isRound
              look={getTableLook({ status })}
            />
          </Svg>
        </LegendEntry>
      ))}
      {hasSuggestions && (
        <LegendEntry label={t("floor.suggested")}>
          <TableBadge icon={Star} tone="success" />
        </LegendEntry>
      )}
    </View>
  );
};

export default PlanLegend;

const styles = StyleSheet.create({
  legend: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "center",
    columnGap: spacing.md,
    rowGap: spacing.xs,
  },
  entry: { flexDirection: "row", alignItems: "center", gap: 6 },
});
