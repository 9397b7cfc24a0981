import { FlashList } from "@shopify/flash-list";
import { useCallback, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useSelector } from "react-redux";
import { getRefundableAmount, isReversibleTopUp } from "@khazri/domain/ledger";
import spacing from "@assets/spacing";
import TransactionRow from "@components/card/TransactionRow";
import useCardOwner from "@components/card/useCardOwner";
import NextPageFooter from "@components/NextPageFooter";
import SegmentedControl from "@components/SegmentedControl";
import usePagedResource from "@hooks/usePagedResource";
import useSheetState from "@hooks/useSheetState";
import { selectIsManager } from "@redux/selectors";
import AccountSection from "./AccountSection";
import CardsSection from "./CardsSection";
import MemberIdentity from "./MemberIdentity";
import RefundSheet from "./RefundSheet";
import ReservationsSection from "./ReservationsSection";
import ReserveForMemberButton from "./ReserveForMemberButton";
import ReversalSheet from "./ReversalSheet";
import TransactionsHeader from "./TransactionsHeader";
import UnconfirmedBanner from "./UnconfirmedBanner";
import useFoundCardFirst from "./useFoundCardFirst";

const SECTIONS = ["cards", "reservations", "account"];

const findCard = (cards, { cardId }) => cards.find(({ id }) => id === cardId);

const isCorrectable = (transaction) =>
  isReversibleTopUp(transaction) || getRefundableAmount(transaction) > 0;

/** One list scrolls the whole page: the sections are its header, and the transactions its rows. */
const MemberContent = ({ member, cards, searchToken }) => {
  const { t } = useTranslation();
  const isManager = useSelector(selectIsManager);
  const owner = useCardOwner(member.id);
  const orderedCards = useFoundCardFirst(cards, searchToken);
  const transactions = usePagedResource("transactions", { userId: member.id });
  const [section, setSection] = useState("cards");
  const reversalSheet = useSheetState();
  const refundSheet = useSheetState();
  const hasTransactionList = section === "cards" && cards.length > 0;

  const { open: openReversal } = reversalSheet;
  const { open: openRefund } = refundSheet;
  const openCorrection = useCallback(
    (transaction) => {
      const openSheet = isReversibleTopUp(transaction) ? openReversal : openRefund;
      openSheet({ transaction, card: findCard(cards, transaction) });
    },
    [cards, openReversal, openRefund],
  );

  const renderTransaction = ({ item }) => (
    <TransactionRow
      transaction={item}
      cardNumber={cards.length > 1 ? findCard(cards, item)?.cardNumber : undefined}
      onPress={isManager && isCorrectable(item) ? openCorrection : undefined}
    />
  );

  const header = (
    <View style={styles.header}>
      <MemberIdentity member={member} photoUrl={owner.photoUrl} />
      <UnconfirmedBanner userId={member.id} />
      <SegmentedControl
        label={t("members.member")}
        options={SECTIONS.map((value) => ({ value, label: t(`members.sections.${value}`) }))}
        value={section}
        onChange={setSection}
      />
      {section === "cards" && <CardsSection member={member} cards={orderedCards} owner={owner} />}
      {section === "reservations" && (
        <>
          <ReserveForMemberButton member={member} cards={orderedCards} />
          <ReservationsSection userId={member.id} />
        </>
      )}
      {section === "account" && <AccountSection member={member} />}
      {hasTransactionList && <TransactionsHeader transactions={transactions} />}
    </View>
  );

  return (
    <View style={styles.fullBleed}>
      <FlashList
        data={hasTransactionList ? transactions.data : []}
        keyExtractor={(transaction) => transaction.id}
        renderItem={renderTransaction}
        ListHeaderComponent={header}
        ListFooterComponent={
          hasTransactionList ? <NextPageFooter status={transactions.nextPageStatus} /> : null
        }
        onEndReached={hasTransactionList ? transactions.loadMore : undefined}
        maintainVisibleContentPosition={{ disabled: true }}
        // The header's sheets are inside this scroll view's touch handling.
        keyboardShouldPersistTaps="handled"
        showsVerticalScrollIndicator={false}
        contentContainerStyle={styles.content}
      />
      {reversalSheet.subject && <ReversalSheet sheet={reversalSheet} />}
      {refundSheet.subject && <RefundSheet sheet={refundSheet} />}
    </View>
  );
};

export default MemberContent;

const styles = StyleSheet.create({
  // The card carousel runs to the screen's edges, so the list must not clip at the gutter.
  fullBleed: { flex: 1, marginHorizontal: -spacing.gutter },
  content: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.xl },
  header: { gap: spacing.lg },
});
