import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useSelector } from "react-redux";
import { isPastCancellationDeadline } from "@khazri/domain/bookingRules";
import { formatClockTime } from "@khazri/domain/businessDate";
import { changeArrivalTime } from "@api/services/reservationService";
import useNow from "@hooks/useNow";
import useResource from "@hooks/useResource";
import useServerAction from "@hooks/useServerAction";
import { selectIsAdmin } from "@redux/selectors";
import { presentToast } from "@utils/toast";
import Notice from "../Notice";
import ResourceView from "../ResourceView";
import ArrivalTimePicker from "./ArrivalTimePicker";
import ReservationActionSheet from "./ReservationActionSheet";

const ChangeTimeSheet = ({ reservation, isVisible, onClose }) => {
  const { t } = useTranslation();
  const now = useNow();
  const isAdmin = useSelector(selectIsAdmin);
  const settingsResource = useResource("reservationSettings");
  const action = useServerAction(changeArrivalTime);
  const [draftStartAt, setDraftStartAt] = useState(null);
  const startAt = draftStartAt ?? reservation.startAt;
  const isChanged = startAt !== reservation.startAt;
  const time = formatClockTime(startAt);

  const saveTime = async () => {
    const request = { reservationId: reservation.id, startAt: new Date(startAt) };
    const { isSuccess } = await action.run(request);
    if (isSuccess) {
      onClose();
      presentToast({ message: t("reservation.time.saved", { time }) });
    }
  };

  return (
    <ReservationActionSheet
      reservation={reservation}
      action={action}
      isVisible={isVisible}
      title={t("reservation.time.title")}
      confirmLabel={isChanged ? t("reservation.time.confirm", { time }) : t("common.save")}
      isConfirmDisabled={!isChanged}
      onConfirm={saveTime}
      onClose={onClose}
      onHidden={() => setDraftStartAt(null)}
    >
      {isChanged && !isAdmin && isPastCancellationDeadline(startAt, now) && (
        <Notice tone="warning" isBoxed message={t("reservation.time.finalChange")} />
      )}
      <ResourceView resources={[settingsResource]} isCompact>
        {(settings) => (
          <ArrivalTimePicker
            businessDate={reservation.businessDate}
            settings={settings}
            now={now}
            isAdmin={isAdmin}
            value={startAt}
            onChange={setDraftStartAt}
          />
        )}
      </ResourceView>
    </ReservationActionSheet>
  );
};

export default ChangeTimeSheet;
