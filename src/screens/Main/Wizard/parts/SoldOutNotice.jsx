import { useTranslation } from "react-i18next";
import Notice from "@components/Notice";
import useFormatters from "@hooks/useFormatters";
import { useWizard } from "../WizardContext";

const SoldOutNotice = () => {
  const { t } = useTranslation();
  const { translateField } = useFormatters();
  const { soldOutItems } = useWizard();
  if (soldOutItems.length === 0) {
    return null;
  }
  const items = soldOutItems.map((item) => translateField(item, "name")).join(", ");

  return <Notice tone="warning" isBoxed message={t("wizard.menu.soldOut", { items })} />;
};

export default SoldOutNotice;
