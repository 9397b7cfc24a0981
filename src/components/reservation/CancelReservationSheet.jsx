import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useSelector } from "react-redux";
import * as v from "valibot";
import { createRequiredTextSchema } from "@khazri/domain/fieldSchemas";
import { MAX_REASON_LENGTH } from "@khazri/domain/reservationSchemas";
import { cancelReservation } from "@api/services/reservationService";
import useSchemaForm from "@hooks/useSchemaForm";
import useServerAction from "@hooks/useServerAction";
import { selectUserId } from "@redux/selectors";
import { presentToast } from "@utils/toast";
import Chip from "../Chip";
import ChipRow from "../ChipRow";
import FormTextField from "../FormTextField";
import ReservationActionSheet from "./ReservationActionSheet";

const REASON_PRESETS = ["fullyBooked", "privateEvent", "guestRequest", "unreachable"];

const guestSchema = v.object({});
const clubSchema = v.object({
  cancellationReason: createRequiredTextSchema(MAX_REASON_LENGTH),
});

const ReasonField = ({ form }) => {
  const { t } = useTranslation();
  const reason = form.watch("cancellationReason");

  const renderPreset = (preset) => {
    const text = t(`reservation.cancel.presets.${preset}`);
    return (
      <Chip
        key={preset}
        label={text}
        variant="outlined"
        isSelected={reason === text}
        onPress={() => form.setValue("cancellationReason", text, { shouldValidate: true })}
      />
    );
  };

  return (
    <>
      <ChipRow>{REASON_PRESETS.map(renderPreset)}</ChipRow>
      <FormTextField
        form={form}
        name="cancellationReason"
        label={t("reservation.cancel.reasonLabel")}
        hint={t("reservation.cancel.reasonHint")}
        maxLength={MAX_REASON_LENGTH}
        returnKeyType="done"
      />
    </>
  );
};

/** An admin who cancels someone else's reservation must give a reason. */
const CancelReservationSheet = ({ reservation, isVisible, onClose }) => {
  const { t } = useTranslation();
  const isByClub = useSelector(selectUserId) !== reservation.userId;
  const action = useServerAction(cancelReservation);
  const form = useSchemaForm(isByClub ? clubSchema : guestSchema, { cancellationReason: "" });
  // The live status turns to cancelled before the sheet has closed, which must not reword it.
  const [submittedStatus, setSubmittedStatus] = useState(null);
  const isPending = (submittedStatus ?? reservation.status) === "pending";
  const wording = isByClub && isPending ? "decline" : "cancel";

  const submitCancellation = async (values) => {
    setSubmittedStatus(reservation.status);
    const { isSuccess } = await action.run({ reservationId: reservation.id, ...values });
    if (isSuccess) {
      onClose();
      presentToast({ message: t(`reservation.cancel.done.${wording}`) });
    }
  };

  return (
    <ReservationActionSheet
      reservation={reservation}
      action={action}
      isVisible={isVisible}
      title={t(`reservation.cancel.title.${wording}`)}
      message={
        isByClub
          ? t("reservation.cancel.clubMessage", { name: reservation.guestName })
          : t("reservation.cancel.guestMessage")
      }
      confirmLabel={t(`reservation.cancel.confirm.${wording}`)}
      cancelLabel={t("reservation.cancel.keep")}
      isDestructive
      onConfirm={form.handleSubmit(submitCancellation)}
      onClose={onClose}
      onHidden={() => {
        form.reset();
        setSubmittedStatus(null);
      }}
    >
      {isByClub && <ReasonField form={form} />}
    </ReservationActionSheet>
  );
};

export default CancelReservationSheet;
