export const CARD_GRADIENTS = {
  blue: { gradientFrom: "#3B86C9", gradientTo: "#1B1F5E" },
  gold: { gradientFrom: "#A9772B", gradientTo: "#3D2410" },
  violet: { gradientFrom: "#9B3FA8", gradientTo: "#2A1450" },
};

export const CARD_GRADIENT_NAMES = Object.keys(CARD_GRADIENTS);

/** Cycles through the gradients, so that a member's cards differ. `cardIndex` starts at 0. */
export const getDefaultGradientName = (cardIndex) =>
  CARD_GRADIENT_NAMES[cardIndex % CARD_GRADIENT_NAMES.length];

/** Returns the digits in groups of four. */
export const formatCardNumber = (cardNumber) => cardNumber.replace(/(\d{4})(?=\d)/g, "$1 ");

export const getCardLastDigits = (cardNumber) => cardNumber.slice(-4);

export const maskCardNumber = (cardNumber) => `•••• ${getCardLastDigits(cardNumber)}`;
