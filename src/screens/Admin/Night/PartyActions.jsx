import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { confirmReservation } from "@api/services/nightService";
import PartyActionButton from "@components/party/PartyActionButton";
import PartyActionRow from "@components/party/PartyActionRow";
import useServerAction from "@hooks/useServerAction";
import routeNames from "@navigation/routeNames";
import { presentToast } from "@utils/toast";

const PartyActions = ({ reservation, isTonight, onDecline }) => {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const confirmAction = useServerAction(confirmReservation);
  const { id: reservationId, guestName, guestPhone, status } = reservation;
  const canCheckIn = isTonight && (status === "confirmed" || status === "noShow");

  const confirmRequest = async () => {
    const { isSuccess, errorMessage } = await confirmAction.run({ reservationId });
    if (isSuccess) {
      presentToast({ message: t("night.confirmed", { name: guestName }) });
    } else if (errorMessage) {
      presentToast({ message: errorMessage, tone: "danger" });
    }
  };

  return (
    <PartyActionRow guestName={guestName} guestPhone={guestPhone}>
      {status === "pending" && (
        <PartyActionButton
          label={t("night.decline")}
          variant="secondary"
          onPress={() => onDecline(reservation)}
        />
      )}
      {status === "pending" && (
        <PartyActionButton
          label={t("night.confirm")}
          isBusy={confirmAction.isPending}
          onPress={confirmRequest}
        />
      )}
      {canCheckIn && (
        <PartyActionButton
          label={t("door.checkIn")}
          variant={status === "noShow" ? "secondary" : "primary"}
          onPress={() => navigate(routeNames.door, { reservationId })}
        />
      )}
      {(status === "seated" || status === "billCompleted") && (
        <PartyActionButton
          label={status === "seated" ? t("night.openBill") : t("night.viewReceipt")}
          variant={status === "seated" ? "primary" : "secondary"}
          onPress={() => navigate(routeNames.bill, { reservationId })}
        />
      )}
    </PartyActionRow>
  );
};

export default PartyActions;
