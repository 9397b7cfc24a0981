import { useTranslation } from "react-i18next";
import { leaveQueue } from "@api/services/queueService";
import ServerActionSheet from "@components/ServerActionSheet";
import useServerAction from "@hooks/useServerAction";

const LeaveQueueSheet = ({ isVisible, onClose }) => {
  const { t } = useTranslation();
  const leaveAction = useServerAction(leaveQueue);

  const handleConfirm = async () => {
    const { isSuccess } = await leaveAction.run();
    if (isSuccess) {
      onClose();
    }
  };

  return (
    <ServerActionSheet
      action={leaveAction}
      isVisible={isVisible}
      title={t("queue.leave.title")}
      message={t("queue.leave.message")}
      confirmLabel={t("queue.leave.confirm")}
      cancelLabel={t("queue.leave.cancel")}
      isDestructive
      onConfirm={handleConfirm}
      onClose={onClose}
    />
  );
};

export default LeaveQueueSheet;
