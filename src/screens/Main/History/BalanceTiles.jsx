import { memo, useEffect, useRef } from "react";
import Check from "lucide-react-native/icons/check";
import Lock from "lucide-react-native/icons/lock";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { useReducedMotion } from "react-native-reanimated";
import { maskCardNumber } from "@khazri/domain/cards";
import colors from "@assets/colors";
import spacing, { radii } from "@assets/spacing";
import { sumBalances } from "@components/card/cardLists";
import CardSurface from "@components/card/CardSurface";
import CardText from "@components/card/CardText";
import useCardTexts from "@components/card/useCardTexts";
import ChipRow from "@components/ChipRow";
import Icon from "@components/Icon";
import Touchable from "@components/Touchable";
import WindLines from "@components/WindLines";
import useFormatters from "@hooks/useFormatters";
import useItemLayouts from "@hooks/useItemLayouts";

const RING_WIDTH = 2;
const RING_GAP = 2;
const TOTAL_KEY = "total";

/** Keeps the edge of the tile after the selected one in view. */
const SCROLL_MARGIN = 20;

/** The tile of the total has a card's shape, in the surface colours. */
const TOTAL_COLORS = { gradientFrom: colors.border, gradientTo: colors.surface };

const TileFace = ({ card, title, isSelected = false, balanceVariant = "figureSmall" }) => {
  const { formatMoney } = useFormatters();

  return (
    <CardSurface card={card} radius={radii.input} style={styles.face}>
      <WindLines opacity={0.14} />
      <View style={styles.titleRow}>
        <CardText variant="smallStrong" style={styles.title}>
          {title}
        </CardText>
        {card.blocked && <Icon icon={Lock} size={16} color="danger" />}
        {isSelected && <Icon icon={Check} size={16} color="white" strokeWidth={2.4} />}
      </View>
      <CardText variant={balanceVariant}>{formatMoney(card.balance)}</CardText>
    </CardSurface>
  );
};

/** Each card's balance. With several cards, the tiles also choose the card that filters the list. */
const BalanceTiles = ({ cards, selectedCardId, onSelect }) => {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const { describeFront } = useCardTexts();
  const rowRef = useRef(null);
  const isMotionReduced = useReducedMotion();
  const [layouts, createLayoutHandler] = useItemLayouts();
  const { width: windowWidth } = useWindowDimensions();
  // The row scrolls only as far as it must to show the whole selected tile.
  const { x = 0, width = 0 } = layouts[selectedCardId ?? TOTAL_KEY] ?? {};
  const scrollX = Math.max(x + width + SCROLL_MARGIN - windowWidth, 0);

  useEffect(() => {
    rowRef.current?.scrollTo({ x: scrollX, animated: !isMotionReduced });
  }, [scrollX, isMotionReduced]);

  if (cards.length === 1) {
    const [card] = cards;
    const title = `${t("cards.balance")}  ${maskCardNumber(card.cardNumber)}`;
    return (
      <View accessible aria-label={describeFront(card)}>
        <TileFace card={card} title={title} balanceVariant="display" />
      </View>
    );
  }

  const total = { ...TOTAL_COLORS, balance: sumBalances(cards) };
  const tiles = [
    {
      card: total,
      title: t("history.allCards"),
      label: `${t("history.allCards")}, ${formatMoney(total.balance)}`,
    },
    ...cards.map((card) => ({
      card,
      title: maskCardNumber(card.cardNumber),
      label: describeFront(card),
    })),
  ];

  return (
    <ChipRow ref={rowRef}>
      {tiles.map(({ card, title, label }) => {
        const key = card.id ?? TOTAL_KEY;
        const isSelected = card.id === selectedCardId;
        return (
          <Touchable
            key={key}
            label={label}
            aria-selected={isSelected}
            onPress={() => onSelect(card.id)}
            onLayout={createLayoutHandler(key)}
            style={[styles.tile, isSelected && styles.selectedTile]}
          >
            <TileFace card={card} title={title} isSelected={isSelected} />
          </Touchable>
        );
      })}
    </ChipRow>
  );
};

export default memo(BalanceTiles);

const styles = StyleSheet.create({
  tile: {
    minWidth: 128,
    padding: RING_GAP,
    borderRadius: radii.input + RING_GAP + RING_WIDTH,
    borderWidth: RING_WIDTH,
    borderColor: colors.transparent,
  },
  selectedTile: { borderColor: colors.accent },
  face: { justifyContent: "space-between", gap: spacing.lg, padding: 14 },
  titleRow: { flexDirection: "row", alignItems: "center", gap: spacing.xs },
  title: { flexGrow: 1 },
});
