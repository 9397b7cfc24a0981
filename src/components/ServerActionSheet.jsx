import useConnection from "@hooks/useConnection";
import ConfirmSheet from "./ConfirmSheet";
import OfflineNotice from "./OfflineNotice";

/** A ConfirmSheet that shows the state of a useServerAction `action` and is disabled offline. */
const ServerActionSheet = ({
  action,
  isConfirmDisabled = false,
  onHidden,
  children,
  ...sheetProps
}) => {
  const { isOffline } = useConnection();

  return (
    <ConfirmSheet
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

export default ServerActionSheet;
