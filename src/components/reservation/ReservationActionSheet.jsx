import useConnection from "@hooks/useConnection";
import useFormatters from "@hooks/useFormatters";
import ConfirmSheet from "../ConfirmSheet";
import OfflineNotice from "../OfflineNotice";

/** A ConfirmSheet that names `reservation` and shows the state of a useServerAction `action`. */
const ReservationActionSheet = ({
  reservation,
  action,
  isConfirmDisabled = false,
  onHidden,
  children,
  ...sheetProps
}) => {
  const { formatStartAt } = useFormatters();
  const { isOffline } = useConnection();

  return (
    <ConfirmSheet
      subtitle={`${reservation.tableLabel} · ${formatStartAt(reservation.startAt)}`}
      isBusy={action.isPending}
      isConfirmDisabled={isConfirmDisabled || isOffline}
      error={action.errorMessage}
      onHidden={() => {
        action.clearError();
        onHidden?.();
      }}
      {...sheetProps}
    >
      {children}
      <OfflineNotice />
    </ConfirmSheet>
  );
};

export default ReservationActionSheet;
