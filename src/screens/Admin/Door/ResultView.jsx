import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions } from "react-native";
import { undoCheckIn } from "@api/services/nightService";
import spacing, { radii } from "@assets/spacing";
import BottomBar from "@components/BottomBar";
import Button from "@components/Button";
import ButtonRow from "@components/ButtonRow";
import Notice from "@components/Notice";
import Screen from "@components/Screen";
import Skeleton from "@components/Skeleton";
import useConnection from "@hooks/useConnection";
import useServerAction from "@hooks/useServerAction";
import CheckingIndicator from "./CheckingIndicator";
import DismissCountdown from "./DismissCountdown";
import DoorHeader from "./DoorHeader";
import { DOOR_OUTCOMES } from "./doorOutcomes";
import GuestCard from "./GuestCard";
import useResultSubtitle from "./useResultSubtitle";
import Verdict from "./Verdict";

/** Below this window height the verdict shrinks, so that the table shows without scrolling. */
const MIN_HEIGHT_FOR_FULL_VERDICT = 720;

const ResultView = ({ check, reservation, onNext }) => {
  const { t } = useTranslation();
  const { isOffline } = useConnection();
  const isCompact = useWindowDimensions().height < MIN_HEIGHT_FOR_FULL_VERDICT;
  const undoAction = useServerAction(undoCheckIn);
  const { result, isChecking } = check;
  const { outcome, request, reservationId } = result;
  const { color, needsDecision } = DOOR_OUTCOMES[outcome];
  const subtitle = useResultSubtitle(result, reservation);
  const isCountingDown = !(needsDecision || isChecking || undoAction.isPending || undoAction.error);

  const undoAdmission = async () => {
    const { isSuccess } = await undoAction.run({ reservationId });
    if (isSuccess) {
      check.showResult({ outcome: "undone", request, reservationId });
    }
  };

  const footer = (
    <>
      {isCountingDown && <DismissCountdown color={color} onElapsed={onNext} />}
      <BottomBar>
        {undoAction.error && <Notice tone="danger" isBoxed message={undoAction.errorMessage} />}
        {outcome === "notConfirmed" && (
          <Button
            label={t("door.confirmAndCheckIn")}
            onPress={() => check.checkIn({ reservationId, confirmsPending: true })}
          />
        )}
        <ButtonRow>
          {(outcome === "accepted" || outcome === "alreadyCheckedIn") && (
            <Button
              label={t("door.undo")}
              variant="secondary"
              isBusy={undoAction.isPending}
              isDisabled={isOffline}
              onPress={undoAdmission}
              style={styles.button}
            />
          )}
          {outcome === "undone" && (
            <Button
              label={t("door.checkIn")}
              variant="secondary"
              onPress={() => check.checkIn({ reservationId })}
              style={styles.button}
            />
          )}
          <Button
            label={t("door.nextGuest")}
            variant={outcome === "notConfirmed" ? "secondary" : "primary"}
            onPress={() => onNext()}
            style={styles.button}
          />
        </ButtonRow>
      </BottomBar>
    </>
  );

  return (
    <>
      <Screen
        glow={color}
        header={<DoorHeader />}
        footer={footer}
        contentStyle={isCompact ? styles.compactContent : styles.content}
      >
        <Verdict outcome={outcome} subtitle={subtitle} isCompact={isCompact} />
        {reservation && <GuestCard reservation={reservation} isCompact={isCompact} />}
        {Boolean(reservationId) && reservation === undefined && (
          <Skeleton height={176} radius={radii.card} />
        )}
      </Screen>
      {isChecking && <CheckingIndicator />}
    </>
  );
};

export default ResultView;

const styles = StyleSheet.create({
  content: { gap: spacing.xxl, paddingTop: spacing.lg },
  compactContent: { gap: spacing.lg },
  button: { paddingHorizontal: spacing.md },
});
