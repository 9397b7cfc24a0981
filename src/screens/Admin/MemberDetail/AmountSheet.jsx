import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import * as v from "valibot";
import { getSignedAmount, transactionDescriptionSchema } from "@khazri/domain/ledger";
import { createMoneyInputSchema } from "@khazri/domain/money";
import Chip from "@components/Chip";
import ChipRow from "@components/ChipRow";
import FormTextField from "@components/FormTextField";
import MoneyField from "@components/MoneyField";
import ServerActionSheet from "@components/ServerActionSheet";
import useFormatters from "@hooks/useFormatters";
import useSchemaForm from "@hooks/useSchemaForm";
import useServerAction from "@hooks/useServerAction";
import { presentToast } from "@utils/toast";
import BalancePreview from "./BalancePreview";

/**
 * Asks for the amount of a new transaction of `type` on `card`. It stays mounted between openings,
 * so that repeating a request whose response was lost cannot move the money twice.
 *
 * @param {object} props
 * @param {object} props.request The fields that `sendRequest` needs besides the amount.
 * @param {number} [props.maximum] In qəpik, as are `quickAmounts`.
 */
const AmountSheet = ({
  sheet,
  type,
  card,
  sendRequest,
  request,
  maximum,
  quickAmounts = [],
  subtitle,
  hint,
  hasDescription = false,
}) => {
  const { t } = useTranslation();
  const { formatMoney, formatMoneyInput, formatPrice } = useFormatters();
  const action = useServerAction(sendRequest);
  const amountSchema = createMoneyInputSchema({ minimum: 1, maximum });
  const form = useSchemaForm(
    v.object({ amount: amountSchema, description: transactionDescriptionSchema }),
    { amount: "", description: "" },
  );
  const typed = v.safeParse(amountSchema, useWatch({ control: form.control, name: "amount" }));
  const typedAmount = typed.success ? typed.output : 0;

  const submitForm = form.handleSubmit(async ({ amount, description }) => {
    const { isSuccess } = await action.run({
      ...request,
      amount,
      ...(description && { description }),
    });
    if (isSuccess) {
      sheet.close();
      presentToast({
        message: t(`members.amountSheets.${type}.done`, { amount: formatMoney(amount) }),
      });
    }
  });

  const verb = t(`members.amountSheets.${type}.confirm`);

  return (
    <ServerActionSheet
      isVisible={sheet.isVisible}
      action={action}
      title={t(`members.amountSheets.${type}.title`)}
      subtitle={subtitle}
      confirmLabel={typed.success ? `${verb} ${formatMoney(typedAmount)}` : verb}
      onConfirm={submitForm}
      onClose={sheet.close}
      onHidden={() => form.reset()}
    >
      <MoneyField form={form} name="amount" label={t("members.amount")} hint={hint} />
      {quickAmounts.length > 0 && (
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
      {hasDescription && (
        <FormTextField
          form={form}
          name="description"
          label={t("members.description")}
          hint={t("members.descriptionHint")}
        />
      )}
    </ServerActionSheet>
  );
};

export default AmountSheet;
