/** In qəpik. Blocked cards count too, since they keep their balance. */
export const sumBalances = (cards) => cards.reduce((total, { balance }) => total + balance, 0);

/** Returns undefined when `cards` has a single card, which needs no naming. */
export const findCardNumber = (cards, cardId) =>
  cards.length > 1 ? cards.find(({ id }) => id === cardId)?.cardNumber : undefined;
