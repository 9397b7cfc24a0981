import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { calculateMinimumTotal } from "@khazri/domain/totals";
import spacing from "@assets/spacing";
import AppText from "@components/AppText";
import BottomBar from "@components/BottomBar";
import Button from "@components/Button";
import Notice from "@components/Notice";
import OfflineNotice from "@components/OfflineNotice";
import useConnection from "@hooks/useConnection";
import useFormatters from "@hooks/useFormatters";
import { useWizard } from "../WizardContext";
import HoldCountdown from "./HoldCountdown";

/** It repeats the least that the guest will pay, which a long receipt pushes off a small screen. */
const ReserveBar = ({ isDisabled = false }) => {
  const { t } = useTranslation();
  const { isOffline } = useConnection();
  const { formatMoney, formatPrice } = useFormatters();
  const { bill, hold, choice, submission, submitBooking } = useWizard();
  const { isSending, isLocked, unresolvedError } = submission;
  const { label: tableLabel, minSpend } = choice.table;
  const minimumTotal = calculateMinimumTotal({ ...bill, minSpend });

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
      {!isLocked && <OfflineNotice message={t("wizard.offlineDraft")} />}
      {!isDisabled && (
        <View style={styles.summary}>
          <AppText variant="smallStrong">
            {minimumTotal > bill.total
              ? t("wizard.submit.minimumTotal", { total: formatPrice(minimumTotal) })
              : t("wizard.submit.total", { total: formatMoney(bill.total) })}
          </AppText>
          {isSending && (
            <AppText aria-live="polite" variant="small" color="textMuted">
              {t("wizard.submit.sending", { table: tableLabel })}
            </AppText>
          )}
          {!isLocked && hold && (
            <HoldCountdown tableLabel={tableLabel} expiresAt={hold.expiresAt} />
          )}
        </View>
      )}
      <Button
        label={
          unresolvedError ? t("common.retry") : t("wizard.submit.label", { table: tableLabel })
        }
        isBusy={isSending}
        isDisabled={!isLocked && (isDisabled || isOffline)}
        onPress={submitBooking}
      />
    </BottomBar>
  );
};

export default ReserveBar;

const styles = StyleSheet.create({
  summary: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "space-between",
    columnGap: spacing.md,
  },
});
