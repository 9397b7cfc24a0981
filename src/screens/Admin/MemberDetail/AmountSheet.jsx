import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { useDispatch } from "react-redux";
import * as v from "valibot";
import { transactionDescriptionSchema } from "@khazri/domain/ledger";
import { createMoneyInputSchema } from "@khazri/domain/money";
import ServerActionSheet from "@components/ServerActionSheet";
import useFormatters from "@hooks/useFormatters";
import useNow from "@hooks/useNow";
import useSchemaForm from "@hooks/useSchemaForm";
import useServerAction from "@hooks/useServerAction";
import { submitTransaction } from "@redux/thunks/transactionThunks";
import { presentToast } from "@utils/toast";
import AmountFields from "./AmountFields";
import UnconfirmedNotice from "./UnconfirmedNotice";
import useUnconfirmedTransaction from "./useUnconfirmedTransaction";

/**
 * Asks for the amount of a new transaction of `type` on `card`. While the member has an unconfirmed
 * transaction it only offers to check that one, so a retry cannot move the money twice.
 *
 * @param {object} props
 * @param {object} props.target The request's `memberCardId` or `transactionId`.
 * @param {number} [props.maximum] In qəpik, as are `quickAmounts`.
 */
const AmountSheet = ({ sheet, type, card, target, maximum, quickAmounts, subtitle, hint }) => {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const dispatch = useDispatch();
  const now = useNow();
  const unconfirmed = useUnconfirmedTransaction(card.userId);
  const action = useServerAction((request) =>
    dispatch(submitTransaction({ userId: card.userId, type, request, submittedAt: now })),
  );
  const amountSchema = createMoneyInputSchema({ minimum: 1, maximum });
  const form = useSchemaForm(
    v.object({ amount: amountSchema, description: transactionDescriptionSchema }),
    { amount: "", description: "" },
  );
  const amountText = useWatch({ control: form.control, name: "amount" });
  const typedAmount = v.parse(v.fallback(amountSchema, 0), amountText);

  const submitForm = form.handleSubmit(async ({ amount, description }) => {
    const request = { ...target, amount, ...(description && { description }) };
    if ((await action.run(request)).isSuccess) {
      sheet.close();
      presentToast({
        message: t(`members.amountSheets.${type}.done`, { amount: formatMoney(amount) }),
      });
    }
  });

  const checkOutcome = async () => {
    action.clearError();
    if (await unconfirmed.checkOutcome()) {
      sheet.close();
    }
  };

  const sheetProps = {
    isVisible: sheet.isVisible,
    title: t(`members.amountSheets.${type}.title`),
    subtitle,
    onClose: sheet.close,
    onHidden: sheet.clear,
  };

  if (unconfirmed.transaction) {
    return (
      <ServerActionSheet
        {...sheetProps}
        action={unconfirmed.action}
        confirmLabel={t("members.unconfirmed.check")}
        cancelLabel={t("members.unconfirmed.later")}
        onConfirm={checkOutcome}
      >
        <UnconfirmedNotice transaction={unconfirmed.transaction} />
      </ServerActionSheet>
    );
  }

  const verb = t(`members.amountSheets.${type}.confirm`);

  return (
    <ServerActionSheet
      {...sheetProps}
      action={action}
      confirmLabel={typedAmount > 0 ? `${verb} ${formatMoney(typedAmount)}` : verb}
      onConfirm={submitForm}
    >
      <AmountFields
        form={form}
        type={type}
        card={card}
        typedAmount={typedAmount}
        quickAmounts={quickAmounts}
        hint={hint}
      />
    </ServerActionSheet>
  );
};

export default AmountSheet;
