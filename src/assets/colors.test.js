import colors, { getTint, withOpacity } from "./colors";

const MINIMUM_CONTRAST = 4.5;
const SURFACES = ["background", "sheet", "surface", "surfaceRaised"];
const STATUS_COLORS = ["accent", "vip", "success", "warning", "danger", "held"];

const parseChannels = (hexColor) => hexColor.match(/\w\w/g).map((pair) => parseInt(pair, 16) / 255);

/** The relative luminance of WCAG 2. */
const getLuminance = (channels) => {
  const [red, green, blue] = channels.map((channel) =>
    channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4,
  );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
};

const getContrast = (textChannels, fillChannels) => {
  const luminances = [getLuminance(textChannels), getLuminance(fillChannels)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
};

const blendChannels = (translucentColor, opaqueColor) => {
  const topChannels = parseChannels(translucentColor);
  const alpha = topChannels[3];
  return parseChannels(opaqueColor).map(
    (channel, index) => topChannels[index] * alpha + channel * (1 - alpha),
  );
};

const createPairs = (textTokens, fillTokens) =>
  textTokens.flatMap((textToken) => fillTokens.map((fillToken) => [textToken, fillToken]));

test.each([
  ...createPairs(["text", "textMuted", ...STATUS_COLORS], SURFACES),
  ...createPairs(["textInverse"], STATUS_COLORS),
  ...createPairs(["receiptText", "receiptTextMuted"], ["receiptPaper"]),
])("%s on %s has a contrast of at least 4.5", (textToken, fillToken) => {
  const contrast = getContrast(parseChannels(colors[textToken]), parseChannels(colors[fillToken]));

  expect(contrast).toBeGreaterThanOrEqual(MINIMUM_CONTRAST);
});

test.each(["textMuted", ...STATUS_COLORS])(
  "%s on its own tint over the lightest surface has a contrast of at least 4.5",
  (token) => {
    const fillChannels = blendChannels(getTint(colors[token]), colors.surfaceRaised);

    expect(getContrast(parseChannels(colors[token]), fillChannels)).toBeGreaterThanOrEqual(
      MINIMUM_CONTRAST,
    );
  },
);

test("withOpacity appends a two-digit alpha channel", () => {
  expect(withOpacity("#A9DCF5", 0.02)).toBe("#A9DCF505");
});
