import { useTranslation } from "react-i18next";
import { formatCardNumber, getCardLastDigits } from "@khazri/domain/cards";
import { formatPhone } from "@khazri/domain/phone";
import useFormatters from "@hooks/useFormatters";

const MISSING_VALUE = "—";

const useCardTexts = () => {
  const { t } = useTranslation();
  const { formatDate, formatMoney } = useFormatters();

  /** The fields of the back face, each `{ label, value }`. */
  const getCardFields = (card, owner) => ({
    cardNumber: { label: t("cards.cardNumber"), value: formatCardNumber(card.cardNumber) },
    userId: { label: t("cards.userId"), value: card.userId },
    phone: {
      label: t("cards.phone"),
      value: owner.phone ? formatPhone(owner.phone) : MISSING_VALUE,
    },
    balance: { label: t("cards.balance"), value: formatMoney(card.balance) },
    purchasedAt: { label: t("cards.purchased"), value: formatDate(card.purchasedAt) },
  });

  /** "Card ending 4821, balance 420.50 ₼" */
  const describeFront = (card) => {
    const summary = t("cards.summary", {
      lastDigits: getCardLastDigits(card.cardNumber),
      balance: formatMoney(card.balance),
    });
    return card.blocked ? `${summary}, ${t("cards.blocked")}` : summary;
  };

  const describeBack = (card, owner) =>
    Object.values(getCardFields(card, owner))
      .map(({ label, value }) => `${label}: ${value}`)
      .join(", ");

  return { getCardFields, describeFront, describeBack };
};

export default useCardTexts;
