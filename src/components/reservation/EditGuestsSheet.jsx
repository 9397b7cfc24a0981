import { useState } from "react";
import { useTranslation } from "react-i18next";
import { getMaxPartySize } from "@khazri/domain/bookingRules";
import { updateGuestCount } from "@api/services/reservationService";
import useResource from "@hooks/useResource";
import useServerAction from "@hooks/useServerAction";
import { presentToast } from "@utils/toast";
import ResourceView from "../ResourceView";
import PartySizePicker from "./PartySizePicker";
import ReservationActionSheet from "./ReservationActionSheet";

const EditGuestsSheet = ({ reservation, isVisible, onClose }) => {
  const { t } = useTranslation();
  const settingsResource = useResource("reservationSettings");
  const { data: tables = [] } = useResource("tables");
  const action = useServerAction(updateGuestCount);
  const [draftGuests, setDraftGuests] = useState(null);
  const guests = draftGuests ?? reservation.guests;
  const seats =
    tables.find(({ id }) => id === reservation.tableId)?.seats ?? reservation.tableSeats;

  const saveGuests = async () => {
    const { isSuccess } = await action.run({ reservationId: reservation.id, guests });
    if (isSuccess) {
      onClose();
      presentToast({ message: t("reservation.party.saved", { count: guests }) });
    }
  };

  return (
    <ReservationActionSheet
      reservation={reservation}
      action={action}
      isVisible={isVisible}
      title={t("reservation.party.title")}
      confirmLabel={t("common.save")}
      isConfirmDisabled={guests === reservation.guests}
      onConfirm={saveGuests}
      onClose={onClose}
      onHidden={() => setDraftGuests(null)}
    >
      <ResourceView resources={[settingsResource]} isCompact>
        {(settings) => (
          <PartySizePicker
            value={guests}
            tableLimit={getMaxPartySize({ seats }, settings)}
            isDisabled={action.isPending}
            onChange={setDraftGuests}
          />
        )}
      </ResourceView>
    </ReservationActionSheet>
  );
};

export default EditGuestsSheet;
