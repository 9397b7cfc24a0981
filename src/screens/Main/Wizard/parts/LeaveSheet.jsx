import { useTranslation } from "react-i18next";
import ConfirmSheet from "@components/ConfirmSheet";
import { useWizard } from "../WizardContext";

const LeaveSheet = () => {
  const { t } = useTranslation();
  const { guard, submission } = useWizard();
  const { isLocked } = submission;

  return (
    <ConfirmSheet
      isVisible={guard.isAsking}
      title={isLocked ? t("wizard.leave.pendingTitle") : t("wizard.leave.title")}
      message={isLocked ? t("wizard.leave.pendingMessage") : t("wizard.leave.message")}
      confirmLabel={t("wizard.leave.confirm")}
      cancelLabel={t("wizard.leave.cancel")}
      isDestructive={!isLocked}
      onConfirm={guard.discardInput}
      onHidden={guard.leaveIfDiscarded}
      onClose={guard.keepEditing}
    />
  );
};

export default LeaveSheet;
