import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { maskCardNumber } from "@khazri/domain/cards";
import spacing from "@assets/spacing";
import Divider from "@components/Divider";
import Notice from "@components/Notice";
import Surface from "@components/Surface";
import AmountRow from "./AmountRow";

const PaymentReview = ({ payment: { total, card, cardAmount } }) => {
  const { t } = useTranslation();

  return (
    <>
      <Surface style={styles.amounts}>
        {card && (
          <AmountRow
            label={t("bill.payment.card", { number: maskCardNumber(card.cardNumber) })}
            amount={cardAmount}
          />
        )}
        <AmountRow label={t("bill.payment.tillAmount")} amount={total - cardAmount} />
        <Divider />
        <AmountRow label={t("bill.total")} amount={total} isTotal />
      </Surface>
      <Notice message={t("bill.payment.consequence")} />
    </>
  );
};

export default PaymentReview;

const styles = StyleSheet.create({
  amounts: { gap: spacing.md },
});
