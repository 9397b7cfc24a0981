import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import colors from "@assets/colors";
import spacing from "@assets/spacing";
import BottomBar from "@components/BottomBar";
import Button from "@components/Button";
import OfflineNotice from "@components/OfflineNotice";
import useConnection from "@hooks/useConnection";
import { useWizard } from "../WizardContext";
import HoldCountdown from "./HoldCountdown";

/** The footer of steps 1 to 4. While the table is held, the countdown replaces `subtitle`. */
const ContinueBar = ({ title, subtitle, isDisabled = false, onContinue }) => {
  const { t } = useTranslation();
  const { isOffline } = useConnection();
  const { hold, choice } = useWizard();
  const countdown = hold && (
    <HoldCountdown tableLabel={choice.table.label} expiresAt={hold.expiresAt} />
  );

  return (
    <>
      <OfflineNotice message={t("wizard.offlineDraft")} style={styles.offline} />
      <BottomBar title={title} subtitle={countdown || subtitle}>
        <Button
          label={t("wizard.continue")}
          isDisabled={isDisabled || isOffline}
          onPress={() => onContinue()}
        />
      </BottomBar>
    </>
  );
};

export default ContinueBar;

const styles = StyleSheet.create({
  offline: {
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.sm,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
});
