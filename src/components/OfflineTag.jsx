import WifiOff from "lucide-react-native/icons/wifi-off";
import { useTranslation } from "react-i18next";
import useConnection from "@hooks/useConnection";
import Tag from "./Tag";

/** Renders nothing while the app is online. */
const OfflineTag = ({ style }) => {
  const { t } = useTranslation();
  const { isOffline } = useConnection();
  return isOffline ? (
    <Tag tone="warning" icon={WifiOff} label={t("common.offline")} style={style} />
  ) : null;
};

export default OfflineTag;
