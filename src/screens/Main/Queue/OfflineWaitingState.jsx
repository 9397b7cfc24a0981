import WifiOff from "lucide-react-native/icons/wifi-off";
import { useTranslation } from "react-i18next";
import StateMessage from "@components/StateMessage";
import useConnection from "@hooks/useConnection";

/** Replaces the position, which may have changed since the connection was lost. */
const OfflineWaitingState = () => {
  const { t } = useTranslation();
  const { isReconnecting, retry } = useConnection();

  return (
    <StateMessage
      icon={WifiOff}
      tone="warning"
      title={t("queue.waiting.offlineTitle")}
      message={t("queue.waiting.offlineMessage")}
      actionLabel={t("common.retry")}
      isActionBusy={isReconnecting}
      onAction={retry}
    />
  );
};

export default OfflineWaitingState;
