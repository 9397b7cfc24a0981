import { useTranslation } from "react-i18next";
import ConfirmSheet from "./ConfirmSheet";

/** The question of a useDiscardGuard `guard`. */
const DiscardSheet = ({ guard, title, message }) => {
  const { t } = useTranslation();
  return (
    <ConfirmSheet
      isVisible={guard.isAsking}
      title={title ?? t("common.discardTitle")}
      message={message ?? t("common.discardMessage")}
      confirmLabel={t("common.discard")}
      cancelLabel={t("common.keepEditing")}
      isDestructive
      onConfirm={guard.discardInput}
      onClose={guard.keepEditing}
      onHidden={guard.leaveIfDiscarded}
    />
  );
};

export default DiscardSheet;
