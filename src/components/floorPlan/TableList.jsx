import Sofa from "lucide-react-native/icons/sofa";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import spacing from "@assets/spacing";
import compareLabels from "@utils/compareLabels";
import StateMessage from "../StateMessage";
import TableRow from "./TableRow";

const compareTableViews = (first, second) =>
  Number(second.isSuggested) - Number(first.isSuggested) ||
  Number(second.isSelectable) - Number(first.isSelectable) ||
  compareLabels(first.table.label, second.table.label);

/** One hall's tables: suggested, then selectable, then the rest. */
const TableList = ({ tableViews, onTablePress }) => {
  const { t } = useTranslation();

  if (tableViews.length === 0) {
    return <StateMessage isCompact icon={Sofa} title={t("floor.emptyHall")} />;
  }
  return (
    <View style={styles.list}>
      {[...tableViews].sort(compareTableViews).map((tableView) => (
        <TableRow key={tableView.table.id} {...tableView} onPress={onTablePress} />
      ))}
    </View>
  );
};

export default TableList;

const styles = StyleSheet.create({
  list: { gap: spacing.sm },
});
