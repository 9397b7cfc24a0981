import { useTranslation } from "react-i18next";
import AppText from "./AppText";
import Button from "./Button";
import Notice from "./Notice";
import Sheet from "./Sheet";

/** Asks before an action. While `isBusy` it cannot be dismissed, so that `error` is never missed. */
const ConfirmSheet = ({
  message,
  confirmLabel,
  cancelLabel,
  isDestructive = false,
  isBusy = false,
  isConfirmDisabled = false,
  error,
  onConfirm,
  onClose,
  children,
  ...sheetProps
}) => {
  const { t } = useTranslation();

  return (
    <Sheet
      isDismissible={!isBusy}
      onClose={onClose}
      footer={
        <>
          {Boolean(error) && <Notice tone="danger" isBoxed message={error} />}
          <Button
            label={confirmLabel}
            variant={isDestructive ? "danger" : "primary"}
            isBusy={isBusy}
            isDisabled={isConfirmDisabled}
            onPress={() => onConfirm()}
          />
          <Button
            label={cancelLabel ?? t("ui.cancel")}
            variant="secondary"
            isDisabled={isBusy}
            onPress={() => onClose()}
          />
        </>
      }
      {...sheetProps}
    >
      {Boolean(message) && <AppText color="textMuted">{message}</AppText>}
      {children}
    </Sheet>
  );
};

export default ConfirmSheet;
