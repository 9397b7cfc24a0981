import { useState } from "react";
import Phone from "lucide-react-native/icons/phone";
import UserRound from "lucide-react-native/icons/user-round";
import { useTranslation } from "react-i18next";
import * as v from "valibot";
import { MAX_NAME_LENGTH, nameSchema, optionalPhoneSchema } from "@khazri/domain/fieldSchemas";
import useSchemaForm from "@hooks/useSchemaForm";
import useServerAction from "@hooks/useServerAction";
import { presentToast } from "@utils/toast";
import FormTextField from "../FormTextField";
import ListRow from "../ListRow";
import ServerActionSheet from "../ServerActionSheet";
import Stepper from "../Stepper";

const DEFAULT_GUEST_COUNT = 2;

const walkInSchema = v.object({ guestName: nameSchema, guestPhone: optionalPhoneSchema });

/**
 * Takes a party's name, size and phone. The input survives closing, until a request succeeds.
 *
 * @param {object} props
 * @param {(request: object) => Promise} props.sendRequest
 * @param {(party: { guestName, guestPhone, guestCount }) => object} [props.buildRequest]
 * @param {(guestName: string) => string} props.getSuccessMessage
 */
const WalkInSheet = ({
  maxGuestCount,
  phoneHint,
  sendRequest,
  buildRequest = (party) => party,
  getSuccessMessage,
  onClose,
  ...sheetProps
}) => {
  const { t } = useTranslation();
  const action = useServerAction(sendRequest);
  const form = useSchemaForm(walkInSchema, { guestName: "", guestPhone: "" });
  const [requestedCount, setRequestedCount] = useState(DEFAULT_GUEST_COUNT);
  const guestCount = Math.min(requestedCount, maxGuestCount);

  const submitParty = async ({ guestName, guestPhone }) => {
    const { isSuccess } = await action.run(buildRequest({ guestName, guestPhone, guestCount }));
    if (isSuccess) {
      onClose();
      form.reset();
      setRequestedCount(DEFAULT_GUEST_COUNT);
      presentToast({ message: getSuccessMessage(guestName) });
    }
  };

  return (
    <ServerActionSheet
      {...sheetProps}
      action={action}
      onConfirm={form.handleSubmit(submitParty)}
      onClose={onClose}
    >
      <FormTextField
        form={form}
        name="guestName"
        label={t("floor.walkIn.name")}
        icon={UserRound}
        maxLength={MAX_NAME_LENGTH}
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
            isDisabled={action.isPending}
            onChange={setRequestedCount}
          />
        }
      />
      <FormTextField
        form={form}
        name="guestPhone"
        label={t("floor.walkIn.phone")}
        hint={phoneHint}
        icon={Phone}
        inputMode="tel"
        placeholder="050 123 45 67"
      />
    </ServerActionSheet>
  );
};

export default WalkInSheet;
