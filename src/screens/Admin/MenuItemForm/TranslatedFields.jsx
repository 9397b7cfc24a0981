import { StyleSheet, View } from "react-native";
import { LANGUAGES } from "@khazri/domain/languages";
import spacing from "@assets/spacing";
import { getInputName } from "@components/admin/translatedFields";
import FormTextField from "@components/FormTextField";
import LANGUAGE_NAMES from "@i18n/languageNames";

/** One input for `fieldName` in each language. */
const TranslatedFields = ({ form, fieldName, label }) => {
  // Text in any language lifts the "required" error of another.
  const inputNames = LANGUAGES.map((language) => getInputName(fieldName, language));

  return (
    <View style={styles.fields}>
      {LANGUAGES.map((language) => (
        <FormTextField
          key={language}
          form={form}
          name={getInputName(fieldName, language)}
          aria-label={`${label}: ${LANGUAGE_NAMES[language]}`}
          placeholder={LANGUAGE_NAMES[language]}
          suffix={language.toUpperCase()}
          deps={inputNames}
        />
      ))}
    </View>
  );
};

export default TranslatedFields;

const styles = StyleSheet.create({
  fields: { gap: spacing.sm },
});
