import Phone from "lucide-react-native/icons/phone";
import UserRound from "lucide-react-native/icons/user-round";
import { useTranslation } from "react-i18next";
import FormTextField from "@components/FormTextField";
import SegmentedControl from "@components/SegmentedControl";
import { partyEdited } from "../draftReducer";
import { useWizard } from "../WizardContext";
import MemberLookup from "./MemberLookup";

const PARTY_KINDS = ["self", "member", "nonMember"];

/** Lets an admin say whose reservation it is. */
const PartyPicker = () => {
  const { t } = useTranslation();
  const { draft, dispatch, nonMemberForm } = useWizard();

  return (
    <>
      <SegmentedControl
        label={t("wizard.party.label")}
        options={PARTY_KINDS.map((value) => ({ value, label: t(`wizard.party.kinds.${value}`) }))}
        value={draft.partyKind}
        onChange={(partyKind) => dispatch(partyEdited({ partyKind }))}
      />
      {draft.partyKind === "member" && <MemberLookup />}
      {draft.partyKind === "nonMember" && (
        <>
          <FormTextField
            form={nonMemberForm}
            name="guestName"
            label={t("wizard.party.name")}
            icon={UserRound}
            autoCapitalize="words"
            autoCorrect={false}
            autoComplete="off"
            enterKeyHint="next"
            onSubmitEditing={() => nonMemberForm.setFocus("guestPhone")}
          />
          <FormTextField
            form={nonMemberForm}
            name="guestPhone"
            label={t("wizard.party.phone")}
            icon={Phone}
            placeholder="050 123 45 67"
            inputMode="tel"
            autoComplete="off"
          />
        </>
      )}
    </>
  );
};

export default PartyPicker;
