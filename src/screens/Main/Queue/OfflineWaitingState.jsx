import WifiOff from "lucide-react-native/icons/wifi-off";
import { useTranslation } from "react-i18next";
import StateMessage from "@components/StateMessage";
import useConnection from "@hooks/useConnection";
import QueueLayout from "./QueueLayout";

/** Replaces the position, which may have changed since the connection was lost. */
const OfflineWaitingState = () => {
  const { t } = useTranslation();
  const { isReconnecting, retry } = useConnection();

  return (
    <QueueLayout>
      <StateMessage
        icon={WifiOff}
        tone="warning"
        title={t("queue.waiting.offlineTitle")}
        message={t("queue.waiting.offlineMessage")}
        actionLabel={t("common.retry")}
        isActionBusy={isReconnecting}
        onAction={retry}
      />
    </QueueLayout>
  );
};

export default OfflineWaitingState;
