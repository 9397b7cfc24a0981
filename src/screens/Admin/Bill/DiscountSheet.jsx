import { useEffect } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import * as v from "valibot";
import { createMoneyInputSchema, parseMoneyInput } from "@khazri/domain/money";
import { calculateTotals } from "@khazri/domain/totals";
import { adjustBill } from "@api/services/billService";
import Chip from "@components/Chip";
import ChipRow from "@components/ChipRow";
import MoneyField from "@components/MoneyField";
import ReservationActionSheet from "@components/reservation/ReservationActionSheet";
import useFormatters from "@hooks/useFormatters";
import useSchemaForm from "@hooks/useSchemaForm";
import useServerAction from "@hooks/useServerAction";

/** Percentages of the subtotal. */
const PRESET_PERCENTAGES = [0, 5, 10, 15, 20];

const DiscountSheet = ({ reservation, isVisible, onClose }) => {
  const { t } = useTranslation();
  const { formatMoneyInput } = useFormatters();
  const action = useServerAction(adjustBill);
  const undiscountedTotal = calculateTotals({ ...reservation, discount: 0 }).total;
  const savedText = reservation.hasDiscount ? formatMoneyInput(reservation.discount) : "";
  const form = useSchemaForm(
    v.object({ discount: createMoneyInputSchema({ maximum: undiscountedTotal }) }),
    { discount: savedText },
  );

  const typedDiscount = parseMoneyInput(useWatch({ control: form.control, name: "discount" }));

  useEffect(() => form.reset({ discount: savedText }), [form, savedText]);

  const saveDiscount = async ({ discount }) => {
    const { isSuccess } = await action.run({ reservationId: reservation.id, discount });
    if (isSuccess) {
      onClose();
    }
  };

  const renderPreset = (percentage) => {
    const discount = Math.round((reservation.subtotal * percentage) / 100);
    return (
      <Chip
        key={percentage}
        variant="outlined"
        label={percentage === 0 ? t("bill.noDiscount") : `${percentage}%`}
        isSelected={discount === typedDiscount}
        onPress={() =>
          form.setValue("discount", formatMoneyInput(discount), { shouldValidate: true })
        }
      />
    );
  };

  return (
    <ReservationActionSheet
      reservation={reservation}
      action={action}
      isVisible={isVisible}
      title={t("receipt.discount")}
      confirmLabel={t("common.save")}
      onConfirm={form.handleSubmit(saveDiscount)}
      onClose={onClose}
      onHidden={() => form.reset()}
    >
      <ChipRow>{PRESET_PERCENTAGES.map(renderPreset)}</ChipRow>
      <MoneyField form={form} name="discount" label={t("bill.amount")} />
    </ReservationActionSheet>
  );
};

export default DiscountSheet;
