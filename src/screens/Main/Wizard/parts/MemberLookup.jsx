import CreditCard from "lucide-react-native/icons/credit-card";
import Search from "lucide-react-native/icons/search";
import { useTranslation } from "react-i18next";
import { Keyboard } from "react-native";
import * as v from "valibot";
import { maskCardNumber } from "@khazri/domain/cards";
import { cardNumberSchema } from "@khazri/domain/memberSchemas";
import { findMemberByCard } from "@api/services/memberService";
import Avatar from "@components/Avatar";
import Button from "@components/Button";
import FormTextField from "@components/FormTextField";
import IconButton from "@components/IconButton";
import ListRow from "@components/ListRow";
import Surface from "@components/Surface";
import useSchemaForm from "@hooks/useSchemaForm";
import useServerAction from "@hooks/useServerAction";
import { partyEdited } from "../draftReducer";
import { useWizard } from "../WizardContext";

const lookupSchema = v.object({ cardNumber: cardNumberSchema });

/** A complete card number is looked up as it is typed; the button repeats a failed lookup. */
const MemberLookup = () => {
  const { t } = useTranslation();
  const { draft, dispatch } = useWizard();
  const { member } = draft;
  const form = useSchemaForm(lookupSchema, { cardNumber: "" });
  const lookup = useServerAction(findMemberByCard);

  const findMember = async ({ cardNumber }) => {
    const { isSuccess, response } = await lookup.run({ cardNumber });
    if (isSuccess) {
      Keyboard.dismiss();
      dispatch(partyEdited({ member: { ...response, cardNumber } }));
    }
  };

  const handleNumberChange = ({ nativeEvent: { text } }) => {
    lookup.clearError();
    const { success, output } = v.safeParse(lookupSchema, { cardNumber: text });
    if (success) {
      findMember(output);
    }
  };

  const clearMember = () => {
    form.reset();
    dispatch(partyEdited({ member: null }));
  };

  if (member) {
    return (
      <Surface isList>
        <ListRow
          leading={<Avatar name={member.displayName} />}
          title={member.displayName}
          subtitle={t("wizard.party.memberCard", { card: maskCardNumber(member.cardNumber) })}
          trailing={
            <Button
              label={t("wizard.party.change")}
              variant="text"
              size="small"
              onPress={clearMember}
            />
          }
        />
      </Surface>
    );
  }

  return (
    <FormTextField
      form={form}
      name="cardNumber"
      label={t("wizard.party.cardNumber")}
      icon={CreditCard}
      placeholder="0000 0000 0000 0000"
      hint={t("wizard.party.cardHint")}
      error={lookup.errorMessage}
      inputMode="numeric"
      autoComplete="off"
      enterKeyHint="search"
      onChange={handleNumberChange}
      onSubmitEditing={form.handleSubmit(findMember)}
      trailing={
        <IconButton
          icon={Search}
          variant="primary"
          label={t("wizard.party.find")}
          isBusy={lookup.isPending}
          onPress={form.handleSubmit(findMember)}
        />
      }
    />
  );
};

export default MemberLookup;
