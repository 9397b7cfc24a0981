import Wind from "lucide-react-native/icons/wind";
import { useTranslation } from "react-i18next";
import Screen from "./Screen";
import StateMessage from "./StateMessage";

const CrashScreen = ({ onRestart }) => {
  const { t } = useTranslation();
  return (
    <Screen glow>
      <StateMessage
        icon={Wind}
        title={t("common.crashTitle")}
        message={t("common.crashMessage")}
        actionLabel={t("common.restart")}
        onAction={onRestart}
      />
    </Screen>
  );
};

export default CrashScreen;
