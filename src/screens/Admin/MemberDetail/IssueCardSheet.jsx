import CreditCard from "lucide-react-native/icons/credit-card";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import * as v from "valibot";
import { getDefaultGradientName } from "@khazri/domain/cards";
import { cardNumberSchema } from "@khazri/domain/memberSchemas";
import { issueCard } from "@api/services/cardService";
import FormTextField from "@components/FormTextField";
import ServerActionSheet from "@components/ServerActionSheet";
import useSchemaForm from "@hooks/useSchemaForm";
import useServerAction from "@hooks/useServerAction";
import { presentToast } from "@utils/toast";
import GradientPicker from "./GradientPicker";

/** A blank number becomes null, for which the server generates one. */
const schema = v.object({
  cardNumber: v.pipe(
    v.string(),
    v.transform((text) => text.trim() || null),
    v.nullable(cardNumberSchema),
  ),
});

const IssueCardSheet = ({ sheet }) => {
  const { t } = useTranslation();
  const action = useServerAction(issueCard);
  const form = useSchemaForm(schema, { cardNumber: "" });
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
      <FormTextField
        form={form}
        name="cardNumber"
        label={t("members.cardNumber")}
        hint={t("members.cardNumberHint")}
        icon={CreditCard}
        inputMode="numeric"
        onChange={action.clearError}
      />
      <GradientPicker value={gradientName} onChange={setChosenGradientName} />
    </ServerActionSheet>
  );
};

export default IssueCardSheet;
