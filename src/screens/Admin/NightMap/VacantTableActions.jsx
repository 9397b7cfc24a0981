import { getBusinessDate } from "@khazri/domain/businessDate";
import Ban from "lucide-react-native/icons/ban";
import CalendarPlus from "lucide-react-native/icons/calendar-plus";
import LockOpen from "lucide-react-native/icons/lock-open";
import UserRoundPlus from "lucide-react-native/icons/user-round-plus";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import spacing from "@assets/spacing";
import Button from "@components/Button";
import Notice from "@components/Notice";
import useConnection from "@hooks/useConnection";
import useFormatters from "@hooks/useFormatters";
import useNow from "@hooks/useNow";
import routeNames from "@navigation/routeNames";

const STATE_TONES = {
  free: "accent",
  held: "held",
  reserved: "neutral",
  blocked: "warning",
  unavailable: "warning",
};

/** `isBlocked` is for this date; a table that is otherwise "unavailable" is so on every date. */
const VacantTableActions = ({
  businessDate,
  table,
  status,
  isBlocked,
  blockAction,
  onToggleBlock,
  onNavigate,
  onSeatWalkIn,
}) => {
  const { t } = useTranslation();
  const { formatNight } = useFormatters();
  const { isOffline } = useConnection();
  const tonight = getBusinessDate(useNow());

  if (businessDate < tonight) {
    return <Notice isBoxed message={t("floor.table.nightOver")} />;
  }

  const state = isBlocked ? "blocked" : status;
  const isTonight = businessDate === tonight;
  const isDisabled = isOffline || blockAction.isPending;

  return (
    <>
      <Notice
        isBoxed
        tone={STATE_TONES[state]}
        message={t(`floor.table.states.${state}`, { night: formatNight(businessDate) })}
      />
      {Boolean(blockAction.errorMessage) && (
        <Notice isBoxed tone="danger" message={blockAction.errorMessage} />
      )}
      <View style={styles.buttons}>
        {isTonight && (
          <Button
            icon={UserRoundPlus}
            label={t("floor.walkIn.title")}
            isDisabled={isDisabled}
            onPress={onSeatWalkIn}
          />
        )}
        <Button
          variant={isTonight ? "secondary" : "primary"}
          icon={CalendarPlus}
          label={t("floor.table.book")}
          isDisabled={isDisabled}
          onPress={() => onNavigate(routeNames.wizard, { businessDate, tableId: table.id })}
        />
        {state !== "unavailable" && (
          <Button
            variant="secondary"
            icon={isBlocked ? LockOpen : Ban}
            label={isBlocked ? t("floor.table.unblock") : t("floor.table.block")}
            isBusy={blockAction.isPending}
            isDisabled={isOffline}
            onPress={onToggleBlock}
          />
        )}
      </View>
    </>
  );
};

export default VacantTableActions;

const styles = StyleSheet.create({
  buttons: { gap: spacing.sm },
});
