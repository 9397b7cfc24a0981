import { useNavigation } from "@react-navigation/native";
import ReceiptText from "lucide-react-native/icons/receipt-text";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { formatClockTime } from "@khazri/domain/businessDate";
import spacing from "@assets/spacing";
import BottomBar from "@components/BottomBar";
import Button from "@components/Button";
import Notice from "@components/Notice";
import Receipt from "@components/receipt/Receipt";
import ReceiptSkeleton from "@components/receipt/ReceiptSkeleton";
import ReservationNotFound from "@components/reservation/ReservationNotFound";
import ReservationStatusTag from "@components/reservation/ReservationStatusTag";
import ResourceView from "@components/ResourceView";
import Screen from "@components/Screen";
import StateMessage from "@components/StateMessage";
import BillHeader from "./BillHeader";

/** Every state of the screen in which there is no open bill to edit. */
const ClosedBill = ({ reservationResource }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isPaid = reservationResource.data?.status === "billCompleted";

  const renderReservation = (reservation) => {
    if (!reservation) {
      return <ReservationNotFound />;
    }
    if (!isPaid) {
      return (
        <StateMessage
          icon={ReceiptText}
          title={t("bill.notOpen.title")}
          message={t("bill.notOpen.message")}
        >
          <ReservationStatusTag status={reservation.status} />
        </StateMessage>
      );
    }
    return (
      <View style={styles.paid}>
        <Notice
          tone="success"
          isBoxed
          title={t("bill.paid.title", { time: formatClockTime(reservation.completedAt) })}
          message={t("bill.paid.message")}
        />
        <Receipt reservation={reservation} />
      </View>
    );
  };

  return (
    <Screen
      glow={isPaid && "success"}
      header={<BillHeader reservation={reservationResource.data} />}
      footer={
        isPaid && (
          <BottomBar>
            <Button label={t("common.done")} onPress={() => navigation.goBack()} />
          </BottomBar>
        )
      }
    >
      <ResourceView resources={[reservationResource]} skeleton={<ReceiptSkeleton />}>
        {renderReservation}
      </ResourceView>
    </Screen>
  );
};

export default ClosedBill;

const styles = StyleSheet.create({
  paid: { gap: spacing.lg },
});
