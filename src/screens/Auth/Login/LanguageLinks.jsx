import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useDispatch } from "react-redux";
import { LANGUAGES } from "@khazri/domain/languages";
import spacing, { sizes } from "@assets/spacing";
import AppText from "@components/AppText";
import Touchable from "@components/Touchable";
import LANGUAGE_NAMES from "@i18n/languageNames";
import { chooseLanguage } from "@redux/thunks/preferenceThunks";

const LanguageLinks = () => {
  const { i18n } = useTranslation();
  const dispatch = useDispatch();

  return (
    <View role="radiogroup" style={styles.row}>
      {LANGUAGES.map((language) => (
        <Touchable
          key={language}
          role="radio"
          label={LANGUAGE_NAMES[language]}
          aria-checked={language === i18n.language}
          onPress={() => dispatch(chooseLanguage(language))}
          style={styles.link}
        >
          <AppText
            variant="smallStrong"
            color={language === i18n.language ? "accent" : "textMuted"}
          >
            {language.toUpperCase()}
          </AppText>
        </Touchable>
      ))}
    </View>
  );
};

export default LanguageLinks;

const styles = StyleSheet.create({
  row: { flexDirection: "row", justifyContent: "center", gap: spacing.xs },
  link: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: "center",
    justifyContent: "center",
  },
});
