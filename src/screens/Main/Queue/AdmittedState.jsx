import { useNavigation } from "@react-navigation/native";
import Check from "lucide-react-native/icons/check";
import { useTranslation } from "react-i18next";
import Button from "@components/Button";
import StateMessage from "@components/StateMessage";
import routeNames from "@navigation/routeNames";
import JoinButton from "./JoinButton";
import QueueLayout from "./QueueLayout";

const AdmittedState = ({ view: { queueEntry, maxGuestCount } }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { reservationId, guestCount } = queueEntry;

  const actions = (
    <>
      {Boolean(reservationId) && (
        <Button
          label={t("queue.admitted.openReservation")}
          onPress={() => navigation.navigate(routeNames.reservationDetail, { reservationId })}
        />
      )}
      <JoinButton
        label={t("queue.rejoin")}
        variant="text"
        guestCount={guestCount}
        maxGuestCount={maxGuestCount}
      />
    </>
  );

  return (
    <QueueLayout glow="success" actions={actions}>
      <StateMessage
        icon={Check}
        tone="success"
        title={t("queue.admitted.title")}
        message={t("queue.admitted.message")}
      />
    </QueueLayout>
  );
};

export default AdmittedState;
