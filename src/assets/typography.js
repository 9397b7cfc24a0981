/** PostScript names, which both platforms resolve. Each is one weight: never set fontWeight. */
export const fonts = {
  display: "Unbounded-SemiBold",
  regular: "Onest-Regular",
  medium: "Onest-Medium",
  semiBold: "Onest-SemiBold",
  mono: "IBMPlexMono-Regular",
  monoSemiBold: "IBMPlexMono-SemiBold",
};

/** Titles and figures are large already, so they follow the system's text size less far. */
export const maxFontScales = { display: 1.3, text: 2 };

const typography = {
  hero: { fontFamily: fonts.display, fontSize: 88, lineHeight: 104 },
  clock: { fontFamily: fonts.display, fontSize: 44, lineHeight: 64 },
  display: { fontFamily: fonts.display, fontSize: 28, lineHeight: 36 },
  title: { fontFamily: fonts.display, fontSize: 22, lineHeight: 30 },
  heading: { fontFamily: fonts.display, fontSize: 18, lineHeight: 26 },
  figure: { fontFamily: fonts.display, fontSize: 20, lineHeight: 26 },
  figureSmall: { fontFamily: fonts.display, fontSize: 16, lineHeight: 22 },
  section: { fontFamily: fonts.semiBold, fontSize: 17, lineHeight: 22 },
  button: { fontFamily: fonts.semiBold, fontSize: 16, lineHeight: 21 },
  body: { fontFamily: fonts.regular, fontSize: 15, lineHeight: 21 },
  bodyStrong: { fontFamily: fonts.semiBold, fontSize: 15, lineHeight: 21 },
  label: { fontFamily: fonts.semiBold, fontSize: 14, lineHeight: 19 },
  small: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 18 },
  smallStrong: { fontFamily: fonts.semiBold, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: fonts.medium, fontSize: 11, lineHeight: 15 },
  captionStrong: { fontFamily: fonts.semiBold, fontSize: 12, lineHeight: 16 },
  overline: { fontFamily: fonts.semiBold, fontSize: 11, lineHeight: 16, letterSpacing: 1.2 },
  mono: { fontFamily: fonts.mono, fontSize: 13, lineHeight: 22 },
  monoStrong: { fontFamily: fonts.monoSemiBold, fontSize: 13, lineHeight: 22 },
  monoSmall: { fontFamily: fonts.mono, fontSize: 11, lineHeight: 18 },
  monoLarge: { fontFamily: fonts.monoSemiBold, fontSize: 18, lineHeight: 26 },
};

export default typography;
