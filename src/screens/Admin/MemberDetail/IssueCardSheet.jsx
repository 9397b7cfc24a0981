import { useState } from "react";
import { useTranslation } from "react-i18next";
import { getDefaultGradientName } from "@khazri/domain/cards";
import { issueCard } from "@api/services/cardService";
import ServerActionSheet from "@components/ServerActionSheet";
import useSchemaForm from "@hooks/useSchemaForm";
import useServerAction from "@hooks/useServerAction";
import { presentToast } from "@utils/toast";
import CardNumberField from "./CardNumberField";
import cardNumberFormSchema from "./cardNumberFormSchema";
import GradientPicker from "./GradientPicker";

const IssueCardSheet = ({ sheet }) => {
  const { t } = useTranslation();
  const action = useServerAction(issueCard);
  const form = useSchemaForm(cardNumberFormSchema, { cardNumber: "" });
  const [chosenGradientName, setChosenGradientName] = useState(null);
  const { member, cardCount } = sheet.subject;
  const gradientName = chosenGradientName ?? getDefaultGradientName(cardCount);

  const submitForm = form.handleSubmit(async ({ cardNumber }) => {
    if ((await action.run({ userId: member.id, cardNumber, gradientName })).isSuccess) {
      sheet.close();
      presentToast({ message: t("members.cardIssued") });
    }
  });

  const resetForm = () => {
    form.reset();
    setChosenGradientName(null);
  };

  return (
    <ServerActionSheet
      isVisible={sheet.isVisible}
      action={action}
      title={t("members.newCard")}
      subtitle={member.displayName}
      confirmLabel={t("members.issueCard")}
      onConfirm={submitForm}
      onClose={sheet.close}
      onHidden={resetForm}
    >
      <CardNumberField form={form} onChange={action.clearError} />
      <GradientPicker value={gradientName} onChange={setChosenGradientName} />
    </ServerActionSheet>
  );
};

export default IssueCardSheet;
