import Hourglass from "lucide-react-native/icons/hourglass";
import { useTranslation } from "react-i18next";
import StateMessage from "@components/StateMessage";
import JoinButton from "./JoinButton";
import QueueLayout from "./QueueLayout";

const ExpiredState = ({ view: { queueEntry, maxGuestCount } }) => {
  const { t } = useTranslation();

  const rejoinButton = (
    <JoinButton
      label={t("queue.rejoin")}
      guestCount={queueEntry.guestCount}
      maxGuestCount={maxGuestCount}
    />
  );

  return (
    <QueueLayout glow="warning" actions={rejoinButton}>
      <StateMessage
        icon={Hourglass}
        tone="warning"
        title={t("queue.expired.title")}
        message={t("queue.expired.message")}
      />
    </QueueLayout>
  );
};

export default ExpiredState;
