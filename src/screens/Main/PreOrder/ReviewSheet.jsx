import { useState } from "react";
import { useTranslation } from "react-i18next";
import { updatePreOrder } from "@api/services/reservationService";
import Receipt from "@components/receipt/Receipt";
import ReservationActionSheet from "@components/reservation/ReservationActionSheet";
import useFormatters from "@hooks/useFormatters";
import useServerAction from "@hooks/useServerAction";

/** Shows the new receipt and saves it. `onSaved` is called once the sheet has left the screen. */
const ReviewSheet = ({ reservation, draft, isVisible, onClose, onSaved }) => {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const action = useServerAction(updatePreOrder);
  const [repricedBill, setRepricedBill] = useState(null);
  const [isSaved, setIsSaved] = useState(false);
  const bill = repricedBill ?? draft.bill;

  const savePreOrder = async () => {
    const { isSuccess, error } = await action.run({
      reservationId: reservation.id,
      orderLines: draft.requestedLines,
      expectedTotal: bill.total,
    });
    if (isSuccess) {
      setIsSaved(true);
      onClose();
    } else if (error?.errorCode === "totalChanged") {
      setRepricedBill(error.data);
    }
  };

  return (
    <ReservationActionSheet
      reservation={reservation}
      action={action}
      isVisible={isVisible}
      title={t("reservation.preOrder.reviewTitle")}
      confirmLabel={t("reservation.preOrder.save", { total: formatMoney(bill.total) })}
      cancelLabel={t("reservation.preOrder.backToMenu")}
      onConfirm={savePreOrder}
      onClose={onClose}
      onHidden={() => (isSaved ? onSaved() : setRepricedBill(null))}
    >
      <Receipt reservation={{ ...reservation, ...bill }} />
    </ReservationActionSheet>
  );
};

export default ReviewSheet;
