import { useTranslation } from "react-i18next";
import ServerActionSheet from "@components/ServerActionSheet";
import useServerAction from "@hooks/useServerAction";
import { presentToast } from "@utils/toast";

/** Asks before sending `request`. `change` is a key of `members.changes`, which holds the texts. */
const ChangeSheet = ({ sheet, change, sendRequest, request, ...sheetProps }) => {
  const { t } = useTranslation();
  const action = useServerAction(sendRequest);

  const confirmChange = async () => {
    if ((await action.run(request)).isSuccess) {
      sheet.close();
      presentToast({ message: t(`members.changes.${change}.done`) });
    }
  };

  return (
    <ServerActionSheet
      isVisible={sheet.isVisible}
      action={action}
      title={t(`members.changes.${change}.title`)}
      message={t(`members.changes.${change}.message`)}
      confirmLabel={t(`members.changes.${change}.confirm`)}
      onConfirm={confirmChange}
      onClose={sheet.close}
      {...sheetProps}
    />
  );
};

export default ChangeSheet;
