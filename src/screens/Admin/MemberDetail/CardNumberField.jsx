import CreditCard from "lucide-react-native/icons/credit-card";
import { useTranslation } from "react-i18next";
import FormTextField from "@components/FormTextField";

/** The input of a form over cardNumberFormSchema. */
const CardNumberField = ({ form, onChange }) => {
  const { t } = useTranslation();

  return (
    <FormTextField
      form={form}
      name="cardNumber"
      label={t("members.cardNumber")}
      hint={t("members.cardNumberHint")}
      icon={CreditCard}
      inputMode="numeric"
      onChange={onChange}
    />
  );
};

export default CardNumberField;
