import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import colors from "@assets/colors";
import spacing, { radii } from "@assets/spacing";
import AdminBadge from "@components/AdminBadge";
import AppText from "@components/AppText";
import Button from "@components/Button";
import ScreenHeader from "@components/ScreenHeader";
import { stepOpened } from "../draftReducer";
import { useWizard } from "../WizardContext";
import { REBOOK_STEP, STEP_ORDER } from "../wizardSteps";

const STEP_COUNT = STEP_ORDER.length;

const StepHeader = () => {
  const { t } = useTranslation();
  const { draft, dispatch, isAdmin, hasPreviousStep, submission } = useWizard();
  const stepNumber = STEP_ORDER.indexOf(draft.step) + 1;
  const idleLeading = hasPreviousStep ? "back" : "close";
  const leading = submission.isSending ? "none" : idleLeading;

  if (draft.step === REBOOK_STEP) {
    const editButton = (
      <Button
        label={t("wizard.rebook.edit")}
        variant="text"
        size="small"
        isDisabled={submission.isLocked}
        onPress={() => dispatch(stepOpened("date"))}
      />
    );
    return <ScreenHeader title={t("wizard.rebook.header")} leading={leading} right={editButton} />;
  }

  const counter = (
    <AppText aria-hidden variant="small" color="textMuted">
      {`${stepNumber} / ${STEP_COUNT}`}
    </AppText>
  );

  return (
    <>
      <ScreenHeader
        title={t("wizard.title")}
        leading={leading}
        right={isAdmin ? <AdminBadge /> : counter}
      />
      <View
        accessible
        role="progressbar"
        aria-label={t("wizard.progress", { number: stepNumber, total: STEP_COUNT })}
        style={styles.progress}
      >
        {STEP_ORDER.map((step, index) => (
          <View key={step} style={[styles.segment, index < stepNumber && styles.reached]} />
        ))}
      </View>
    </>
  );
};

export default StepHeader;

const styles = StyleSheet.create({
  progress: {
    flexDirection: "row",
    gap: 5,
    marginHorizontal: spacing.gutter,
    marginBottom: spacing.sm,
  },
  segment: { flex: 1, height: 3, borderRadius: radii.pill, backgroundColor: colors.surfaceRaised },
  reached: { backgroundColor: colors.accent },
});
