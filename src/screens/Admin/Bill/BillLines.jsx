import { useCallback } from "react";
import { FlashList } from "@shopify/flash-list";
import Martini from "lucide-react-native/icons/martini";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import spacing from "@assets/spacing";
import ConfirmSheet from "@components/ConfirmSheet";
import Divider from "@components/Divider";
import MinimumSpendProgress from "@components/menu/MinimumSpendProgress";
import PartySummary from "@components/party/PartySummary";
import StateMessage from "@components/StateMessage";
import Surface from "@components/Surface";
import useFormatters from "@hooks/useFormatters";
import useSheetState from "@hooks/useSheetState";
import BillAdjustments from "./BillAdjustments";
import BillLineRow from "./BillLineRow";

const BillLines = ({ reservation, edits, onOpenMenu }) => {
  const { t } = useTranslation();
  const { formatMoney, translateField } = useFormatters();
  const removalSheet = useSheetState();
  const removedLine = removalSheet.subject;
  const { enqueue } = edits;

  const getPendingQty = ({ lineId }) =>
    edits.pendingEdits
      .filter((edit) => edit.lineId === lineId)
      .reduce((sum, { qtyChange }) => sum + qtyChange, 0);

  const increaseLine = useCallback(
    ({ lineId, menuItemId }) =>
      enqueue({ functionName: "addBillLine", fields: { menuItemId }, lineId, qtyChange: 1 }),
    [enqueue],
  );

  const decreaseLine = useCallback(
    ({ lineId }) =>
      enqueue({
        functionName: "removeBillLine",
        fields: { lineId, qty: 1 },
        lineId,
        qtyChange: -1,
      }),
    [enqueue],
  );

  const confirmRemoval = () => {
    // The button still takes taps while the sheet slides out.
    if (removalSheet.isVisible) {
      decreaseLine(removedLine);
      removalSheet.close();
    }
  };

  const header = (
    <Surface style={styles.party}>
      <PartySummary reservation={reservation} />
      <MinimumSpendProgress subtotal={reservation.subtotal} minSpend={reservation.minSpend} />
    </Surface>
  );

  const emptyState = (
    <StateMessage
      icon={Martini}
      title={t("bill.empty.title")}
      message={t("bill.empty.message")}
      actionLabel={t("bill.empty.openMenu")}
      onAction={onOpenMenu}
      isCompact
    />
  );

  const renderLine = ({ item }) => (
    <BillLineRow
      line={item}
      pendingQty={getPendingQty(item)}
      onIncrease={increaseLine}
      onDecrease={decreaseLine}
      onRemove={removalSheet.open}
    />
  );

  return (
    <>
      <FlashList
        data={reservation.orderLines}
        keyExtractor={({ lineId }) => lineId}
        renderItem={renderLine}
        ItemSeparatorComponent={Divider}
        ListHeaderComponent={header}
        ListEmptyComponent={emptyState}
        ListFooterComponent={<BillAdjustments reservation={reservation} edits={edits} />}
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        showsVerticalScrollIndicator={false}
      />
      <ConfirmSheet
        isVisible={removalSheet.isVisible}
        title={t("bill.removal.title")}
        message={
          removedLine &&
          `${translateField(removedLine, "name")} · ${formatMoney(removedLine.unitPrice)}`
        }
        confirmLabel={t("bill.removal.confirm")}
        isDestructive
        onConfirm={confirmRemoval}
        onClose={removalSheet.close}
      />
    </>
  );
};

export default BillLines;

const styles = StyleSheet.create({
  party: { gap: spacing.lg, marginBottom: spacing.sm },
});
