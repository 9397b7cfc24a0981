import { memo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { maskCardNumber } from "@khazri/domain/cards";
import colors, { withOpacity } from "@assets/colors";
import spacing, { radii } from "@assets/spacing";
import { CARD_ASPECT_RATIO, isLongBalance } from "@components/card/cardLayout";
import CardPhoto from "@components/card/CardPhoto";
import CardSurface from "@components/card/CardSurface";
import CardText from "@components/card/CardText";
import useCardTexts from "@components/card/useCardTexts";
import Touchable from "@components/Touchable";
import WindLines from "@components/WindLines";
import Wordmark from "@components/Wordmark";
import useFormatters from "@hooks/useFormatters";
import { STRIP_HEIGHT } from "./getWalletLayout";

/** A card in the stack. Its top strip, which the next card leaves uncovered, identifies it. */
const StackedCard = ({ card, owner, onOpen }) => {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const { describeFront } = useCardTexts();
  const balance = formatMoney(card.balance);

  return (
    <Touchable
      label={describeFront(card)}
      accessibilityHint={t("cards.openHint")}
      onPress={() => onOpen(card.id)}
      style={styles.card}
    >
      <CardSurface card={card} style={styles.face}>
        <WindLines style={styles.windLines} />
        <View style={styles.strip}>
          <CardPhoto card={card} owner={owner} />
          <View style={styles.identity}>
            <Wordmark size={14} color="white" />
            <CardText variant="small">{maskCardNumber(card.cardNumber)}</CardText>
          </View>
          <View style={styles.balance}>
            <CardText variant={isLongBalance(balance) ? "button" : "figureSmall"}>
              {balance}
            </CardText>
            {card.blocked && (
              <CardText variant="captionStrong" color="danger">
                {t("cards.blocked")}
              </CardText>
            )}
          </View>
        </View>
        <CardText variant="label" style={styles.name}>
          {owner.displayName}
        </CardText>
      </CardSurface>
    </Touchable>
  );
};

export default memo(StackedCard);

const styles = StyleSheet.create({
  card: {
    aspectRatio: CARD_ASPECT_RATIO,
    borderRadius: radii.memberCard,
    boxShadow: `0 -8px 18px ${withOpacity(colors.black, 0.4)}`,
  },
  face: { justifyContent: "space-between" },
  windLines: { top: STRIP_HEIGHT / 2 },
  strip: {
    height: STRIP_HEIGHT,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
  },
  identity: { alignItems: "flex-start" },
  balance: { flex: 1, alignItems: "flex-end" },
  name: { padding: spacing.gutter },
});
