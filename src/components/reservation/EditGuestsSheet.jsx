import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useSelector } from "react-redux";
import { getMaxPartySize } from "@khazri/domain/bookingRules";
import { updateGuestCount } from "@api/services/reservationService";
import useResource from "@hooks/useResource";
import useServerAction from "@hooks/useServerAction";
import { selectIsAdmin } from "@redux/selectors";
import { presentToast } from "@utils/toast";
import ResourceView from "../ResourceView";
import LargePartyNotice from "./LargePartyNotice";
import PartySizePicker from "./PartySizePicker";
import ReservationActionSheet from "./ReservationActionSheet";

const EditGuestsSheet = ({ reservation, isVisible, onClose }) => {
  const { t } = useTranslation();
  const isAdmin = useSelector(selectIsAdmin);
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

  const renderPicker = (settings) => {
    const tableLimit = getMaxPartySize({ seats }, settings);
    return (
      <>
        <PartySizePicker
          value={guests}
          tableLimit={tableLimit}
          isDisabled={action.isPending}
          onChange={setDraftGuests}
        />
        {guests >= tableLimit && !isAdmin && <LargePartyNotice />}
      </>
    );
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
        {renderPicker}
      </ResourceView>
    </ReservationActionSheet>
  );
};

export default EditGuestsSheet;
