import Wallet from "lucide-react-native/icons/wallet";
import { Trans, useTranslation } from "react-i18next";
import { calculateMinimumTotal } from "@khazri/domain/totals";
import useFormatters from "@hooks/useFormatters";
import AppText from "../AppText";
import Notice from "../Notice";

/** Says that `bill` is paid at the club and, below the minimum spend, the least that it will be. */
const PaymentNotice = ({ bill, minSpend }) => {
  const { t } = useTranslation();
  const { formatPrice } = useFormatters();
  const minimumTotal = calculateMinimumTotal({ ...bill, minSpend });

  const message =
    minimumTotal > bill.total ? (
      <Trans
        t={t}
        i18nKey="reservation.notes.payMinimum"
        values={{ minSpend: formatPrice(minSpend), total: formatPrice(minimumTotal) }}
        components={{ amount: <AppText variant="smallStrong" /> }}
      />
    ) : (
      t("reservation.notes.pay")
    );

  return <Notice icon={Wallet} message={message} />;
};

export default PaymentNotice;
