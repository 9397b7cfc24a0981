import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import colors from "@assets/colors";
import spacing, { radii } from "@assets/spacing";
import AdminBadge from "@components/AdminBadge";
import AppText from "@components/AppText";
import ScreenHeader from "@components/ScreenHeader";
import { useWizard } from "../WizardContext";
import { REBOOK_STEP, STEP_ORDER } from "../wizardSteps";

const STEP_COUNT = STEP_ORDER.length;

const StepHeader = () => {
  const { t } = useTranslation();
  const { draft, isAdmin, hasPreviousStep, submission } = useWizard();
  const isNumbered = draft.step !== REBOOK_STEP;
  const stepNumber = STEP_ORDER.indexOf(draft.step) + 1;
  const leading = hasPreviousStep ? "back" : "close";

  const counter = isNumbered && (
    <AppText aria-hidden variant="small" color="textMuted">
      {`${stepNumber} / ${STEP_COUNT}`}
    </AppText>
  );

  return (
    <>
      <ScreenHeader
        title={isNumbered ? t("wizard.title") : t("wizard.rebook.header")}
        leading={submission.isSending ? "none" : leading}
        right={isAdmin ? <AdminBadge /> : counter}
      />
      {isNumbered && (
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
      )}
    </>
  );
};

export default StepHeader;

const styles = StyleSheet.create({
  progress: { flexDirection: "row", gap: 5, marginHorizontal: spacing.gutter },
  segment: { flex: 1, height: 3, borderRadius: radii.pill, backgroundColor: colors.surfaceRaised },
  reached: { backgroundColor: colors.accent },
});
