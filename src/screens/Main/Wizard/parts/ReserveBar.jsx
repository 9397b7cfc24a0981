import { useTranslation } from "react-i18next";
import AppText from "@components/AppText";
import BottomBar from "@components/BottomBar";
import Button from "@components/Button";
import Notice from "@components/Notice";
import OfflineNotice from "@components/OfflineNotice";
import useConnection from "@hooks/useConnection";
import { useWizard } from "../WizardContext";
import HoldCountdown from "./HoldCountdown";

const ReserveBar = ({ isDisabled = false }) => {
  const { t } = useTranslation();
  const { isOffline } = useConnection();
  const { hold, choice, submission, submit } = useWizard();
  const { isSending, isLocked, unresolvedError } = submission;
  const tableLabel = choice.table.label;

  return (
    <BottomBar>
      {unresolvedError && (
        <Notice
          tone="warning"
          isBoxed
          title={t("wizard.submit.unresolvedTitle")}
          message={t("wizard.submit.unresolvedMessage")}
        />
      )}
      {isSending && (
        <AppText aria-live="polite" variant="small" color="textMuted" align="center">
          {t("wizard.submit.sending", { table: tableLabel })}
        </AppText>
      )}
      {!isLocked && <OfflineNotice message={t("wizard.offlineDraft")} />}
      {!isLocked && !isOffline && hold && (
        <HoldCountdown tableLabel={tableLabel} expiresAt={hold.expiresAt} align="center" />
      )}
      <Button
        label={
          unresolvedError ? t("common.retry") : t("wizard.submit.label", { table: tableLabel })
        }
        isBusy={isSending}
        isDisabled={!isLocked && (isDisabled || isOffline)}
        onPress={submit}
      />
    </BottomBar>
  );
};

export default ReserveBar;
