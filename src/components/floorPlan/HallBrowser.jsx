import { useState } from "react";
import List from "lucide-react-native/icons/list";
import MapIcon from "lucide-react-native/icons/map";
import Sofa from "lucide-react-native/icons/sofa";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import spacing from "@assets/spacing";
import useFormatters from "@hooks/useFormatters";
import useIsNarrowWindow from "@hooks/useIsNarrowWindow";
import useNow from "@hooks/useNow";
import AppText from "../AppText";
import IconButton from "../IconButton";
import SegmentedControl from "../SegmentedControl";
import StateMessage from "../StateMessage";
import FloorPlan from "./FloorPlan";
import PlanLegend from "./PlanLegend";
import PlanSkeleton from "./PlanSkeleton";
import TableList from "./TableList";
import { buildTableViews } from "./tableViews";
import useTablePress from "./useTablePress";
import useVisibleHall from "./useVisibleHall";

/**
 * Hall tabs over the hall's plan or table list. It does not scroll: put it in a scrolling screen.
 *
 * @param {object} props
 * @param {object[]} [props.availability] One night's `tableAvailability` documents.
 * @param {boolean} [props.isLoading] Keeps the chosen hall and view while another night loads.
 * @param {(table: object, status: string) => boolean} [props.isTableSelectable] Default: it is free.
 * @param {Record<string, import("./tableViews").Caption>} [props.captions] By table id.
 * @param {string[]} [props.legendStatuses] Default: every status that a table has on a night.
 * @param {(table: object, status: string) => void} props.onTablePress Only for a selectable table.
 * @param {(table: object, status: string) => void} [props.onUnselectablePress] Default: a toast
 *   that gives the status, or says that a free table is too small.
 */
const HallBrowser = ({
  halls,
  features,
  tables,
  availability,
  selectedTableId,
  suggestedTableIds = [],
  ownHoldId,
  captions,
  legendStatuses,
  hasFreeCount = false,
  isLoading = false,
  isTableSelectable,
  onTablePress,
  onUnselectablePress,
}) => {
  const { t } = useTranslation();
  const { translateField } = useFormatters();
  const now = useNow();
  const isNarrow = useIsNarrowWindow();
  const [isListVisible, setIsListVisible] = useState(false);
  const focusedTableId = selectedTableId ?? suggestedTableIds[0];
  const focusedTable = tables.find((table) => table.id === focusedTableId);
  const [hall, showHall] = useVisibleHall(halls, focusedTable);
  const handleTablePress = useTablePress({ onTablePress, onUnselectablePress });

  if (!hall) {
    return (
      <StateMessage icon={Sofa} title={t("floor.emptyTitle")} message={t("floor.emptyMessage")} />
    );
  }

  const tableViews = buildTableViews({
    tables: tables.filter((table) => table.hallId === hall.id),
    availability,
    now,
    selectedTableId,
    suggestedTableIds,
    ownHoldId,
    captions,
    isTableSelectable,
  });
  const freeCount = tableViews.filter(({ status }) => status === "free").length;

  const hallContent = isListVisible ? (
    <TableList tableViews={tableViews} onTablePress={handleTablePress} />
  ) : (
    <>
      <FloorPlan
        key={hall.id}
        hall={hall}
        features={features}
        tableViews={tableViews}
        onTablePress={handleTablePress}
      />
      <PlanLegend
        statuses={legendStatuses}
        hasSuggestions={tableViews.some(({ isSuggested }) => isSuggested)}
      />
    </>
  );

  return (
    <View style={styles.browser}>
      <View style={styles.controls}>
        <SegmentedControl
          label={t("floor.halls")}
          options={halls.map((item) => ({ value: item.id, label: translateField(item, "name") }))}
          value={hall.id}
          isDense={isNarrow}
          onChange={showHall}
          style={styles.tabs}
        />
        <IconButton
          icon={isListVisible ? MapIcon : List}
          label={isListVisible ? t("floor.showPlan") : t("floor.showList")}
          onPress={() => setIsListVisible(!isListVisible)}
        />
      </View>
      {isLoading ? <PlanSkeleton /> : hallContent}
      {hasFreeCount && !isLoading && (
        <AppText variant="small" color="textMuted" align="center">
          {t("floor.freeCount", { count: freeCount, hall: translateField(hall, "name") })}
        </AppText>
      )}
    </View>
  );
};

export default HallBrowser;

const styles = StyleSheet.create({
  browser: { gap: spacing.md },
  controls: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
  tabs: { flex: 1 },
});
