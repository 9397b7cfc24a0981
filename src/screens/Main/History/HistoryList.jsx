import { useState } from "react";
import { FlashList } from "@shopify/flash-list";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import spacing from "@assets/spacing";
import { findCardNumber } from "@components/card/cardLists";
import TransactionRow from "@components/card/TransactionRow";
import ListSkeleton from "@components/ListSkeleton";
import NextPageFooter from "@components/NextPageFooter";
import ReservationCard from "@components/reservation/ReservationCard";
import ResourceView from "@components/ResourceView";
import SectionHeader from "@components/SectionHeader";
import SegmentedControl from "@components/SegmentedControl";
import useBottomInset from "@hooks/useBottomInset";
import BalanceTiles from "./BalanceTiles";
import EmptyHistory from "./EmptyHistory";
import { LIST_NAMES, useHistoryList } from "./useHistoryList";

/** FlashList's default would keep a newly arrived first row above the viewport. */
const SCROLL_ANCHORING = { disabled: true };

const HistoryList = ({ cards, initialCardId }) => {
  const { t } = useTranslation();
  const bottomInset = useBottomInset();
  const [listName, setListName] = useState(LIST_NAMES[0]);
  // A single card has no filter to clear, so it starts with none.
  const [cardId, setCardId] = useState(cards.length > 1 ? initialCardId : undefined);
  const list = useHistoryList(listName, cardId);
  const isVisits = listName === "visits";

  const renderItem = ({ item: { type, title, row } }) => {
    if (type === "month") {
      return <SectionHeader title={title} variant="overline" />;
    }
    return isVisits ? (
      <ReservationCard reservation={row} style={styles.visit} />
    ) : (
      <TransactionRow
        transaction={row}
        cardNumber={cardId ? undefined : findCardNumber(cards, row.cardId)}
      />
    );
  };

  const header = (
    <View style={styles.header}>
      {cards.length > 0 && (
        <BalanceTiles cards={cards} selectedCardId={cardId} onSelect={setCardId} />
      )}
      <SegmentedControl
        label={t("history.listLabel")}
        options={LIST_NAMES.map((value) => ({ value, label: t(`history.lists.${value}`) }))}
        value={listName}
        onChange={setListName}
      />
    </View>
  );

  const emptyState = (
    <View style={styles.emptyState}>
      <ResourceView
        resources={[list]}
        skeleton={<ListSkeleton variant={isVisits ? "card" : "row"} />}
      >
        {() => (
          <EmptyHistory
            listName={listName}
            isFiltered={Boolean(cardId)}
            onClearFilter={() => setCardId(undefined)}
          />
        )}
      </ResourceView>
    </View>
  );

  return (
    <View style={styles.list}>
      <FlashList
        testID="history-list"
        data={list.items}
        keyExtractor={({ key }) => key}
        getItemType={({ type }) => (type === "month" ? type : listName)}
        renderItem={renderItem}
        ListHeaderComponent={header}
        ListEmptyComponent={emptyState}
        ListFooterComponent={<NextPageFooter status={list.nextPageStatus} />}
        onEndReached={list.loadMore}
        maintainVisibleContentPosition={SCROLL_ANCHORING}
        showsVerticalScrollIndicator={false}
        contentContainerStyle={[styles.content, { paddingBottom: bottomInset + spacing.xl }]}
      />
    </View>
  );
};

export default HistoryList;

const styles = StyleSheet.create({
  list: { flex: 1, marginHorizontal: -spacing.gutter },
  content: { paddingHorizontal: spacing.gutter },
  header: { gap: spacing.lg, paddingBottom: spacing.xs },
  emptyState: { paddingTop: spacing.xl },
  visit: { marginBottom: spacing.sm },
});
