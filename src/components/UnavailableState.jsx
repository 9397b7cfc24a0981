import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import WifiOff from "lucide-react-native/icons/wifi-off";
import { useTranslation } from "react-i18next";
import useConnection from "@hooks/useConnection";
import StateMessage from "./StateMessage";

/** The offline or error state, with Retry. `message` replaces the general explanation. */
const UnavailableState = ({ status, message, isCompact }) => {
  const { t } = useTranslation();
  const { isReconnecting, retry } = useConnection();
  const isOffline = status === "offline";

  return (
    <StateMessage
      icon={isOffline ? WifiOff : TriangleAlert}
      tone={isOffline ? "warning" : "danger"}
      title={isOffline ? t("common.offlineTitle") : t("common.errorTitle")}
      message={message ?? (isOffline ? t("common.offlineMessage") : t("common.errorMessage"))}
      actionLabel={t("common.retry")}
      onAction={retry}
      isActionBusy={isReconnecting}
      isCompact={isCompact}
    />
  );
};

export default UnavailableState;
