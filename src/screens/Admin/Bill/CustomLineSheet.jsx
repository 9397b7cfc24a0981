import { useTranslation } from "react-i18next";
import * as v from "valibot";
import { MAX_NAME_LENGTH, nameSchema } from "@khazri/domain/fieldSchemas";
import { createMoneyInputSchema } from "@khazri/domain/money";
import { addBillLine } from "@api/services/billService";
import FormTextField from "@components/FormTextField";
import MoneyField from "@components/MoneyField";
import ReservationActionSheet from "@components/reservation/ReservationActionSheet";
import useSchemaForm from "@hooks/useSchemaForm";
import useServerAction from "@hooks/useServerAction";

const customLineSchema = v.object({
  unitPrice: createMoneyInputSchema({ minimum: 1 }),
  name: nameSchema,
});

const CustomLineSheet = ({ reservation, isVisible, onClose }) => {
  const { t } = useTranslation();
  const action = useServerAction(addBillLine);
  const form = useSchemaForm(customLineSchema, {
    unitPrice: "",
    name: t("bill.customLine.defaultName"),
  });

  const addLine = async (fields) => {
    const { isSuccess } = await action.run({ reservationId: reservation.id, ...fields });
    if (isSuccess) {
      form.reset();
      onClose();
    }
  };

  return (
    <ReservationActionSheet
      reservation={reservation}
      action={action}
      isVisible={isVisible}
      title={t("bill.customLine.title")}
      confirmLabel={t("bill.addToBill")}
      onConfirm={form.handleSubmit(addLine)}
      onClose={onClose}
    >
      <MoneyField form={form} name="unitPrice" label={t("bill.amount")} />
      <FormTextField
        form={form}
        name="name"
        label={t("bill.customLine.name")}
        hint={t("bill.customLine.nameHint")}
        maxLength={MAX_NAME_LENGTH}
        selectTextOnFocus
      />
    </ReservationActionSheet>
  );
};

export default CustomLineSheet;
