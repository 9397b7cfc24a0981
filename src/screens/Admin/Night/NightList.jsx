import { useMemo, useState } from "react";
import { useNavigation } from "@react-navigation/native";
import { FlashList } from "@shopify/flash-list";
import ChartColumn from "lucide-react-native/icons/chart-column";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import spacing, { sizes } from "@assets/spacing";
import IconButton from "@components/IconButton";
import OfflineNotice from "@components/OfflineNotice";
import { searchReservations } from "@components/party/searchReservations";
import CancelReservationSheet from "@components/reservation/CancelReservationSheet";
import ChangeTimeSheet from "@components/reservation/ChangeTimeSheet";
import SearchField from "@components/SearchField";
import SegmentedControl from "@components/SegmentedControl";
import useIsNarrowWindow from "@hooks/useIsNarrowWindow";
import useSheetState from "@hooks/useSheetState";
import routeNames from "@navigation/routeNames";
import EmptyNightList from "./EmptyNightList";
import NightCounts from "./NightCounts";
import { filterByTab, getInitialTab, NIGHT_TABS } from "./nightTabs";
import PartyCard from "./PartyCard";

const NightList = ({ reservations, businessDate, tonight, banner }) => {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const isNarrow = useIsNarrowWindow();
  const [tab, setTab] = useState(() => getInitialTab(reservations));
  const [query, setQuery] = useState("");
  const declineSheet = useSheetState();
  const timeSheet = useSheetState();
  const isSearching = query.trim() !== "";

  const visibleReservations = useMemo(
    () => (isSearching ? searchReservations(reservations, query) : filterByTab(reservations, tab)),
    [reservations, isSearching, query, tab],
  );

  const pendingCount = filterByTab(reservations, "toConfirm").length;
  const tabOptions = NIGHT_TABS.map((value) => {
    const label = t(`night.tabs.${value}`);
    const hasCount = value === "toConfirm" && pendingCount > 0;
    return { value, label: hasCount ? `${label} · ${pendingCount}` : label };
  });

  const header = (
    <View style={styles.header}>
      {/* A search hides the counts, so that the first match shows above the keyboard. */}
      {!isSearching && (
        <NightCounts reservations={reservations} businessDate={businessDate} tonight={tonight} />
      )}
      <View style={styles.searchRow}>
        <View style={styles.search}>
          <SearchField value={query} placeholder={t("night.search")} onChangeText={setQuery} />
        </View>
        <IconButton
          icon={ChartColumn}
          label={t("night.summary")}
          size={sizes.control}
          onPress={() => navigate(routeNames.nightSummary, { businessDate })}
        />
      </View>
      {!isSearching && (
        <SegmentedControl options={tabOptions} value={tab} isDense={isNarrow} onChange={setTab} />
      )}
      <OfflineNotice message={t("night.offline")} />
      {!isSearching && banner}
    </View>
  );

  const renderItem = ({ item }) => (
    <PartyCard
      reservation={item}
      isTonight={businessDate === tonight}
      hasStatus={isSearching || tab === "done"}
      onDecline={declineSheet.open}
      onChangeTime={timeSheet.open}
    />
  );

  const renderSheet = (SheetComponent, { subject, isVisible, close }) =>
    subject && (
      <SheetComponent
        reservation={reservations.find(({ id }) => id === subject.id) ?? subject}
        isVisible={isVisible}
        onClose={close}
      />
    );

  return (
    <>
      <FlashList
        data={visibleReservations}
        keyExtractor={({ id }) => id}
        renderItem={renderItem}
        ListHeaderComponent={header}
        ListEmptyComponent={<EmptyNightList variant={isSearching ? "search" : tab} />}
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        showsVerticalScrollIndicator={false}
      />
      {renderSheet(CancelReservationSheet, declineSheet)}
      {renderSheet(ChangeTimeSheet, timeSheet)}
    </>
  );
};

export default NightList;

const styles = StyleSheet.create({
  header: { gap: spacing.md, paddingBottom: spacing.md },
  searchRow: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
  search: { flex: 1 },
});
