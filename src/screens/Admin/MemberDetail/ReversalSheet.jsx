import { useTranslation } from "react-i18next";
import { reverseTopUp } from "@api/services/cardService";
import Notice from "@components/Notice";
import ServerActionSheet from "@components/ServerActionSheet";
import useFormatters from "@hooks/useFormatters";
import useServerAction from "@hooks/useServerAction";
import { presentToast } from "@utils/toast";
import BalancePreview from "./BalancePreview";

const ReversalSheet = ({ sheet }) => {
  const { t } = useTranslation();
  const { formatDateTime, formatMoney } = useFormatters();
  const action = useServerAction(reverseTopUp);
  const { transaction, card } = sheet.subject;
  const amount = formatMoney(transaction.amount);
  const isCovered = card.balance >= transaction.amount;

  const confirmReversal = async () => {
    if ((await action.run({ transactionId: transaction.id })).isSuccess) {
      sheet.close();
      presentToast({ message: t("members.reversed", { amount }) });
    }
  };

  return (
    <ServerActionSheet
      isVisible={sheet.isVisible}
      action={action}
      title={t("members.reverseTitle")}
      subtitle={`${amount} · ${formatDateTime(transaction.at)}`}
      message={isCovered ? t("members.reverseMessage") : undefined}
      confirmLabel={t("members.reverse", { amount })}
      isDestructive
      isConfirmDisabled={!isCovered}
      onConfirm={confirmReversal}
      onClose={sheet.close}
    >
      {isCovered ? (
        <BalancePreview card={card} change={-transaction.amount} />
      ) : (
        <Notice
          isBoxed
          tone="warning"
          message={t("members.reverseNotCovered", { amount: formatMoney(card.balance) })}
        />
      )}
    </ServerActionSheet>
  );
};

export default ReversalSheet;
