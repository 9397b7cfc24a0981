export const CARD_ASPECT_RATIO = 1.6;
