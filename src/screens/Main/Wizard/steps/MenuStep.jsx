import { useCallback } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import spacing from "@assets/spacing";
import MenuPicker from "@components/menu/MenuPicker";
import MinimumSpendProgress from "@components/menu/MinimumSpendProgress";
import useOrderSummary from "@components/menu/useOrderSummary";
import useFormatters from "@hooks/useFormatters";
import { quantityChanged } from "../draftReducer";
import ContinueBar from "../parts/ContinueBar";
import SoldOutNotice from "../parts/SoldOutNotice";
import StepFrame from "../parts/StepFrame";
import { useWizard } from "../WizardContext";

const MenuStep = () => {
  const { t } = useTranslation();
  const { formatStartAt } = useFormatters();
  const { club, draft, dispatch, choice, bill, openNextStep } = useWizard();
  const orderSummary = useOrderSummary(bill);

  const changeQuantity = useCallback(
    (menuItemId, qty) => dispatch(quantityChanged({ menuItemId, qty })),
    [dispatch],
  );

  return (
    <StepFrame
      title={t("wizard.menu.title")}
      subtitle={t("wizard.menu.subtitle")}
      isScrollable={false}
      footer={
        <ContinueBar
          title={orderSummary}
          subtitle={formatStartAt(draft.startAt)}
          onContinue={openNextStep}
        />
      }
    >
      <SoldOutNotice />
      <MenuPicker
        menuItems={club.menuItems}
        quantities={draft.quantities}
        onQuantityChange={changeQuantity}
      />
      <MinimumSpendProgress
        subtotal={bill.subtotal}
        minSpend={choice.table.minSpend}
        style={styles.progress}
      />
    </StepFrame>
  );
};

export default MenuStep;

const styles = StyleSheet.create({
  progress: { marginBottom: spacing.md },
});
