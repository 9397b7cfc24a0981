import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { maskCardNumber } from "@khazri/domain/cards";
import { radii, sizes } from "@assets/spacing";
import useFormatters from "@hooks/useFormatters";
import RadioRow from "../RadioRow";
import BlockedTag from "./BlockedTag";
import CardSurface from "./CardSurface";

const CardRadioRow = ({ card, isSelected, isDisabled, onPress }) => {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();

  return (
    <RadioRow
      leading={
        <View style={styles.thumbnail}>
          <CardSurface card={card} radius={radii.small} />
        </View>
      }
      title={maskCardNumber(card.cardNumber)}
      subtitle={t("cards.balanceAmount", { amount: formatMoney(card.balance) })}
      isSelected={isSelected}
      isDisabled={isDisabled}
      onPress={onPress}
      {...(card.blocked && { trailing: <BlockedTag /> })}
    />
  );
};

export default CardRadioRow;

const styles = StyleSheet.create({
  thumbnail: { width: sizes.touchTarget, height: 30 },
});
