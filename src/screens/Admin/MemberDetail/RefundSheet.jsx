import { useTranslation } from "react-i18next";
import { getRefundableAmount } from "@khazri/domain/ledger";
import useFormatters from "@hooks/useFormatters";
import AmountSheet from "./AmountSheet";

const RefundSheet = ({ sheet }) => {
  const { t } = useTranslation();
  const { formatDateTime, formatMoney } = useFormatters();
  const { transaction, card } = sheet.subject;
  const refundableAmount = getRefundableAmount(transaction);

  return (
    <AmountSheet
      sheet={sheet}
      type="refund"
      card={card}
      target={{ transactionId: transaction.id }}
      maximum={refundableAmount}
      quickAmounts={[refundableAmount]}
      subtitle={`${formatMoney(transaction.amount)} · ${formatDateTime(transaction.at)}`}
      hint={t("members.refundLimit", { amount: formatMoney(refundableAmount) })}
    />
  );
};

export default RefundSheet;
