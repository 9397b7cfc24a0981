import { useTranslation } from "react-i18next";
import { formatClockTime } from "@khazri/domain/businessDate";
import { planRebooking } from "@khazri/domain/rebooking";
import Notice from "@components/Notice";
import useFormatters from "@hooks/useFormatters";
import { useWizard } from "../WizardContext";

const MONEY_CHANGE_KINDS = ["itemPrice", "minSpend"];

const formatList = (lines) =>
  lines.length === 1 ? lines[0] : lines.map((line) => `• ${line}`).join("\n");

/** Lists what differs from the reservation that is being repeated. */
const RebookingChanges = () => {
  const { t } = useTranslation();
  const { formatPrice, translateField } = useFormatters();
  const { club, source, draft, choice } = useWizard();
  const { changes } = planRebooking({ ...club, source, table: choice.table });
  const [previousTime, currentTime] = [source.startAt, draft.startAt].map(formatClockTime);

  const descriptions = changes.map(({ kind, previous, current, line }) => {
    const formatValue = MONEY_CHANGE_KINDS.includes(kind) ? formatPrice : String;
    return t(`wizard.rebook.changes.${kind}`, {
      item: line && translateField(line, "name"),
      previous: formatValue(previous),
      current: formatValue(current),
    });
  });
  if (previousTime !== currentTime) {
    descriptions.unshift(
      t("wizard.rebook.changes.time", { previous: previousTime, current: currentTime }),
    );
  }

  return descriptions.length === 0 ? (
    <Notice tone="success" message={t("wizard.rebook.unchanged")} />
  ) : (
    <Notice
      tone="accent"
      isBoxed
      title={t("wizard.rebook.changesTitle")}
      message={formatList(descriptions)}
    />
  );
};

export default RebookingChanges;
