import { useTranslation } from "react-i18next";
import { formatCardNumber } from "@khazri/domain/cards";
import { replaceCard } from "@api/services/cardService";
import ServerActionSheet from "@components/ServerActionSheet";
import useFormatters from "@hooks/useFormatters";
import useSchemaForm from "@hooks/useSchemaForm";
import useServerAction from "@hooks/useServerAction";
import { presentToast } from "@utils/toast";
import CardNumberField from "./CardNumberField";
import cardNumberFormSchema from "./cardNumberFormSchema";

const ReplaceCardSheet = ({ sheet }) => {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const action = useServerAction(replaceCard);
  const form = useSchemaForm(cardNumberFormSchema, { cardNumber: "" });
  const card = sheet.subject;

  const submitForm = form.handleSubmit(async ({ cardNumber }) => {
    const { isSuccess, response } = await action.run({ memberCardId: card.id, cardNumber });
    if (isSuccess) {
      sheet.close();
      presentToast({
        title: t("members.cardReplaced"),
        message: formatCardNumber(response.cardNumber),
      });
    }
  });

  return (
    <ServerActionSheet
      isVisible={sheet.isVisible}
      action={action}
      title={t("members.replaceTitle")}
      subtitle={formatCardNumber(card.cardNumber)}
      message={t("members.replaceMessage", { amount: formatMoney(card.balance) })}
      confirmLabel={t("members.replaceCard")}
      onConfirm={submitForm}
      onClose={sheet.close}
      onHidden={sheet.clear}
    >
      <CardNumberField form={form} onChange={action.clearError} />
    </ServerActionSheet>
  );
};

export default ReplaceCardSheet;
