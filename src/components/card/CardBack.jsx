import { StyleSheet, View } from "react-native";
import colors, { withOpacity } from "@assets/colors";
import spacing from "@assets/spacing";
import BlockedTag from "./BlockedTag";
import CardSurface from "./CardSurface";
import CardText from "./CardText";
import useCardTexts from "./useCardTexts";

/** A longer user ID is set in a smaller size, on up to two lines. */
const MAX_SHORT_ID_LENGTH = 12;

const CardField = ({ label, value, style, ...valueProps }) => (
  <View style={style}>
    <CardText variant="caption">{label}</CardText>
    <CardText variant="smallStrong" {...valueProps}>
      {value}
    </CardText>
  </View>
);

const CardBack = ({ card, owner }) => {
  const fields = useCardTexts().getCardFields(card, owner);
  const isLongId = card.userId.length > MAX_SHORT_ID_LENGTH;

  return (
    <CardSurface card={card} isReversed>
      <View style={styles.stripe}>{card.blocked && <BlockedTag />}</View>
      <View style={styles.fields}>
        <CardField {...fields.cardNumber} variant="monoLarge" />
        <View style={styles.row}>
          <CardField
            {...fields.userId}
            {...(isLongId && { variant: "caption", numberOfLines: 2 })}
            style={styles.firstColumn}
          />
          <CardField {...fields.phone} style={styles.secondColumn} />
        </View>
        <View style={styles.row}>
          <CardField {...fields.balance} style={styles.firstColumn} />
          <CardField {...fields.purchasedAt} style={styles.secondColumn} />
        </View>
      </View>
    </CardSurface>
  );
};

export default CardBack;

const styles = StyleSheet.create({
  stripe: {
    height: "16%",
    marginTop: "4.5%",
    justifyContent: "center",
    paddingHorizontal: spacing.gutter,
    backgroundColor: withOpacity(colors.background, 0.82),
  },
  fields: {
    flex: 1,
    justifyContent: "space-evenly",
    paddingHorizontal: spacing.gutter,
    paddingBottom: spacing.xs,
  },
  row: { flexDirection: "row", gap: spacing.sm },
  firstColumn: { flex: 1 },
  // As wide as a phone number; the user ID takes the rest.
  secondColumn: { width: 130 },
});
