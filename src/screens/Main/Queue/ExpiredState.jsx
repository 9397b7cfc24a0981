import Hourglass from "lucide-react-native/icons/hourglass";
import { useTranslation } from "react-i18next";
import StateMessage from "@components/StateMessage";
import JoinButton from "./JoinButton";

const ExpiredState = ({ view: { queueEntry, maxGuestCount } }) => {
  const { t } = useTranslation();

  return (
    <>
      <StateMessage
        icon={Hourglass}
        tone="warning"
        title={t("queue.expired.title")}
        message={t("queue.expired.message")}
      />
      <JoinButton
        label={t("queue.rejoin")}
        guestCount={queueEntry.guestCount}
        maxGuestCount={maxGuestCount}
      />
    </>
  );
};

export default ExpiredState;
