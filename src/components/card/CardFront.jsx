import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { maskCardNumber } from "@khazri/domain/cards";
import spacing from "@assets/spacing";
import useFormatters from "@hooks/useFormatters";
import { abbreviateName } from "@utils/personName";
import WindLines from "../WindLines";
import Wordmark from "../Wordmark";
import BlockedTag from "./BlockedTag";
import CardPhoto from "./CardPhoto";
import CardSurface from "./CardSurface";
import CardText from "./CardText";

/** A balance with more characters than this is set in a smaller size. */
const MAX_LARGE_BALANCE_LENGTH = 10;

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
      <View>
        {card.blocked ? <BlockedTag /> : <CardText variant="small">{t("cards.balance")}</CardText>}
        <View style={styles.bottomRow}>
          <CardText variant={balance.length > MAX_LARGE_BALANCE_LENGTH ? "title" : "display"}>
            {balance}
          </CardText>
          <CardText variant="label" align="right" adjustsFontSizeToFit={false} style={styles.name}>
            {abbreviateName(owner.displayName)}
          </CardText>
        </View>
      </View>
    </CardSurface>
  );
};

export default CardFront;

const styles = StyleSheet.create({
  face: { justifyContent: "space-between", padding: spacing.gutter },
  topRow: { flexDirection: "row", justifyContent: "space-between" },
  identity: { alignItems: "flex-start" },
  bottomRow: { flexDirection: "row", alignItems: "flex-end", gap: spacing.sm },
  name: { flex: 1, paddingBottom: spacing.xs },
});
