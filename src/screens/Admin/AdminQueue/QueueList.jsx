import { FlashList } from "@shopify/flash-list";
import Users from "lucide-react-native/icons/users";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { formatClockTime, getBusinessDate, MINUTE_MS } from "@khazri/domain/businessDate";
import { getQueueHours, getQueueStatus } from "@khazri/domain/queueRules";
import spacing from "@assets/spacing";
import Notice from "@components/Notice";
import SectionHeader from "@components/SectionHeader";
import StateMessage from "@components/StateMessage";
import StatTile from "@components/StatTile";
import useSheetState from "@hooks/useSheetState";
import AdmitSheet from "./AdmitSheet";
import QueueEntryCard from "./QueueEntryCard";
import { groupQueueEntries, listQueueRows } from "./queueRows";
import RemoveEntrySheet from "./RemoveEntrySheet";

const QueueList = ({ entries, waitingEntryIds, settings, now }) => {
  const { t } = useTranslation();
  const admitSheet = useSheetState();
  const removalSheet = useSheetState();
  const groups = groupQueueEntries({ entries, waitingEntryIds, now });
  const queueStatus = getQueueStatus(settings, now);
  const { opensAt } = getQueueHours(getBusinessDate(now), settings);
  const waitingGuestCount = groups.waiting.reduce((sum, { guestCount }) => sum + guestCount, 0);

  const header = (
    <View style={styles.header}>
      <View style={styles.tiles}>
        <StatTile value={groups.waiting.length} label={t("night.counts.inQueue")} />
        <StatTile value={waitingGuestCount} label={t("night.counts.guests")} />
        <StatTile value={groups.admitted.length} label={t("adminQueue.admittedCount")} />
      </View>
      {queueStatus !== "open" && (
        <Notice
          isBoxed
          message={t(`adminQueue.statuses.${queueStatus}`, { time: formatClockTime(opensAt) })}
        />
      )}
    </View>
  );

  const renderRow = ({ item }) =>
    item.type === "heading" ? (
      <SectionHeader
        variant="overline"
        title={`${t(`adminQueue.sections.${item.state}`)} · ${item.count}`}
      />
    ) : (
      <QueueEntryCard
        entry={item.entry}
        state={item.state}
        position={item.position}
        waitedMinutes={Math.max(0, Math.floor((now - item.entry.joinedAt) / MINUTE_MS))}
        onAdmit={admitSheet.open}
        onRemove={removalSheet.open}
      />
    );

  const renderSheet = (SheetComponent, { subject, isVisible, close }) =>
    subject && <SheetComponent entry={subject} isVisible={isVisible} onClose={close} />;

  return (
    <>
      <FlashList
        data={listQueueRows(groups)}
        keyExtractor={({ key }) => key}
        getItemType={({ type }) => type}
        renderItem={renderRow}
        ListHeaderComponent={header}
        ListEmptyComponent={
          <StateMessage
            icon={Users}
            title={t("adminQueue.empty.title")}
            message={t("adminQueue.empty.message")}
            style={styles.emptyState}
          />
        }
        maintainVisibleContentPosition={{ disabled: true }}
        showsVerticalScrollIndicator={false}
      />
      {renderSheet(AdmitSheet, admitSheet)}
      {renderSheet(RemoveEntrySheet, removalSheet)}
    </>
  );
};

export default QueueList;

const styles = StyleSheet.create({
  header: { gap: spacing.md },
  emptyState: { paddingTop: spacing.xxl },
  tiles: { flexDirection: "row", gap: spacing.sm },
});
