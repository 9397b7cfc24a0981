import Banknote from "lucide-react-native/icons/banknote";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { maskCardNumber } from "@khazri/domain/cards";
import { radii, sizes } from "@assets/spacing";
import BlockedTag from "@components/card/BlockedTag";
import CardSurface from "@components/card/CardSurface";
import MoneyField from "@components/MoneyField";
import RadioRow from "@components/RadioRow";
import Surface from "@components/Surface";
import useFormatters from "@hooks/useFormatters";
import AmountRow from "./AmountRow";
import { isCardUsable } from "./usePaymentForm";

const PaymentFields = ({ total, cards, paymentForm }) => {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const { form, card: selectedCard, tillAmount, selectCard } = paymentForm;

  const renderCard = (card) => (
    <RadioRow
      key={card.id}
      leading={
        <View style={styles.thumbnail}>
          <CardSurface card={card} radius={radii.small} />
        </View>
      }
      title={maskCardNumber(card.cardNumber)}
      subtitle={t("bill.payment.balance", { amount: formatMoney(card.balance) })}
      isSelected={card === selectedCard}
      isDisabled={!isCardUsable(card)}
      onPress={() => selectCard(card.id)}
      {...(card.blocked && { trailing: <BlockedTag /> })}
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

const styles = StyleSheet.create({
  thumbnail: { width: sizes.touchTarget, height: 30 },
});
