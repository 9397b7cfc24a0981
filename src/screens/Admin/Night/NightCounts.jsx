import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { ACTIVE_STATUSES } from "@khazri/domain/reservationStatus";
import spacing from "@assets/spacing";
import StatTile from "@components/StatTile";
import useResource from "@hooks/useResource";
import routeNames from "@navigation/routeNames";

const BOOKED_STATUSES = [...ACTIVE_STATUSES, "billCompleted"];

const countGuests = (reservations) => reservations.reduce((sum, { guests }) => sum + guests, 0);
const countTables = (reservations) => new Set(reservations.map(({ tableId }) => tableId)).size;

/** Tonight's counts are of this moment; another night's cover the whole night. */
const NightCounts = ({ reservations, businessDate, tonight }) => {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const isTonight = businessDate === tonight;
  const { data: tables } = useResource("tables");
  const queue = useResource("waitingEntryIds", { businessDate }, { isEnabled: isTonight });

  const filterByStatus = (statuses) =>
    reservations.filter(({ status }) => statuses.includes(status));
  const tableCount = countTables(filterByStatus(isTonight ? ACTIVE_STATUSES : BOOKED_STATUSES));

  return (
    <View style={styles.tiles}>
      <StatTile
        value={tables ? `${tableCount}/${tables.length}` : tableCount}
        label={t("night.counts.tables")}
        onPress={() => navigate(routeNames.nightMap, { businessDate })}
      />
      <StatTile
        value={countGuests(filterByStatus(isTonight ? ["seated"] : BOOKED_STATUSES))}
        label={isTonight ? t("night.counts.guestsIn") : t("night.counts.guests")}
      />
      {isTonight && (
        <StatTile
          value={queue.data?.length ?? "–"}
          label={t("night.counts.inQueue")}
          onPress={() => navigate(routeNames.adminQueue)}
        />
      )}
      {businessDate < tonight && (
        <StatTile value={filterByStatus(["noShow"]).length} label={t("night.counts.noShows")} />
      )}
      {businessDate > tonight && (
        <StatTile value={filterByStatus(["pending"]).length} label={t("night.counts.requests")} />
      )}
    </View>
  );
};

export default NightCounts;

const styles = StyleSheet.create({
  tiles: { flexDirection: "row", gap: spacing.sm },
});
