import useFormatters from "@hooks/useFormatters";
import FormTextField from "./FormTextField";

/** A FormTextField for manat. The form's schema for `name` is a createMoneyInputSchema. */
const MoneyField = (fieldProps) => {
  const { formatAmount } = useFormatters();
  return (
    <FormTextField
      inputMode="decimal"
      suffix="₼"
      placeholder={formatAmount(0)}
      autoCorrect={false}
      selectTextOnFocus
      {...fieldProps}
    />
  );
};

export default MoneyField;
