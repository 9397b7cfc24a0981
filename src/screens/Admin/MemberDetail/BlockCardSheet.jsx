import { useTranslation } from "react-i18next";
import { formatCardNumber } from "@khazri/domain/cards";
import { setCardBlocked } from "@api/services/cardService";
import ServerActionSheet from "@components/ServerActionSheet";
import useServerAction from "@hooks/useServerAction";
import { presentToast } from "@utils/toast";

const BlockCardSheet = ({ sheet }) => {
  const { t } = useTranslation();
  const action = useServerAction(setCardBlocked);
  const card = sheet.subject;
  const change = card.blocked ? "unblock" : "block";

  const confirmChange = async () => {
    if ((await action.run({ memberCardId: card.id, blocked: !card.blocked })).isSuccess) {
      sheet.close();
      presentToast({ message: t(`members.changes.${change}.done`) });
    }
  };

  return (
    <ServerActionSheet
      isVisible={sheet.isVisible}
      action={action}
      title={t(`members.changes.${change}.title`)}
      subtitle={formatCardNumber(card.cardNumber)}
      message={t(`members.changes.${change}.message`)}
      confirmLabel={t(`members.changes.${change}.confirm`)}
      isDestructive={!card.blocked}
      onConfirm={confirmChange}
      onClose={sheet.close}
    />
  );
};

export default BlockCardSheet;
