import AppText from "../AppText";

/** A card has a fixed shape, so its text follows the system's text size only this far. */
const MAX_FONT_SCALE = 1.15;

/** One line on a card face. It shrinks to fit its width. */
const CardText = (textProps) => (
  <AppText
    color="white"
    numberOfLines={1}
    adjustsFontSizeToFit
    maxFontSizeMultiplier={MAX_FONT_SCALE}
    {...textProps}
  />
);

export default CardText;
