import { useTranslation } from "react-i18next";
import useFormatters from "@hooks/useFormatters";

/** Returns the words for a table view; `spokenLabel` says everything that the drawing shows. */
const useTableTexts = ({ table, status, isOwnHold, isSuggested, caption, captionDetail }) => {
  const { t } = useTranslation();
  const { formatPrice } = useFormatters();

  const statusKey = isOwnHold ? "ownHold" : status;
  const price = formatPrice(table.minSpend);
  const seats = t("floor.seatCount", { count: table.seats });
  const spokenParts = [
    table.label,
    table.kind === "vip" && t("floor.vip"),
    t(`floor.spokenStatuses.${statusKey}`),
    caption,
    captionDetail,
    seats,
    t("floor.spokenMinimumSpend", { price }),
    isSuggested && t("floor.spokenSuggested"),
  ];

  return {
    price,
    seats,
    statusName: t(`floor.statuses.${statusKey}`),
    spokenLabel: spokenParts.filter(Boolean).join(", "),
  };
};

export default useTableTexts;
