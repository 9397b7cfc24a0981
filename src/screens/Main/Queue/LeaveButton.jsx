import { useState } from "react";
import { useTranslation } from "react-i18next";
import { leaveQueue } from "@api/services/queueService";
import Button from "@components/Button";
import ConfirmSheet from "@components/ConfirmSheet";
import useConnection from "@hooks/useConnection";
import useServerAction from "@hooks/useServerAction";

const LeaveButton = () => {
  const { t } = useTranslation();
  const { isOffline } = useConnection();
  const leaveAction = useServerAction(leaveQueue);
  const [isConfirming, setIsConfirming] = useState(false);

  const handleConfirm = async () => {
    const { isSuccess } = await leaveAction.run();
    if (isSuccess) {
      setIsConfirming(false);
    }
  };

  return (
    <>
      <Button
        label={t("queue.leave.action")}
        variant="secondary"
        isDisabled={isOffline}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        isVisible={isConfirming}
        title={t("queue.leave.title")}
        message={t("queue.leave.message")}
        confirmLabel={t("queue.leave.confirm")}
        cancelLabel={t("queue.leave.cancel")}
        isDestructive
        isBusy={leaveAction.isPending}
        error={leaveAction.errorMessage}
        onConfirm={handleConfirm}
        onClose={() => setIsConfirming(false)}
        onHidden={leaveAction.clearError}
      />
    </>
  );
};

export default LeaveButton;
