import { useState } from "react";
import { useTranslation } from "react-i18next";
import DiscountFields from "@components/bill/DiscountFields";
import useDiscountForm from "@components/bill/useDiscountForm";
import Button from "@components/Button";
import Divider from "@components/Divider";
import ListRow from "@components/ListRow";
import Sheet from "@components/Sheet";
import Surface from "@components/Surface";
import ToggleRow from "@components/ToggleRow";
import useFormatters from "@hooks/useFormatters";
import { billAdjusted } from "../draftReducer";
import { useWizard } from "../WizardContext";

/** A manager's service-charge switch and discount. */
const BillControls = () => {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const { draft, dispatch, bill, submission } = useWizard();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const form = useDiscountForm(bill);

  const applyDiscount = form.handleSubmit(({ discount }) => {
    dispatch(billAdjusted({ discount }));
    setIsSheetVisible(false);
  });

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
        value={draft.discount > 0 ? formatMoney(draft.discount) : t("wizard.bill.noDiscount")}
        isDisabled={submission.isLocked}
        onPress={() => setIsSheetVisible(true)}
      />
      <Sheet
        isVisible={isSheetVisible}
        title={t("wizard.bill.discount")}
        onClose={() => setIsSheetVisible(false)}
        onHidden={() => form.reset()}
        footer={<Button label={t("wizard.bill.apply")} onPress={applyDiscount} />}
      >
        <DiscountFields form={form} subtotal={bill.subtotal} onSubmit={applyDiscount} />
      </Sheet>
    </Surface>
  );
};

export default BillControls;
