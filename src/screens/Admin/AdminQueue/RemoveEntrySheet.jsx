import { useTranslation } from "react-i18next";
import { removeQueueEntry } from "@api/services/queueService";
import ServerActionSheet from "@components/ServerActionSheet";
import useServerAction from "@hooks/useServerAction";

const RemoveEntrySheet = ({ entry, isVisible, onClose }) => {
  const { t } = useTranslation();
  const action = useServerAction(removeQueueEntry);

  const removeEntry = async () => {
    const { isSuccess } = await action.run({ queueEntryId: entry.id });
    if (isSuccess) {
      onClose();
    }
  };

  return (
    <ServerActionSheet
      action={action}
      isVisible={isVisible}
      title={t("adminQueue.removal.title")}
      message={t("adminQueue.removal.message", { name: entry.guestName })}
      confirmLabel={t("adminQueue.removal.confirm")}
      isDestructive
      onConfirm={removeEntry}
      onClose={onClose}
    />
  );
};

export default RemoveEntrySheet;
