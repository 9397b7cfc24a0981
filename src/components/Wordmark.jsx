import AppText from "./AppText";

const Wordmark = ({ size = 16, color = "text", align, style }) => (
  <AppText
    variant="title"
    color={color}
    align={align}
    aria-label="Xəzri"
    allowFontScaling={false}
    style={[
      { fontSize: size, lineHeight: Math.round(size * 1.4), letterSpacing: size * 0.14 },
      style,
    ]}
  >
    XƏZRİ
  </AppText>
);

export default Wordmark;
