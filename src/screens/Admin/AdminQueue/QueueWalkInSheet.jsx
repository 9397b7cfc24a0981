import { useTranslation } from "react-i18next";
import { getMaxQueueGuestCount } from "@khazri/domain/queueRules";
import { addQueueWalkIn } from "@api/services/queueService";
import WalkInSheet from "@components/party/WalkInSheet";

const QueueWalkInSheet = ({ settings, ...sheetProps }) => {
  const { t } = useTranslation();

  return (
    <WalkInSheet
      {...sheetProps}
      title={t("adminQueue.walkIn.title")}
      confirmLabel={t("adminQueue.walkIn.confirm")}
      phoneHint={t("adminQueue.walkIn.phoneHint")}
      maxGuestCount={getMaxQueueGuestCount(settings)}
      sendRequest={addQueueWalkIn}
      getSuccessMessage={(name) => t("adminQueue.walkIn.done", { name })}
    />
  );
};

export default QueueWalkInSheet;
