import { StyleSheet, View } from "react-native";
import colors, { withOpacity } from "@assets/colors";
import spacing from "@assets/spacing";
import BlockedTag from "./BlockedTag";
import CardSurface from "./CardSurface";
import CardText from "./CardText";
import useCardTexts from "./useCardTexts";

const CardField = ({ label, value, variant = "smallStrong", style }) => (
  <View style={style}>
    <CardText variant="caption">{label}</CardText>
    <CardText variant={variant}>{value}</CardText>
  </View>
);

const CardBack = ({ card, owner }) => {
  const fields = useCardTexts().getCardFields(card, owner);

  return (
    <CardSurface card={card} isReversed>
      <View style={styles.stripe}>
        {card.blocked ? (
          <BlockedTag />
        ) : (
          <CardText variant="small">{fields.balance.label}</CardText>
        )}
        <CardText variant="bodyStrong" style={styles.balance}>
          {fields.balance.value}
        </CardText>
      </View>
      <View style={styles.fields}>
        <CardField {...fields.cardNumber} variant="monoLarge" />
        {/* A user ID has 24 characters, so it takes a whole row. */}
        <CardField {...fields.userId} />
        <View style={styles.row}>
          <CardField {...fields.phone} style={styles.phone} />
          <CardField {...fields.purchasedAt} />
        </View>
      </View>
    </CardSurface>
  );
};

export default CardBack;

const styles = StyleSheet.create({
  stripe: {
    height: "18%",
    marginTop: "4.5%",
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
    gap: spacing.xs,
    paddingHorizontal: spacing.gutter,
    backgroundColor: withOpacity(colors.background, 0.82),
  },
  balance: { flexShrink: 1 },
  fields: {
    flex: 1,
    justifyContent: "space-evenly",
    paddingHorizontal: spacing.gutter,
    paddingBottom: spacing.xs,
  },
  row: { flexDirection: "row", gap: spacing.sm },
  phone: { flex: 1 },
});
