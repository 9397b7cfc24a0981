import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { undoCheckIn } from "@api/services/nightService";
import spacing from "@assets/spacing";
import BottomBar from "@components/BottomBar";
import Button from "@components/Button";
import ButtonRow from "@components/ButtonRow";
import Notice from "@components/Notice";
import useConnection from "@hooks/useConnection";
import useServerAction from "@hooks/useServerAction";
import routeNames from "@navigation/routeNames";
import DismissCountdown from "./DismissCountdown";
import { DOOR_OUTCOMES } from "./doorOutcomes";

const ResultActions = ({ check, reservation, onNext }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isOffline } = useConnection();
  const undoAction = useServerAction(undoCheckIn);
  const { outcome, request, reservationId } = check.result;
  const { color, needsDecision, isUnmatched } = DOOR_OUTCOMES[outcome];
  const isCountingDown = !(
    needsDecision ||
    check.isChecking ||
    undoAction.isPending ||
    undoAction.error
  );

  const undoAdmission = async () => {
    const { isSuccess } = await undoAction.run({ reservationId });
    if (isSuccess) {
      check.showResult({ outcome: "undone", request, reservationId });
    }
  };

  return (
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
          {isUnmatched && (
            <Button
              label={t("door.openList")}
              variant="secondary"
              onPress={() => navigation.popTo(routeNames.night)}
              style={styles.button}
            />
          )}
          {outcome === "refused" && reservation && (
            <Button
              label={t("night.bar.map")}
              variant="secondary"
              onPress={() =>
                navigation.navigate(routeNames.nightMap, { businessDate: reservation.businessDate })
              }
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
};

export default ResultActions;

const styles = StyleSheet.create({
  button: { paddingHorizontal: spacing.md },
});
