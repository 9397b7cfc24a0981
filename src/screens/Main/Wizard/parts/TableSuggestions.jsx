import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import colors, { withOpacity } from "@assets/colors";
import spacing, { radii } from "@assets/spacing";
import AppText from "@components/AppText";
import Button from "@components/Button";
import Notice from "@components/Notice";
import Surface from "@components/Surface";
import useAdapters from "@hooks/useAdapters";
import useFormatters from "@hooks/useFormatters";
import { stepOpened } from "../draftReducer";
import { useWizard } from "../WizardContext";

/** Offers the free tables most like the draft's, or another night if none fits the party. */
const TableSuggestions = ({ onPick }) => {
  const { t } = useTranslation();
  const { haptics } = useAdapters();
  const { formatPrice, translateField } = useFormatters();
  const { club, choice, dispatch } = useWizard();

  const suggestions = choice.listSuggestions();

  if (suggestions.length === 0) {
    return (
      <>
        <Notice message={t("wizard.table.noneFits")} />
        <Button
          label={t("wizard.table.otherNights")}
          variant="secondary"
          size="small"
          onPress={() => dispatch(stepOpened("date"))}
        />
      </>
    );
  }

  const renderTable = (table) => {
    const hall = club.halls.find(({ id }) => id === table.hallId);
    const hallName = hall ? translateField(hall, "name") : "";
    const seats = t("floor.seatCount", { count: table.seats });
    const price = formatPrice(table.minSpend);
    const color = table.kind === "vip" ? "vip" : "accent";
    return (
      <Surface
        key={table.id}
        label={t("wizard.table.switchTo", { table: table.label, hall: hallName, seats, price })}
        onPress={() => {
          haptics.trigger("selection");
          onPick(table);
        }}
        style={[styles.card, { borderColor: withOpacity(colors[color], 0.45) }]}
      >
        <AppText variant="figureSmall" color={color} numberOfLines={1}>
          {table.label}
        </AppText>
        <AppText variant="caption" color="textMuted">
          {`${hallName}\n${seats}`}
        </AppText>
        <AppText variant="smallStrong" style={styles.price}>
          {price}
        </AppText>
      </Surface>
    );
  };

  return (
    <View style={styles.suggestions}>
      <AppText role="heading" variant="overline" color="textMuted">
        {t("wizard.table.suggestions")}
      </AppText>
      <View style={styles.row}>{suggestions.map(renderTable)}</View>
    </View>
  );
};

export default TableSuggestions;

const styles = StyleSheet.create({
  suggestions: { gap: spacing.sm },
  row: { flexDirection: "row", gap: spacing.sm },
  card: { flex: 1, gap: 2, padding: spacing.md, borderRadius: radii.input },
  price: { marginTop: "auto" },
});
