import { useTranslation } from "react-i18next";
import Notice from "@components/Notice";
import useResource from "@hooks/useResource";
import { useWizard } from "../WizardContext";

/** Tells a user who already has a table that night that this one does not replace it. */
const SameNightNotice = () => {
  const { t } = useTranslation();
  const { draft } = useWizard();
  const { data: reservations = [] } = useResource("activeReservations");
  // The draft's own reservation can reach the list before the reply reaches the wizard.
  const tableLabels = reservations
    .filter(({ businessDate }) => businessDate === draft.businessDate)
    .filter(({ tableId }) => tableId !== draft.table.id)
    .map(({ tableLabel }) => tableLabel);

  if (draft.partyKind !== "self" || tableLabels.length === 0) {
    return null;
  }
  const message = t("wizard.confirm.sameNight", { tables: tableLabels.join(", ") });
  return <Notice tone="accent" isBoxed message={message} />;
};

export default SameNightNotice;
