import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import spacing from "@assets/spacing";
import ListRow from "@components/ListRow";
import Notice from "@components/Notice";
import TextField from "@components/TextField";

/** The row of the numeric setting `name`. Its error goes under the row: the input is too narrow. */
const NumberRow = ({ form, name, inputMode = "numeric" }) => {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control: form.control, name });
  const label = t(`club.numberSettings.${name}.label`);

  return (
    <View>
      <ListRow
        title={label}
        subtitle={t(`club.numberSettings.${name}.hint`)}
        trailing={
          <TextField
            ref={field.ref}
            aria-label={label}
            value={field.value}
            inputMode={inputMode}
            selectTextOnFocus
            onChangeText={field.onChange}
            onBlur={field.onBlur}
            style={styles.input}
          />
        }
      />
      {fieldState.error && (
        <Notice tone="danger" message={fieldState.error.message} style={styles.error} />
      )}
    </View>
  );
};

export default NumberRow;

const styles = StyleSheet.create({
  input: { width: 76 },
  error: { marginBottom: spacing.md },
});
