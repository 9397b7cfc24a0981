import Banknote from "lucide-react-native/icons/banknote";
import { useTranslation } from "react-i18next";
import CardRadioRow from "@components/card/CardRadioRow";
import MoneyField from "@components/MoneyField";
import RadioRow from "@components/RadioRow";
import Surface from "@components/Surface";
import AmountRow from "./AmountRow";
import { isCardUsable } from "./usePaymentForm";

const PaymentFields = ({ total, cards, paymentForm }) => {
  const { t } = useTranslation();
  const { form, card: selectedCard, tillAmount, selectCard } = paymentForm;

  const renderCard = (card) => (
    <CardRadioRow
      key={card.id}
      card={card}
      isSelected={card === selectedCard}
      isDisabled={!isCardUsable(card)}
      onPress={() => selectCard(card.id)}
    />
  );

  return (
    <>
      <AmountRow label={t("bill.total")} amount={total} isTotal />
      <Surface isList role="radiogroup">
        {cards.map(renderCard)}
        <RadioRow
          icon={Banknote}
          title={t("bill.payment.tillOnly")}
          isSelected={!selectedCard}
          onPress={() => selectCard(null)}
        />
      </Surface>
      {selectedCard && (
        <>
          <MoneyField form={form} name="cardAmount" label={t("bill.payment.cardAmount")} />
          <AmountRow label={t("bill.payment.tillAmount")} amount={tillAmount} />
        </>
      )}
    </>
  );
};

export default PaymentFields;
