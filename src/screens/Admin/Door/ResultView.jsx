import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import spacing, { radii } from "@assets/spacing";
import AppText from "@components/AppText";
import Screen from "@components/Screen";
import Skeleton from "@components/Skeleton";
import Surface from "@components/Surface";
import useIsShortWindow from "@hooks/useIsShortWindow";
import CheckingIndicator from "./CheckingIndicator";
import DoorHeader from "./DoorHeader";
import { DOOR_OUTCOMES } from "./doorOutcomes";
import GuestCard from "./GuestCard";
import ResultActions from "./ResultActions";
import ResultHeading from "./ResultHeading";
import useResultSubtitle from "./useResultSubtitle";

const ResultView = ({ check, reservation, onNext }) => {
  const { t } = useTranslation();
  const isCompact = useIsShortWindow();
  const { outcome, request, reservationId } = check.result;
  const { color, isUnmatched } = DOOR_OUTCOMES[outcome];
  const subtitle = useResultSubtitle(check.result, reservation);

  return (
    <>
      <Screen
        glow={color}
        header={<DoorHeader />}
        footer={<ResultActions check={check} reservation={reservation} onNext={onNext} />}
        contentStyle={isCompact ? styles.compactContent : styles.content}
      >
        <ResultHeading outcome={outcome} subtitle={subtitle} isCompact={isCompact} />
        {reservation && <GuestCard reservation={reservation} isCompact={isCompact} />}
        {Boolean(reservationId) && reservation === undefined && (
          <Skeleton height={176} radius={radii.card} />
        )}
        {isUnmatched && (
          <Surface style={styles.code}>
            <AppText variant="overline" color="textMuted">
              {t("door.checkedCode")}
            </AppText>
            <AppText variant="monoLarge" align="center" numberOfLines={2}>
              {request.scannedCode}
            </AppText>
          </Surface>
        )}
      </Screen>
      {check.isChecking && <CheckingIndicator />}
    </>
  );
};

export default ResultView;

const styles = StyleSheet.create({
  content: { gap: spacing.xxl, paddingTop: spacing.lg },
  compactContent: { gap: spacing.lg },
  code: { alignItems: "center", gap: spacing.xs },
});
