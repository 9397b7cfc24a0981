import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { ScrollView } from "react-native-gesture-handler";
import spacing from "@assets/spacing";
import MemberCard from "./MemberCard";
import PageDots from "./PageDots";

const CARD_GAP = spacing.md;

/** Width that each card gives up so that the next one shows at the screen's edge. */
const NEXT_CARD_INSET = spacing.lg;

/**
 * A horizontal swipe through `cards`. It runs through its parent's gutter to the screen's edges.
 * `onIndexChange` reports the index of the card in view.
 */
const CardCarousel = ({
  cards,
  owner,
  longPressAction,
  scrollRef,
  onIndexChange,
  onContentSizeChange,
}) => {
  const { t } = useTranslation();
  const { width: windowWidth } = useWindowDimensions();
  const [scrollIndex, setScrollIndex] = useState(0);

  const hasSeveralCards = cards.length > 1;
  const inset = hasSeveralCards ? NEXT_CARD_INSET : 0;
  const cardWidth = windowWidth - 2 * spacing.gutter - inset;
  const pageWidth = cardWidth + CARD_GAP;
  const clampIndex = (index) => Math.min(Math.max(index, 0), cards.length - 1);
  const activeIndex = clampIndex(scrollIndex);

  const handleScroll = ({ nativeEvent }) => {
    const index = clampIndex(Math.round(nativeEvent.contentOffset.x / pageWidth));
    if (index !== scrollIndex) {
      setScrollIndex(index);
      onIndexChange?.(index);
    }
  };

  return (
    <View>
      <ScrollView
        ref={scrollRef}
        testID="card-carousel"
        horizontal
        scrollEnabled={hasSeveralCards}
        showsHorizontalScrollIndicator={false}
        snapToInterval={pageWidth}
        decelerationRate="fast"
        disableIntervalMomentum
        scrollEventThrottle={32}
        onScroll={handleScroll}
        onContentSizeChange={onContentSizeChange}
        style={styles.scroller}
        contentContainerStyle={[styles.cards, { paddingRight: spacing.gutter + inset }]}
      >
        {cards.map((card) => (
          <View key={card.id} style={{ width: cardWidth }}>
            <MemberCard card={card} owner={owner} longPressAction={longPressAction} />
          </View>
        ))}
      </ScrollView>
      {hasSeveralCards && (
        <PageDots
          count={cards.length}
          activeIndex={activeIndex}
          label={t("cards.position", { position: activeIndex + 1, total: cards.length })}
        />
      )}
    </View>
  );
};

export default CardCarousel;

const styles = StyleSheet.create({
  scroller: { marginHorizontal: -spacing.gutter },
  cards: { alignItems: "flex-start", gap: CARD_GAP, paddingLeft: spacing.gutter },
});
