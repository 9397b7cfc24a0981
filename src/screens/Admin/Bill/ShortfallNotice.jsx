import { useTranslation } from "react-i18next";
import { calculateShortfall } from "@khazri/domain/totals";
import Notice from "@components/Notice";
import useFormatters from "@hooks/useFormatters";

/** Renders nothing once the subtotal has reached the minimum spend, or while an edit has failed. */
const ShortfallNotice = ({ reservation, edits }) => {
  const { t } = useTranslation();
  const { formatPrice } = useFormatters();
  const shortfall = calculateShortfall(reservation);

  if (shortfall === 0 || edits.failureMessage) {
    return null;
  }
  return (
    <Notice
      tone="warning"
      isBoxed
      message={
        edits.isSaving
          ? t("bill.saving")
          : t("bill.payment.shortfall", { amount: formatPrice(shortfall) })
      }
      actionLabel={edits.isSaving ? undefined : t("bill.payment.addShortfall")}
      onAction={() => edits.enqueue({ functionName: "addMinimumSpendShortfall" })}
    />
  );
};

export default ShortfallNotice;
