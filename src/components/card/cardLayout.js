export const CARD_ASPECT_RATIO = 1.6;

const MAX_SHORT_BALANCE_LENGTH = "9,999.99 ₼".length;

/** A long balance is set in a smaller size, so that it fits a card on the narrowest phone. */
export const isLongBalance = (balanceText) => balanceText.length > MAX_SHORT_BALANCE_LENGTH;
