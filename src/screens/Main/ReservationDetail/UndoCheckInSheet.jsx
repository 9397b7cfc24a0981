import { useTranslation } from "react-i18next";
import { undoCheckIn } from "@api/services/nightService";
import ReservationActionSheet from "@components/reservation/ReservationActionSheet";
import useServerAction from "@hooks/useServerAction";
import { presentToast } from "@utils/toast";

const UndoCheckInSheet = ({ reservation, isVisible, onClose }) => {
  const { t } = useTranslation();
  const action = useServerAction(undoCheckIn);

  const submitUndo = async () => {
    const { isSuccess } = await action.run({ reservationId: reservation.id });
    if (isSuccess) {
      onClose();
      presentToast({ message: t("reservation.undo.done") });
    }
  };

  return (
    <ReservationActionSheet
      reservation={reservation}
      action={action}
      isVisible={isVisible}
      title={t("reservation.undo.title")}
      message={t("reservation.undo.message", { name: reservation.guestName })}
      confirmLabel={t("reservation.undo.confirm")}
      cancelLabel={t("reservation.undo.keep")}
      isDestructive
      onConfirm={submitUndo}
      onClose={onClose}
    />
  );
};

export default UndoCheckInSheet;
