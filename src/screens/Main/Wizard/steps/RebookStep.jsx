import { useTranslation } from "react-i18next";
import { listNights } from "@khazri/domain/nightAvailability";
import BottomBar from "@components/BottomBar";
import Button from "@components/Button";
import { tableChangeRequested } from "../draftReducer";
import useNightChoice from "../hooks/useNightChoice";
import DraftReceipt from "../parts/DraftReceipt";
import LostTableNotice from "../parts/LostTableNotice";
import NightAlternatives from "../parts/NightAlternatives";
import NightPicker from "../parts/NightPicker";
import RebookingChanges from "../parts/RebookingChanges";
import ReserveBar from "../parts/ReserveBar";
import StepFrame from "../parts/StepFrame";
import { useWizard } from "../WizardContext";

const RebookStep = () => {
  const { t } = useTranslation();
  const { club, source, draft, dispatch, choice, now, submission } = useWizard();
  const night = useNightChoice();
  // A request in flight takes the table itself, which is no reason for a warning.
  const { isLocked } = submission;
  const isBookable = isLocked || (night.isBookable && draft.startAt !== null);
  const needsOtherTable = isBookable && !isLocked && choice.isLost;

  const takenMark = {
    tone: "neutral",
    label: t("wizard.rebook.taken", { table: choice.table.label }),
  };
  const takenMarks = listNights({
    ...club,
    businessDates: night.dates,
    tables: [choice.table],
    now,
  })
    .filter(({ businessDate }) => !isLocked || businessDate !== draft.businessDate)
    .filter(({ state }) => state === "full")
    .map(({ businessDate }) => [businessDate, takenMark]);

  const wasAttended = source.status === "billCompleted";
  const footer = needsOtherTable ? (
    <BottomBar>
      <Button
        label={t("wizard.rebook.otherTable")}
        onPress={() => dispatch(tableChangeRequested())}
      />
    </BottomBar>
  ) : (
    <ReserveBar isDisabled={!isBookable} />
  );

  return (
    <StepFrame
      title={wasAttended ? t("wizard.rebook.title") : t("wizard.date.title")}
      footer={footer}
    >
      <NightPicker
        dates={night.dates}
        marks={night.marks}
        tileMarks={{ ...night.marks, ...Object.fromEntries(takenMarks) }}
      />
      {isBookable ? (
        <>
          {needsOtherTable ? (
            <LostTableNotice message={t("wizard.rebook.pickAgain")} />
          ) : (
            <RebookingChanges />
          )}
          <DraftReceipt />
        </>
      ) : (
        <NightAlternatives state={night.state} alternatives={night.alternatives} />
      )}
    </StepFrame>
  );
};

export default RebookStep;
