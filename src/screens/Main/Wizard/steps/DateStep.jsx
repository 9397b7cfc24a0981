import { useTranslation } from "react-i18next";
import Notice from "@components/Notice";
import ArrivalTimePicker from "@components/reservation/ArrivalTimePicker";
import useFormatters from "@hooks/useFormatters";
import { timePicked } from "../draftReducer";
import useNightChoice from "../hooks/useNightChoice";
import ContinueBar from "../parts/ContinueBar";
import LostTableNotice from "../parts/LostTableNotice";
import NightAlternatives from "../parts/NightAlternatives";
import NightPicker from "../parts/NightPicker";
import StepFrame from "../parts/StepFrame";
import { useWizard } from "../WizardContext";

const DateStep = () => {
  const { t } = useTranslation();
  const { formatNight, formatPrice, formatStartAt, translateField } = useFormatters();
  const { club, source, draft, dispatch, choice, now, isAdmin, openNextStep } = useWizard();
  const { businessDate, startAt } = draft;
  const night = useNightChoice();
  const canContinue = night.isBookable && night.hasValidStart;

  const getSubtitle = () => {
    if (!canContinue) {
      return night.isBookable ? t("wizard.date.pickTime") : t("wizard.date.pickNight");
    }
    if (!choice.table || choice.isLost) {
      return t("wizard.date.tableNext");
    }
    return t("wizard.date.tableSummary", {
      hall: translateField(choice.hall, "name"),
      table: choice.table.label,
      price: formatPrice(choice.table.minSpend),
    });
  };

  return (
    <StepFrame
      title={t("wizard.date.title")}
      footer={
        <ContinueBar
          title={canContinue ? formatStartAt(startAt) : formatNight(businessDate)}
          subtitle={getSubtitle()}
          isDisabled={!canContinue}
          onContinue={openNextStep}
        />
      }
    >
      <NightPicker dates={night.dates} marks={night.marks} />
      {source && !choice.table && (
        <Notice
          tone="warning"
          isBoxed
          message={t("wizard.rebook.tableRemoved", { table: source.tableLabel })}
        />
      )}
      {night.hasNoTables ? (
        <NightAlternatives state={night.state} alternatives={night.alternatives} />
      ) : (
        <LostTableNotice message={t("wizard.date.pickAgain")} />
      )}
      {night.isBookable && (
        <ArrivalTimePicker
          businessDate={businessDate}
          settings={club.settings}
          now={now}
          isAdmin={isAdmin}
          value={startAt}
          onChange={(time) => dispatch(timePicked(time))}
        />
      )}
    </StepFrame>
  );
};

export default DateStep;
