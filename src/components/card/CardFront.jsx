import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { maskCardNumber } from "@khazri/domain/cards";
import spacing from "@assets/spacing";
import useFormatters from "@hooks/useFormatters";
import { abbreviateName } from "@utils/personName";
import WindLines from "../WindLines";
import Wordmark from "../Wordmark";
import BlockedTag from "./BlockedTag";
import { isLongBalance } from "./cardLayout";
import CardPhoto from "./CardPhoto";
import CardSurface from "./CardSurface";
import CardText from "./CardText";

const CardFront = ({ card, owner }) => {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const balance = formatMoney(card.balance);

  return (
    <CardSurface card={card} style={styles.face}>
      <WindLines />
      <View style={styles.topRow}>
        <View style={styles.identity}>
          <Wordmark color="white" />
          <CardText variant="small">{maskCardNumber(card.cardNumber)}</CardText>
        </View>
        <CardPhoto card={card} owner={owner} size={48} />
      </View>
      <View style={styles.bottomRow}>
        <View>
          {card.blocked ? (
            <BlockedTag />
          ) : (
            <CardText variant="small">{t("cards.balance")}</CardText>
          )}
          <CardText variant={isLongBalance(balance) ? "title" : "display"}>{balance}</CardText>
        </View>
        <CardText variant="label" align="right" style={styles.name}>
          {abbreviateName(owner.displayName)}
        </CardText>
      </View>
    </CardSurface>
  );
};

export default CardFront;

const styles = StyleSheet.create({
  face: { justifyContent: "space-between", padding: spacing.gutter },
  topRow: { flexDirection: "row", justifyContent: "space-between" },
  identity: { alignItems: "flex-start" },
  // A name that does not fit beside the balance moves above it.
  // Under wrap-reverse, flex-start is the bottom edge.
  bottomRow: {
    flexDirection: "row",
    flexWrap: "wrap-reverse",
    alignItems: "flex-start",
    columnGap: spacing.sm,
  },
  name: { flexGrow: 1, paddingBottom: spacing.xs },
});
