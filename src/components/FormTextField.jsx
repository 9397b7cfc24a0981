import { useController } from "react-hook-form";
import TextField from "./TextField";

/** A TextField bound to the field `name` of a useSchemaForm `form`. */
const FormTextField = ({ form, name, error, ...textFieldProps }) => {
  const { field, fieldState } = useController({ control: form.control, name });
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
