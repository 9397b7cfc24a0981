import { useTranslation } from "react-i18next";
import { useDispatch, useSelector } from "react-redux";
import { resolveTransaction } from "@api/services/cardService";
import useFormatters from "@hooks/useFormatters";
import useServerAction from "@hooks/useServerAction";
import {
  selectUnconfirmedTransaction,
  transactionResolved,
} from "@redux/slices/pendingTransactionsSlice";
import { presentToast } from "@utils/toast";

/**
 * The `transaction` of the member `userId` whose response was lost, or null. `checkOutcome` gets
 * its final outcome through `action`, announces it, and resolves with true if it was committed.
 */
const useUnconfirmedTransaction = (userId) => {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const dispatch = useDispatch();
  const transaction = useSelector((state) => selectUnconfirmedTransaction(state, userId));
  const action = useServerAction(() =>
    resolveTransaction({ clientRequestId: transaction.clientRequestId }),
  );

  const checkOutcome = async () => {
    const { isSuccess, response } = await action.run();
    if (!isSuccess) {
      return false;
    }
    const amount = formatMoney(transaction.amount);
    dispatch(transactionResolved(userId));
    presentToast(
      response.isCommitted
        ? {
            title: t("members.unconfirmed.committed"),
            message: t(`members.amountSheets.${transaction.type}.done`, { amount }),
          }
        : {
            tone: "warning",
            title: t("members.unconfirmed.notCommitted"),
            message: t("members.unconfirmed.notCommittedMessage"),
          },
    );
    return response.isCommitted;
  };

  return { transaction, action, checkOutcome };
};

export default useUnconfirmedTransaction;
