import useFormatters from "@hooks/useFormatters";
import ServerActionSheet from "../ServerActionSheet";

/** A ServerActionSheet that names `reservation`. */
const ReservationActionSheet = ({ reservation, ...sheetProps }) => {
  const { formatStartAt } = useFormatters();

  return (
    <ServerActionSheet
      subtitle={`${reservation.tableLabel} · ${formatStartAt(reservation.startAt)}`}
      {...sheetProps}
    />
  );
};

export default ReservationActionSheet;
