import { useTranslation } from "react-i18next";
import { adjustBill } from "@api/services/billService";
import DiscountFields from "@components/bill/DiscountFields";
import useDiscountForm from "@components/bill/useDiscountForm";
import ReservationActionSheet from "@components/reservation/ReservationActionSheet";
import useServerAction from "@hooks/useServerAction";

const DiscountSheet = ({ reservation, isVisible, onClose }) => {
  const { t } = useTranslation();
  const action = useServerAction(adjustBill);
  const form = useDiscountForm(reservation);

  const saveDiscount = async ({ discount }) => {
    const { isSuccess } = await action.run({ reservationId: reservation.id, discount });
    if (isSuccess) {
      onClose();
    }
  };

  return (
    <ReservationActionSheet
      reservation={reservation}
      action={action}
      isVisible={isVisible}
      title={t("receipt.discount")}
      confirmLabel={t("common.save")}
      onConfirm={form.handleSubmit(saveDiscount)}
      onClose={onClose}
      onHidden={() => form.reset()}
    >
      <DiscountFields form={form} subtotal={reservation.subtotal} />
    </ReservationActionSheet>
  );
};

export default DiscountSheet;
