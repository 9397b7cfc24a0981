import { useTranslation } from "react-i18next";
import Notice from "@components/Notice";
import useFormatters from "@hooks/useFormatters";
import { useWizard } from "../WizardContext";

/** Warns that the draft's table cannot be booked, unless the server's refusal already says so. */
const LostTableNotice = ({ message }) => {
  const { t } = useTranslation();
  const { formatNight } = useFormatters();
  const { draft, choice } = useWizard();
  if (!choice.isLost || draft.refusal) {
    return null;
  }
  const values = { table: choice.table.label, night: formatNight(draft.businessDate) };

  return (
    <Notice
      tone="warning"
      isBoxed
      title={t(`wizard.lostTable.${choice.status}`, values)}
      message={message}
    />
  );
};

export default LostTableNotice;
