import { useTranslation } from "react-i18next";
import { moveReservation } from "@api/services/nightService";
import Notice from "@components/Notice";
import ReservationActionSheet from "@components/reservation/ReservationActionSheet";
import useFormatters from "@hooks/useFormatters";
import useServerAction from "@hooks/useServerAction";
import { presentToast } from "@utils/toast";

const MoveSheet = ({ reservation, table, status, onMoved, ...sheetProps }) => {
  const { t } = useTranslation();
  const { formatPrice } = useFormatters();
  const action = useServerAction(moveReservation);
  const names = { name: reservation.guestName, table: table.label };

  const moveParty = async () => {
    const { isSuccess } = await action.run({ reservationId: reservation.id, tableId: table.id });
    if (isSuccess) {
      onMoved();
      presentToast({ message: t("floor.move.done", names) });
    }
  };

  return (
    <ReservationActionSheet
      {...sheetProps}
      reservation={reservation}
      action={action}
      title={t("floor.move.title", names)}
      message={t("floor.move.message", names)}
      confirmLabel={t("floor.move.confirm", names)}
      onConfirm={moveParty}
    >
      {table.minSpend !== reservation.minSpend && (
        <Notice
          isBoxed
          message={t("floor.move.minimumSpendChange", {
            from: formatPrice(reservation.minSpend),
            to: formatPrice(table.minSpend),
          })}
        />
      )}
      {status === "held" && (
        <Notice isBoxed tone="warning" message={t("floor.table.states.held")} />
      )}
      {status === "unavailable" && (
        <Notice isBoxed tone="warning" message={t("floor.refusals.unavailable", names)} />
      )}
    </ReservationActionSheet>
  );
};

export default MoveSheet;
