import { useState } from "react";

/**
 * Returns `cards` with the one whose number ends with `searchToken` first, as that is the card in
 * the cashier's hand. It is chosen once, so the order holds when a replacement renumbers it.
 */
const useFoundCardFirst = (cards, searchToken) => {
  const [foundCardId] = useState(
    () => searchToken && cards.find(({ cardNumber }) => cardNumber.endsWith(searchToken))?.id,
  );

  return [
    ...cards.filter(({ id }) => id === foundCardId),
    ...cards.filter(({ id }) => id !== foundCardId),
  ];
};

export default useFoundCardFirst;
