import { useState } from "react";
import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { getActionError } from "@khazri/domain/reservationStatus";
import { confirmReservation } from "@api/services/nightService";
import useServerAction from "@hooks/useServerAction";
import routeNames from "@navigation/routeNames";
import { presentToast } from "@utils/toast";

/** `startAction` takes a name from listActions; `openSheet` is a sheet's name, or null. */
const useReservationActions = ({ reservation, now, isAdmin }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirmation = useServerAction(confirmReservation);
  const [openSheet, setOpenSheet] = useState(null);
  const { id: reservationId, businessDate } = reservation;

  const submitConfirmation = async () => {
    const { isSuccess, errorMessage } = await confirmation.run({ reservationId });
    if (isSuccess) {
      presentToast({ message: t("reservation.detail.confirmed") });
    } else if (errorMessage) {
      presentToast({ message: errorMessage, tone: "danger" });
    }
  };

  const startBeforeDeadline = (action, start = () => setOpenSheet(action)) => {
    if (getActionError(action, { reservation, now, isAdmin }) === "deadlinePassed") {
      setOpenSheet("deadline");
    } else {
      start();
    }
  };

  const handlers = {
    updateGuestCount: () => setOpenSheet("updateGuestCount"),
    changeArrivalTime: () => startBeforeDeadline("changeArrivalTime"),
    updatePreOrder: () =>
      startBeforeDeadline("updatePreOrder", () =>
        navigation.navigate(routeNames.preOrder, { reservationId }),
      ),
    cancel: () => startBeforeDeadline("cancel"),
    bookAgain: () => navigation.navigate(routeNames.wizard, { sourceReservationId: reservationId }),
    decline: () => setOpenSheet("cancel"),
    confirm: submitConfirmation,
    move: () =>
      navigation.navigate(routeNames.nightMap, {
        businessDate,
        movingReservationId: reservationId,
      }),
    checkIn: () => navigation.navigate(routeNames.door, { reservationId }),
    undoCheckIn: () => setOpenSheet("undoCheckIn"),
    editBill: () => navigation.navigate(routeNames.bill, { reservationId }),
  };

  return {
    startAction: (action) => handlers[action](),
    pendingAction: confirmation.isPending ? "confirm" : null,
    openSheet,
    closeSheet: () => setOpenSheet(null),
  };
};

export default useReservationActions;
