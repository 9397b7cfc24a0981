import { useTranslation } from "react-i18next";
import Notice from "@components/Notice";
import useFormatters from "@hooks/useFormatters";

/** Describes a `transaction` of useUnconfirmedTransaction. */
const UnconfirmedNotice = ({ transaction: { type, amount, submittedAt } }) => {
  const { t } = useTranslation();
  const { formatDateTime, formatMoney } = useFormatters();

  return (
    <Notice
      isBoxed
      tone="warning"
      title={t(`members.amountSheets.${type}.unconfirmed`, { amount: formatMoney(amount) })}
      message={t("members.unconfirmed.message", { time: formatDateTime(submittedAt) })}
    />
  );
};

export default UnconfirmedNotice;
