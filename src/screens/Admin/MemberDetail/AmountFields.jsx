import { useTranslation } from "react-i18next";
import { getSignedAmount } from "@khazri/domain/ledger";
import Chip from "@components/Chip";
import ChipRow from "@components/ChipRow";
import FormTextField from "@components/FormTextField";
import MoneyField from "@components/MoneyField";
import useFormatters from "@hooks/useFormatters";
import BalancePreview from "./BalancePreview";

/** The inputs of AmountSheet. `typedAmount` and `quickAmounts` are in qəpik. */
const AmountFields = ({ form, type, card, typedAmount, quickAmounts, hint }) => {
  const { t } = useTranslation();
  const { formatMoneyInput, formatPrice } = useFormatters();

  return (
    <>
      <MoneyField form={form} name="amount" label={t("members.amount")} hint={hint} />
      {quickAmounts && (
        <ChipRow>
          {quickAmounts.map((amount) => (
            <Chip
              key={amount}
              variant="outlined"
              label={formatPrice(amount)}
              isSelected={amount === typedAmount}
              onPress={() =>
                form.setValue("amount", formatMoneyInput(amount), { shouldValidate: true })
              }
            />
          ))}
        </ChipRow>
      )}
      <BalancePreview card={card} change={getSignedAmount({ type, amount: typedAmount })} />
      {type === "spend" && (
        <FormTextField
          form={form}
          name="description"
          label={t("members.description")}
          hint={t("members.descriptionHint")}
        />
      )}
    </>
  );
};

export default AmountFields;
