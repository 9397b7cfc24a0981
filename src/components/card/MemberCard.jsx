import { memo, useState } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, StyleSheet } from "react-native";
import CardBack from "./CardBack";
import CardFront from "./CardFront";
import { CARD_ASPECT_RATIO } from "./cardLayout";
import FlipView from "./FlipView";
import useCardTexts from "./useCardTexts";

const LONG_PRESS_DELAY_MS = 400;

/**
 * A member card that flips when it is tapped. It takes its parent's width.
 *
 * @param {object} props
 * @param {{ displayName: string, phone?: string, photoUrl?: string }} props.owner
 * @param {{ label: string, run: () => void }} [props.longPressAction] Also an accessibility action.
 */
const MemberCard = ({ card, owner, isInitiallyFlipped = false, longPressAction }) => {
  const { t } = useTranslation();
  const { describeFront, describeBack } = useCardTexts();
  const [flipCount, setFlipCount] = useState(isInitiallyFlipped ? 1 : 0);
  const isFlipped = flipCount % 2 === 1;

  // Always passed to Pressable, which otherwise reports a long press as a tap.
  // gesture-handler's Pressable is not used: on iOS its button drops accessibilityActions.
  const handleLongPress = () => longPressAction?.run();

  return (
    <Pressable
      role="button"
      aria-label={isFlipped ? describeBack(card, owner) : describeFront(card)}
      accessibilityHint={t("cards.flipHint")}
      accessibilityActions={
        longPressAction ? [{ name: "longpress", label: longPressAction.label }] : []
      }
      onAccessibilityAction={handleLongPress}
      delayLongPress={LONG_PRESS_DELAY_MS}
      onLongPress={handleLongPress}
      onPress={() => setFlipCount(flipCount + 1)}
      style={styles.card}
    >
      <FlipView
        isFlipped={isFlipped}
        front={<CardFront card={card} owner={owner} />}
        back={flipCount > 0 && <CardBack card={card} owner={owner} />}
      />
    </Pressable>
  );
};

export default memo(MemberCard);

const styles = StyleSheet.create({
  card: { aspectRatio: CARD_ASPECT_RATIO },
});
