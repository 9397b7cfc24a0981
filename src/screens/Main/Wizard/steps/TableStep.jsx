import { useTranslation } from "react-i18next";
import { getMaxPartySize } from "@khazri/domain/bookingRules";
import { getTableConflictError } from "@khazri/domain/tableStatus";
import HallBrowser from "@components/floorPlan/HallBrowser";
import Notice from "@components/Notice";
import useFormatters from "@hooks/useFormatters";
import { stepOpened, tablePicked } from "../draftReducer";
import ContinueBar from "../parts/ContinueBar";
import LostTableNotice from "../parts/LostTableNotice";
import StepFrame from "../parts/StepFrame";
import TableSuggestions from "../parts/TableSuggestions";
import { useWizard } from "../WizardContext";

const TableStep = () => {
  const { t } = useTranslation();
  const { formatPrice, formatStartAt } = useFormatters();
  const { club, draft, dispatch, choice, isAdmin, holdTable } = useWizard();
  const table = choice.isLost ? null : choice.table;
  const maxPartySize = table && getMaxPartySize(table, club.settings);
  const pickTable = (pickedTable) => dispatch(tablePicked(pickedTable));

  const handleContinue = () => {
    holdTable(table);
    const canResume = draft.resumeStep && draft.guests <= maxPartySize;
    dispatch(stepOpened(canResume ? draft.resumeStep : "guests"));
  };

  const summary = table
    ? {
        title: t("wizard.table.summary", { table: table.label, count: maxPartySize }),
        subtitle: t("wizard.table.minimumSpend", { price: formatPrice(table.minSpend) }),
      }
    : { title: t("wizard.table.noneSelected"), subtitle: formatStartAt(draft.startAt) };

  return (
    <StepFrame
      title={t("wizard.table.title")}
      footer={<ContinueBar {...summary} isDisabled={!table} onContinue={handleContinue} />}
    >
      <LostTableNotice message={t("wizard.table.pickAgain")} />
      {choice.isLost && <TableSuggestions onPick={pickTable} />}
      <HallBrowser
        halls={club.halls}
        features={club.features}
        tables={club.tables}
        availability={choice.availability}
        ownHoldId={choice.ownHoldId}
        selectedTableId={table?.id}
        suggestedTableIds={choice.isLost ? choice.listSuggestions().map(({ id }) => id) : []}
        isTableSelectable={(_table, status) => !getTableConflictError(status, isAdmin)}
        onTablePress={pickTable}
      />
      {table && choice.status !== "free" && (
        <Notice
          tone="vip"
          isBoxed
          message={t(`wizard.table.adminOverride.${choice.status}`, { table: table.label })}
        />
      )}
    </StepFrame>
  );
};

export default TableStep;
