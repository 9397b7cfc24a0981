/** The height of the strip by which a covered card shows. */
export const STRIP_HEIGHT = 76;

/** How much of the last card shows while the stack rests at the bottom edge. */
const MIN_LAST_CARD_HEIGHT = 112;

/**
 * Returns the `top` of every card and of the details panel, and the height of the whole, in points.
 * With no open card the stack is above the panel. An open card takes the stack's position, and the
 * other cards move below the panel, to the bottom edge of the viewport.
 *
 * @param {number} layout.openIndex -1 when no card is open.
 */
export const getWalletLayout = ({
  cardCount,
  openIndex,
  cardHeight,
  panelHeight,
  viewportHeight,
  bottomInset,
}) => {
  const indexes = Array.from({ length: cardCount }, (_, index) => index);

  if (openIndex === -1 || cardCount === 1) {
    const panelTop = (cardCount - 1) * STRIP_HEIGHT + cardHeight;
    return {
      cardTops: indexes.map((index) => index * STRIP_HEIGHT),
      panelTop,
      height: Math.max(panelTop + panelHeight + bottomInset, viewportHeight),
    };
  }

  const stackHeight = (cardCount - 2) * STRIP_HEIGHT + MIN_LAST_CARD_HEIGHT + bottomInset;
  const stackTop = Math.max(cardHeight + panelHeight, viewportHeight - stackHeight);
  const getStackedTop = (index) =>
    stackTop + (index < openIndex ? index : index - 1) * STRIP_HEIGHT;
  return {
    cardTops: indexes.map((index) => (index === openIndex ? 0 : getStackedTop(index))),
    panelTop: cardHeight,
    height: stackTop + stackHeight,
  };
};
