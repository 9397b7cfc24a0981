import { useController } from "react-hook-form";
import TextField from "./TextField";

/**
 * A TextField bound to the field `name` of a useSchemaForm `form`.
 *
 * @param {{ deps?: string[] }} props `deps` names the fields that are revalidated with this one.
 */
const FormTextField = ({ form, name, deps, error, ...textFieldProps }) => {
  const { field, fieldState } = useController({ control: form.control, name, rules: { deps } });
  return (
    <TextField
      ref={field.ref}
      value={field.value}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
      error={fieldState.error?.message ?? error}
      {...textFieldProps}
    />
  );
};

export default FormTextField;
