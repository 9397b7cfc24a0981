import { useTranslation } from "react-i18next";
import useFormatters from "@hooks/useFormatters";

/** Returns "3 items · 225 ₼" for a bill, or the text for an empty order. */
const useOrderSummary = ({ orderLines, subtotal }) => {
  const { t } = useTranslation();
  const { formatPrice } = useFormatters();
  const itemCount = orderLines.reduce((sum, line) => sum + line.qty, 0);

  return itemCount > 0
    ? `${t("menu.itemCount", { count: itemCount })} · ${formatPrice(subtotal)}`
    : t("menu.emptyOrder");
};

export default useOrderSummary;
