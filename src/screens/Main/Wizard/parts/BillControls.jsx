import { useState } from "react";
import { useTranslation } from "react-i18next";
import * as v from "valibot";
import { createMoneyInputSchema } from "@khazri/domain/money";
import { calculateTotals } from "@khazri/domain/totals";
import Button from "@components/Button";
import Divider from "@components/Divider";
import ListRow from "@components/ListRow";
import MoneyField from "@components/MoneyField";
import Sheet from "@components/Sheet";
import Surface from "@components/Surface";
import ToggleRow from "@components/ToggleRow";
import useFormatters from "@hooks/useFormatters";
import useSchemaForm from "@hooks/useSchemaForm";
import { billAdjusted } from "../draftReducer";
import { useWizard } from "../WizardContext";

/** A manager's service-charge switch and discount. */
const BillControls = () => {
  const { t } = useTranslation();
  const { formatMoneyInput, formatMoney } = useFormatters();
  const { draft, dispatch, bill, submission } = useWizard();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const maximum = calculateTotals({ ...bill, discount: 0 }).total;
  const form = useSchemaForm(v.object({ discount: createMoneyInputSchema({ maximum }) }), {
    discount: "",
  });
  const hasDiscount = draft.discount > 0;

  const openSheet = () => {
    form.reset({ discount: hasDiscount ? formatMoneyInput(draft.discount) : "" });
    setIsSheetVisible(true);
  };

  const applyDiscount = ({ discount }) => {
    dispatch(billAdjusted({ discount }));
    setIsSheetVisible(false);
  };

  return (
    <Surface isList>
      <ToggleRow
        label={t("wizard.bill.cancelService")}
        value={draft.serviceChargeCancelled}
        isDisabled={submission.isLocked}
        onChange={(serviceChargeCancelled) => dispatch(billAdjusted({ serviceChargeCancelled }))}
      />
      <Divider />
      <ListRow
        title={t("wizard.bill.discount")}
        value={hasDiscount ? formatMoney(draft.discount) : t("wizard.bill.noDiscount")}
        isDisabled={submission.isLocked}
        onPress={openSheet}
      />
      <Sheet
        isVisible={isSheetVisible}
        title={t("wizard.bill.discount")}
        onClose={() => setIsSheetVisible(false)}
        footer={
          <>
            <Button label={t("wizard.bill.apply")} onPress={form.handleSubmit(applyDiscount)} />
            {hasDiscount && (
              <Button
                label={t("wizard.bill.removeDiscount")}
                variant="secondary"
                onPress={() => applyDiscount({ discount: 0 })}
              />
            )}
          </>
        }
      >
        <MoneyField
          form={form}
          name="discount"
          label={t("wizard.bill.amount")}
          onSubmitEditing={form.handleSubmit(applyDiscount)}
        />
      </Sheet>
    </Surface>
  );
};

export default BillControls;
