import { useTranslation } from "react-i18next";
import { getMaxPartySize } from "@khazri/domain/bookingRules";
import { MAX_NOTE_LENGTH } from "@khazri/domain/reservationSchemas";
import LargePartyNotice from "@components/reservation/LargePartyNotice";
import PartySizePicker from "@components/reservation/PartySizePicker";
import TextField from "@components/TextField";
import useFormatters from "@hooks/useFormatters";
import { partyEdited, tablePicked } from "../draftReducer";
import CardPicker from "../parts/CardPicker";
import ContinueBar from "../parts/ContinueBar";
import PartyPicker from "../parts/PartyPicker";
import StepFrame from "../parts/StepFrame";
import TableSuggestions from "../parts/TableSuggestions";
import { useWizard } from "../WizardContext";

const GuestsStep = () => {
  const { t } = useTranslation();
  const { formatStartAt } = useFormatters();
  const wizard = useWizard();
  const { club, draft, dispatch, choice, isAdmin, nonMemberForm, openNextStep } = wizard;
  const { guests, partyKind } = draft;
  const tableLimit = getMaxPartySize(choice.table, club.settings);
  const clubLimit = Math.max(
    tableLimit,
    ...club.tables.map((table) => getMaxPartySize(table, club.settings)),
  );
  const isPartyTooLarge = guests > tableLimit;

  const switchTable = (table) => {
    dispatch(tablePicked(table));
    wizard.holdTable(table);
  };

  const continueWithNonMember = nonMemberForm.handleSubmit((nonMember) => {
    dispatch(partyEdited({ nonMember }));
    openNextStep();
  });

  return (
    <StepFrame
      title={isAdmin ? t("wizard.guests.adminTitle") : t("wizard.guests.title")}
      footer={
        <ContinueBar
          title={`${t("common.guestCount", { count: guests })} · ${choice.table.label}`}
          subtitle={formatStartAt(draft.startAt)}
          isDisabled={isPartyTooLarge || (partyKind === "member" && !draft.member)}
          onContinue={partyKind === "nonMember" ? continueWithNonMember : openNextStep}
        />
      }
    >
      {isAdmin && <PartyPicker />}
      <PartySizePicker
        value={guests}
        tableLimit={tableLimit}
        max={clubLimit}
        onChange={(count) => dispatch(partyEdited({ guests: count }))}
      />
      {isPartyTooLarge && <TableSuggestions onPick={switchTable} />}
      {guests >= clubLimit && !isAdmin && <LargePartyNotice />}
      <TextField
        label={t("wizard.guests.note")}
        placeholder={t("wizard.guests.notePlaceholder")}
        hint={draft.note ? `${draft.note.length} / ${MAX_NOTE_LENGTH}` : undefined}
        value={draft.note}
        maxLength={MAX_NOTE_LENGTH}
        multiline
        onChangeText={(note) => dispatch(partyEdited({ note }))}
      />
      {partyKind === "self" && <CardPicker />}
    </StepFrame>
  );
};

export default GuestsStep;
