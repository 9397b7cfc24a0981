import { useEffect, useRef, useState } from "react";
import { ScrollView, StyleSheet, useWindowDimensions, View } from "react-native";
import spacing from "@assets/spacing";
import { CARD_ASPECT_RATIO } from "@components/card/cardLayout";
import MemberCard from "@components/card/MemberCard";
import useCardOwner from "@components/card/useCardOwner";
import useBottomInset from "@hooks/useBottomInset";
import { getWalletLayout } from "./getWalletLayout";
import LatestTransactions from "./LatestTransactions";
import SpringLayer from "./SpringLayer";
import StackedCard from "./StackedCard";

const CardStack = ({ cards, openCardId, onOpenCard }) => {
  const owner = useCardOwner();
  const bottomInset = useBottomInset();
  const { width: windowWidth } = useWindowDimensions();
  const scrollRef = useRef(null);
  const [viewportHeight, setViewportHeight] = useState(0);
  const [panelHeight, setPanelHeight] = useState(0);

  const openIndex = cards.findIndex(({ id }) => id === openCardId);
  const cardHeight = (windowWidth - 2 * spacing.gutter) / CARD_ASPECT_RATIO;
  const { cardTops, panelTop, height } = getWalletLayout({
    cardCount: cards.length,
    openIndex,
    cardHeight,
    panelHeight,
    viewportHeight,
    bottomInset,
  });

  useEffect(() => {
    scrollRef.current.scrollTo({ y: 0 });
  }, [openCardId]);

  return (
    <ScrollView
      ref={scrollRef}
      showsVerticalScrollIndicator={false}
      onLayout={(event) => setViewportHeight(event.nativeEvent.layout.height)}
      style={styles.scroller}
    >
      <View style={[styles.canvas, { height }]}>
        <SpringLayer
          top={panelTop}
          initialTop={cardHeight}
          onLayout={(event) => setPanelHeight(event.nativeEvent.layout.height)}
        >
          <LatestTransactions cards={cards} openCard={cards[openIndex]} />
        </SpringLayer>
        {cards.map((card, index) => (
          <SpringLayer key={card.id} top={cardTops[index]}>
            {index === openIndex ? (
              <MemberCard card={card} owner={owner} isInitiallyFlipped />
            ) : (
              <StackedCard card={card} owner={owner} onOpen={onOpenCard} />
            )}
          </SpringLayer>
        ))}
      </View>
    </ScrollView>
  );
};

export default CardStack;

const styles = StyleSheet.create({
  scroller: { marginHorizontal: -spacing.gutter },
  canvas: { overflow: "hidden" },
});
