import { useState } from "react";
import { getMaxPartySize } from "@khazri/domain/bookingRules";
import { nameSchema, optionalPhoneSchema } from "@khazri/domain/fieldSchemas";
import Phone from "lucide-react-native/icons/phone";
import UserRound from "lucide-react-native/icons/user-round";
import { useTranslation } from "react-i18next";
import * as v from "valibot";
import { seatWalkIn } from "@api/services/nightService";
import Button from "@components/Button";
import FormTextField from "@components/FormTextField";
import Notice from "@components/Notice";
import OfflineNotice from "@components/OfflineNotice";
import PartySizePicker from "@components/reservation/PartySizePicker";
import Sheet from "@components/Sheet";
import useConnection from "@hooks/useConnection";
import useSchemaForm from "@hooks/useSchemaForm";
import useServerAction from "@hooks/useServerAction";
import { presentToast } from "@utils/toast";

const DEFAULT_GUEST_COUNT = 2;

const walkInSchema = v.object({ guestName: nameSchema, guestPhone: optionalPhoneSchema });

/** What was typed survives closing, so that the same party can be tried at another table. */
const WalkInSheet = ({ table, settings, isVisible, onClose }) => {
  const { t } = useTranslation();
  const { isOffline } = useConnection();
  const action = useServerAction(seatWalkIn);
  const form = useSchemaForm(walkInSchema, { guestName: "", guestPhone: "" });
  const [requestedGuests, setRequestedGuests] = useState(DEFAULT_GUEST_COUNT);
  const tableLimit = getMaxPartySize(table, settings);
  const guests = Math.min(requestedGuests, tableLimit);

  const submitForm = form.handleSubmit(async (party) => {
    const { isSuccess } = await action.run({ ...party, tableId: table.id, guests });
    if (isSuccess) {
      onClose();
      form.reset();
      setRequestedGuests(DEFAULT_GUEST_COUNT);
      presentToast({
        message: t("floor.walkIn.done", { name: party.guestName, table: table.label }),
      });
    }
  });

  return (
    <Sheet
      isVisible={isVisible}
      title={t("floor.walkIn.title")}
      subtitle={t("floor.table.title", { table: table.label })}
      isDismissible={!action.isPending}
      onClose={onClose}
      onHidden={action.clearError}
      footer={
        <>
          {Boolean(action.errorMessage) && (
            <Notice isBoxed tone="danger" message={action.errorMessage} />
          )}
          <OfflineNotice />
          <Button
            label={t("floor.walkIn.confirm", { table: table.label })}
            isBusy={action.isPending}
            isDisabled={isOffline}
            onPress={submitForm}
          />
        </>
      }
    >
      <FormTextField
        form={form}
        name="guestName"
        label={t("floor.walkIn.name")}
        icon={UserRound}
        autoCapitalize="words"
        autoCorrect={false}
        enterKeyHint="done"
      />
      <PartySizePicker
        value={guests}
        tableLimit={tableLimit}
        isDisabled={action.isPending}
        onChange={setRequestedGuests}
      />
      <FormTextField
        form={form}
        name="guestPhone"
        label={t("floor.walkIn.phone")}
        icon={Phone}
        inputMode="tel"
        placeholder="050 123 45 67"
      />
    </Sheet>
  );
};

export default WalkInSheet;
