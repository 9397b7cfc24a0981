import { useState } from "react";
import BadgePercent from "lucide-react-native/icons/badge-percent";
import Banknote from "lucide-react-native/icons/banknote";
import ChevronsUp from "lucide-react-native/icons/chevrons-up";
import HandPlatter from "lucide-react-native/icons/hand-platter";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useSelector } from "react-redux";
import { calculateShortfall } from "@khazri/domain/totals";
import spacing from "@assets/spacing";
import ListRow from "@components/ListRow";
import ReceiptPaper from "@components/receipt/ReceiptPaper";
import ReceiptTotals from "@components/receipt/ReceiptTotals";
import Surface from "@components/Surface";
import ToggleRow from "@components/ToggleRow";
import useConnection from "@hooks/useConnection";
import useFormatters from "@hooks/useFormatters";
import { selectIsManager } from "@redux/selectors";
import CustomLineSheet from "./CustomLineSheet";
import DiscountSheet from "./DiscountSheet";

const BillAdjustments = ({ reservation, edits }) => {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const { isOffline } = useConnection();
  const isManager = useSelector(selectIsManager);
  const [visibleSheet, setVisibleSheet] = useState(null);
  const shortfall = calculateShortfall(reservation);
  const closeSheet = () => setVisibleSheet(null);

  return (
    <View style={styles.adjustments}>
      <Surface isList>
        <ListRow
          icon={Banknote}
          title={t("bill.customLine.title")}
          isDisabled={isOffline}
          onPress={() => setVisibleSheet("customLine")}
        />
        {shortfall > 0 && (
          <ListRow
            icon={ChevronsUp}
            tone="warning"
            title={t("bill.addShortfall")}
            subtitle={`+${formatMoney(shortfall)}`}
            hasChevron={false}
            isDisabled={isOffline || edits.isQueued("addMinimumSpendShortfall")}
            onPress={() => edits.enqueue({ functionName: "addMinimumSpendShortfall" })}
          />
        )}
        {isManager && (
          <>
            <ListRow
              icon={BadgePercent}
              title={t("receipt.discount")}
              subtitle={reservation.hasDiscount && formatMoney(-reservation.discount)}
              isDisabled={isOffline}
              onPress={() => setVisibleSheet("discount")}
            />
            <ToggleRow
              icon={HandPlatter}
              label={t("bill.serviceCharge")}
              value={!reservation.serviceChargeCancelled}
              isDisabled={isOffline || edits.isQueued("adjustBill")}
              onChange={(isCharged) =>
                edits.enqueue({
                  functionName: "adjustBill",
                  fields: { serviceChargeCancelled: !isCharged },
                })
              }
            />
          </>
        )}
      </Surface>
      <ReceiptPaper>
        <ReceiptTotals reservation={reservation} />
      </ReceiptPaper>
      <CustomLineSheet
        reservation={reservation}
        isVisible={visibleSheet === "customLine"}
        onClose={closeSheet}
      />
      <DiscountSheet
        reservation={reservation}
        isVisible={visibleSheet === "discount"}
        onClose={closeSheet}
      />
    </View>
  );
};

export default BillAdjustments;

const styles = StyleSheet.create({
  adjustments: { gap: spacing.lg, paddingTop: spacing.sm, paddingBottom: spacing.xl },
});
