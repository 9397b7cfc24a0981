import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import spacing from "@assets/spacing";
import ManagerGate from "@components/admin/ManagerGate";
import HallBrowser from "@components/floorPlan/HallBrowser";
import HallBrowserSkeleton from "@components/floorPlan/HallBrowserSkeleton";
import Notice from "@components/Notice";
import OfflineTag from "@components/OfflineTag";
import Screen from "@components/Screen";
import ScreenHeader from "@components/ScreenHeader";
import useResource from "@hooks/useResource";
import useSheetState from "@hooks/useSheetState";
import TableSheet from "./TableSheet";

/** A table is held or reserved only for a night, and this plan shows no night. */
const STANDING_STATUSES = ["free", "unavailable"];

const ClubTables = () => {
  const { t } = useTranslation();
  const resources = [useResource("halls"), useResource("mapFeatures"), useResource("tables")];
  const tableSheet = useSheetState();
  const title = t("club.tables");

  return (
    <ManagerGate title={title} resources={resources} skeleton={<HallBrowserSkeleton />}>
      {(halls, features, tables) => (
        <Screen
          header={<ScreenHeader title={title} right={<OfflineTag />} />}
          contentStyle={styles.content}
        >
          <HallBrowser
            halls={halls}
            features={features}
            tables={tables}
            selectedTableId={tableSheet.subject?.id}
            legendStatuses={STANDING_STATUSES}
            isTableSelectable={() => true}
            onTablePress={tableSheet.open}
          />
          {halls.length > 0 && <Notice isBoxed message={t("club.tablesHint")} />}
          {tableSheet.subject && <TableSheet sheet={tableSheet} />}
        </Screen>
      )}
    </ManagerGate>
  );
};

export default ClubTables;

const styles = StyleSheet.create({
  content: { gap: spacing.lg },
});
