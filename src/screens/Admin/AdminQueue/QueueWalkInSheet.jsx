import { useState } from "react";
import Phone from "lucide-react-native/icons/phone";
import UserRound from "lucide-react-native/icons/user-round";
import { useTranslation } from "react-i18next";
import * as v from "valibot";
import { nameSchema, optionalPhoneSchema } from "@khazri/domain/fieldSchemas";
import { getMaxQueueGuestCount } from "@khazri/domain/queueRules";
import { addQueueWalkIn } from "@api/services/queueService";
import FormTextField from "@components/FormTextField";
import ListRow from "@components/ListRow";
import ServerActionSheet from "@components/ServerActionSheet";
import Stepper from "@components/Stepper";
import useSchemaForm from "@hooks/useSchemaForm";
import useServerAction from "@hooks/useServerAction";
import { presentToast } from "@utils/toast";

const DEFAULT_GUEST_COUNT = 2;

const walkInSchema = v.object({ guestName: nameSchema, guestPhone: optionalPhoneSchema });

/** What was typed survives closing, until the party is added. */
const QueueWalkInSheet = ({ settings, isVisible, onClose }) => {
  const { t } = useTranslation();
  const action = useServerAction(addQueueWalkIn);
  const form = useSchemaForm(walkInSchema, { guestName: "", guestPhone: "" });
  const [requestedCount, setRequestedCount] = useState(DEFAULT_GUEST_COUNT);
  const maxGuestCount = getMaxQueueGuestCount(settings);
  const guestCount = Math.min(requestedCount, maxGuestCount);

  const addParty = async (party) => {
    const { isSuccess } = await action.run({ ...party, guestCount });
    if (isSuccess) {
      onClose();
      form.reset();
      setRequestedCount(DEFAULT_GUEST_COUNT);
      presentToast({ message: t("adminQueue.walkIn.done", { name: party.guestName }) });
    }
  };

  return (
    <ServerActionSheet
      action={action}
      isVisible={isVisible}
      title={t("adminQueue.walkIn.title")}
      confirmLabel={t("adminQueue.walkIn.confirm")}
      onConfirm={form.handleSubmit(addParty)}
      onClose={onClose}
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
      <ListRow
        title={t("door.guests")}
        trailing={
          <Stepper
            variant="compact"
            label={t("door.guests")}
            value={guestCount}
            min={1}
            max={maxGuestCount}
            onChange={setRequestedCount}
          />
        }
      />
      <FormTextField
        form={form}
        name="guestPhone"
        label={t("floor.walkIn.phone")}
        hint={t("adminQueue.walkIn.phoneHint")}
        icon={Phone}
        inputMode="tel"
        placeholder="050 123 45 67"
      />
    </ServerActionSheet>
  );
};

export default QueueWalkInSheet;
