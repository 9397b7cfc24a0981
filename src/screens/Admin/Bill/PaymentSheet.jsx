import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard } from "react-native";
import { completeBill } from "@api/services/billService";
import ReservationActionSheet from "@components/reservation/ReservationActionSheet";
import ResourceView from "@components/ResourceView";
import useAdapters from "@hooks/useAdapters";
import useResource from "@hooks/useResource";
import useServerAction from "@hooks/useServerAction";
import FailedEditNotice from "./FailedEditNotice";
import PaymentFields from "./PaymentFields";
import PaymentReview from "./PaymentReview";
import ShortfallNotice from "./ShortfallNotice";
import usePaymentForm from "./usePaymentForm";

/** Confirm replaces Continue in place, so it starts disabled to outlast a double tap. */
const CONFIRM_DELAY_MS = 600;

/** Two steps: split the total, then confirm the split as it stood when staff continued. */
const PaymentSheet = ({ reservation, edits, isVisible, onClose }) => {
  const { t } = useTranslation();
  const { haptics } = useAdapters();
  const action = useServerAction(completeBill);
  const { userId } = reservation;
  const memberCards = useResource("memberCards", { userId }, { isEnabled: Boolean(userId) });
  const cardsResource = userId ? memberCards : { status: "ready", data: [] };
  const paymentForm = usePaymentForm(reservation, cardsResource.data ?? []);
  const [payment, setPayment] = useState(null);
  const [canConfirm, setCanConfirm] = useState(false);

  useEffect(() => {
    const timeoutId = payment && setTimeout(() => setCanConfirm(true), CONFIRM_DELAY_MS);
    return () => clearTimeout(timeoutId);
  }, [payment]);

  const reviewPayment = ({ cardAmount }) => {
    Keyboard.dismiss();
    action.clearError();
    const card = cardAmount > 0 ? paymentForm.card : undefined;
    setCanConfirm(false);
    setPayment({ total: reservation.total, card, cardAmount });
  };

  const submitPayment = async () => {
    const { isSuccess, error } = await action.run({
      reservationId: reservation.id,
      expectedTotal: payment.total,
      ...(payment.card && { memberCardId: payment.card.id, cardAmount: payment.cardAmount }),
    });
    if (isSuccess) {
      haptics.trigger("success");
      onClose();
    } else if (error?.kind === "refused") {
      // The total or the card has changed, so the split needs another look.
      setPayment(null);
    }
  };

  const stepProps = payment
    ? {
        title: t("bill.payment.reviewTitle"),
        confirmLabel: t("bill.payment.confirm"),
        cancelLabel: t("ui.back"),
        isConfirmDisabled: !canConfirm,
        onConfirm: submitPayment,
        onClose: () => setPayment(null),
      }
    : {
        title: t("bill.payment.title"),
        confirmLabel: t("common.continue"),
        isConfirmDisabled: cardsResource.status === "loading" || edits.isSaving,
        onConfirm: paymentForm.form.handleSubmit(reviewPayment),
        onClose,
      };

  return (
    <ReservationActionSheet
      reservation={reservation}
      action={action}
      isVisible={isVisible}
      onHidden={() => setPayment(null)}
      {...stepProps}
    >
      {payment ? (
        <PaymentReview payment={payment} />
      ) : (
        <>
          <FailedEditNotice edits={edits} />
          <ShortfallNotice reservation={reservation} edits={edits} />
          <ResourceView resources={[cardsResource]} isCompact>
            {(cards) => (
              <PaymentFields total={reservation.total} cards={cards} paymentForm={paymentForm} />
            )}
          </ResourceView>
        </>
      )}
    </ReservationActionSheet>
  );
};

export default PaymentSheet;
