import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { parseMoneyInput } from "@khazri/domain/money";
import useFormatters from "@hooks/useFormatters";
import Chip from "../Chip";
import ChipRow from "../ChipRow";
import MoneyField from "../MoneyField";

/** Percentages of the subtotal. */
const PRESET_PERCENTAGES = [0, 5, 10, 15, 20];

/** `form` comes from useDiscountForm. */
const DiscountFields = ({ form, subtotal, onSubmit }) => {
  const { t } = useTranslation();
  const { formatMoneyInput } = useFormatters();
  const typedDiscount = parseMoneyInput(useWatch({ control: form.control, name: "discount" }));

  const renderPreset = (percentage) => {
    const discount = Math.round((subtotal * percentage) / 100);
    return (
      <Chip
        key={percentage}
        variant="outlined"
        label={percentage === 0 ? t("bill.noDiscount") : `${percentage}%`}
        isSelected={discount === typedDiscount}
        onPress={() =>
          form.setValue("discount", formatMoneyInput(discount), { shouldValidate: true })
        }
      />
    );
  };

  return (
    <>
      {subtotal > 0 && <ChipRow>{PRESET_PERCENTAGES.map(renderPreset)}</ChipRow>}
      <MoneyField form={form} name="discount" label={t("bill.amount")} onSubmitEditing={onSubmit} />
    </>
  );
};

export default DiscountFields;
