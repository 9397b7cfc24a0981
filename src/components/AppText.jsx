import { Children } from "react";
import { useTranslation } from "react-i18next";
import { Text } from "react-native";
import colors from "@assets/colors";
import typography, { fonts, maxFontScales } from "@assets/typography";
import { toUpperCaseIn } from "@utils/letterCase";

const UpperCaseContent = ({ children }) => {
  const { i18n } = useTranslation();
  return Children.map(children, (child) =>
    typeof child === "string" ? toUpperCaseIn(i18n.language, child) : child,
  );
};

/** `variant` is a key of typography and `color` a key of colors. */
const AppText = ({ variant = "body", color = "text", align, style, children, ...textProps }) => {
  const variantStyle = typography[variant];
  const isDisplayFont = variantStyle.fontFamily === fonts.display;

  return (
    <Text
      maxFontSizeMultiplier={isDisplayFont ? maxFontScales.display : maxFontScales.text}
      style={[variantStyle, { color: colors[color], textAlign: align }, style]}
      {...textProps}
    >
      {variant === "overline" ? <UpperCaseContent>{children}</UpperCaseContent> : children}
    </Text>
  );
};

export default AppText;
