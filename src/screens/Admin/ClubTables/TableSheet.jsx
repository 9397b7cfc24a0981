import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import * as v from "valibot";
import { MAX_SEATS, tableSchema } from "@khazri/domain/clubSchemas";
import { createMoneyInputSchema } from "@khazri/domain/money";
import { updateTable } from "@api/services/floorService";
import Divider from "@components/Divider";
import ListRow from "@components/ListRow";
import MoneyField from "@components/MoneyField";
import ServerActionSheet from "@components/ServerActionSheet";
import Stepper from "@components/Stepper";
import Surface from "@components/Surface";
import ToggleRow from "@components/ToggleRow";
import useFormatters from "@hooks/useFormatters";
import useSchemaForm from "@hooks/useSchemaForm";
import useServerAction from "@hooks/useServerAction";
import { presentToast } from "@utils/toast";

const schema = v.object({ ...tableSchema.entries, minSpend: createMoneyInputSchema() });

const TableSheet = ({ sheet }) => {
  const { t } = useTranslation();
  const { formatMoneyInput } = useFormatters();
  const action = useServerAction(updateTable);
  const table = sheet.subject;
  const form = useSchemaForm(schema, {
    seats: table.seats,
    minSpend: formatMoneyInput(table.minSpend),
    status: table.status,
  });
  const { field: seats } = useController({ control: form.control, name: "seats" });
  const { field: status } = useController({ control: form.control, name: "status" });

  const submitForm = form.handleSubmit(async (fields) => {
    if ((await action.run({ tableId: table.id, ...fields })).isSuccess) {
      sheet.close();
      presentToast({ message: t("club.tableSaved", { label: table.label }) });
    }
  });

  return (
    <ServerActionSheet
      isVisible={sheet.isVisible}
      action={action}
      title={t("club.table", { label: table.label })}
      subtitle={t("club.tableScope")}
      confirmLabel={t("common.save")}
      isConfirmDisabled={!form.formState.isDirty}
      onConfirm={submitForm}
      onClose={sheet.close}
      onHidden={sheet.clear}
    >
      <MoneyField form={form} name="minSpend" label={t("menu.minimumSpend")} />
      <Surface isList>
        <ListRow
          title={t("club.seats")}
          trailing={
            <Stepper
              variant="compact"
              label={t("club.seats")}
              value={seats.value}
              min={1}
              max={MAX_SEATS}
              onChange={seats.onChange}
            />
          }
        />
        <Divider />
        <ToggleRow
          label={t("club.tableBookable")}
          hint={t("club.tableBookableHint")}
          value={status.value === "free"}
          onChange={(isFree) => status.onChange(isFree ? "free" : "unavailable")}
        />
      </Surface>
    </ServerActionSheet>
  );
};

export default TableSheet;
