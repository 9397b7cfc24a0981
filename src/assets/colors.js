const colors = {
  background: "#0B0D12",
  sheet: "#10131A",
  surface: "#151922",
  surfaceRaised: "#1F2531",
  border: "#2B3342",
  text: "#F3F6FA",
  textMuted: "#9AA6B8",
  /** Text and icons on a fill of accent or of a status colour. */
  textInverse: "#0B0D12",
  accent: "#A9DCF5",
  vip: "#E6C687",
  success: "#6FDDB0",
  warning: "#F5B65E",
  danger: "#FF8A8A",
  held: "#B9A5FF",
  glow: "#3B86C9",
  danceFloor: "#6A4DF0",
  receiptPaper: "#F7F3EA",
  receiptText: "#1B1A17",
  receiptTextMuted: "#6B665B",
  receiptRule: "#B8B1A1",
  receiptStamp: "#B3261E",
  white: "#FFFFFF",
  black: "#000000",
  transparent: "transparent",
};

/** Colour stops for the Gradient adapter. */
export const gradients = {
  cards: [
    ["#3B86C9", "#1B1F5E"],
    ["#A9772B", "#3D2410"],
    ["#9B3FA8", "#2A1450"],
  ],
  admin: ["#6B4A17", "#1C150B"],
  banner: ["#3A1768", "#B23A7A"],
  menuItem: ["#4A3A1E", "#1F2531"],
};

/**
 * @param {string} hexColor A colour in the form #RRGGBB.
 * @param {number} opacity From 0 to 1.
 */
export const withOpacity = (hexColor, opacity) => {
  const alpha = Math.round(opacity * 255).toString(16);
  return `${hexColor}${alpha.padStart(2, "0")}`;
};

/** The fill behind text of the same colour, as in a tag or a notice. */
export const getTint = (hexColor) => withOpacity(hexColor, 0.14);

/** @param {"neutral" | "accent" | "success" | "warning" | "danger" | "vip" | "held"} tone */
export const getToneToken = (tone) => (tone === "neutral" ? "textMuted" : tone);

export default colors;
