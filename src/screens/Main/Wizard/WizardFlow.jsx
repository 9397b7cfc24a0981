import useWizardState from "./hooks/useWizardState";
import BlockedNotice from "./parts/BlockedNotice";
import LeaveSheet from "./parts/LeaveSheet";
import ConfirmStep from "./steps/ConfirmStep";
import DateStep from "./steps/DateStep";
import GuestsStep from "./steps/GuestsStep";
import MenuStep from "./steps/MenuStep";
import RebookStep from "./steps/RebookStep";
import TableStep from "./steps/TableStep";
import { WizardContext } from "./WizardContext";

const STEP_COMPONENTS = {
  date: DateStep,
  table: TableStep,
  guests: GuestsStep,
  menu: MenuStep,
  confirm: ConfirmStep,
  rebook: RebookStep,
};

const WizardFlow = ({ club, params, source }) => {
  const wizard = useWizardState({ club, params, source });
  const Step = STEP_COMPONENTS[wizard.draft.step];

  return (
    <WizardContext value={wizard}>
      {wizard.isBlocked ? (
        <BlockedNotice />
      ) : (
        <>
          <Step />
          <LeaveSheet />
        </>
      )}
    </WizardContext>
  );
};

export default WizardFlow;
