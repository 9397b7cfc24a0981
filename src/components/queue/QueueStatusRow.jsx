import { useNavigation } from "@react-navigation/native";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import UsersRound from "lucide-react-native/icons/users-round";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { formatClockTime, getBusinessDate } from "@khazri/domain/businessDate";
import spacing, { radii } from "@assets/spacing";
import useNow from "@hooks/useNow";
import useResource from "@hooks/useResource";
import routeNames from "@navigation/routeNames";
import AppText from "../AppText";
import Icon from "../Icon";
import { isEntryCodeVisible } from "../reservation/statusAppearance";
import Skeleton from "../Skeleton";
import Surface from "../Surface";
import formatWait from "./formatWait";
import useQueueView from "./useQueueView";

const ROW_HEIGHT = 48;

const ICON_COLORS = {
  unavailable: "textMuted",
  closed: "textMuted",
  notJoined: "accent",
  hasTable: "textMuted",
  waiting: "accent",
  called: "success",
  admitted: "success",
  expired: "warning",
};

/** A guest who can enter with tonight's reservation is not invited to join. */
const getRowPhase = (phase, reservations, tonight) => {
  const hasTable = reservations.some(
    ({ businessDate, status }) => businessDate === tonight && isEntryCodeVisible(status),
  );
  return phase === "notJoined" && hasTable ? "hasTable" : phase;
};

/** The user's state in tonight's queue. A press opens the Queue tab. */
const QueueStatusRow = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const now = useNow();
  const { status, data: view } = useQueueView();
  const { data: reservations = [] } = useResource("activeReservations");
  if (status === "loading") {
    return <Skeleton height={ROW_HEIGHT} radius={radii.card} />;
  }

  const tonight = getBusinessDate(now);
  const phase = status === "ready" ? getRowPhase(view.phase, reservations, tonight) : "unavailable";
  const opensTonight = phase === "closed" && getBusinessDate(view.nextOpensAt) === tonight;
  const title = opensTonight
    ? t("queue.row.opensAt", { time: formatClockTime(view.nextOpensAt) })
    : t(`queue.row.${phase}`, { position: view?.position });
  const hasWait = phase === "waiting" || phase === "notJoined";

  return (
    <Surface onPress={() => navigation.navigate(routeNames.queue)} style={styles.row}>
      <Icon icon={UsersRound} color={ICON_COLORS[phase]} />
      <AppText variant="bodyStrong" style={styles.title}>
        {title}
      </AppText>
      {hasWait && (
        <AppText variant="small" color="textMuted">
          ~{formatWait(view.waitMinutes, t)}
        </AppText>
      )}
      <Icon icon={ChevronRight} size={18} color="textMuted" />
    </Surface>
  );
};

export default QueueStatusRow;

const styles = StyleSheet.create({
  row: {
    minHeight: ROW_HEIGHT,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingVertical: spacing.sm,
  },
  title: { flex: 1 },
});
