import { useIsFocused } from "@react-navigation/native";
import Radio from "lucide-react-native/icons/radio";
import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { ACTIVE_QUEUE_STATES } from "@khazri/domain/queueRules";
import spacing from "@assets/spacing";
import OfflineTag from "@components/OfflineTag";
import useQueueView from "@components/queue/useQueueView";
import ResourceView from "@components/ResourceView";
import Screen from "@components/Screen";
import TabHeader from "@components/TabHeader";
import Tag from "@components/Tag";
import useAdapters from "@hooks/useAdapters";
import useConnection from "@hooks/useConnection";
import AdmittedState from "./AdmittedState";
import CalledState from "./CalledState";
import ClosedState from "./ClosedState";
import ExpiredState from "./ExpiredState";
import JoinForm from "./JoinForm";
import OfflineWaitingState from "./OfflineWaitingState";
import QueueSkeleton from "./QueueSkeleton";
import WaitingState from "./WaitingState";

const PHASES = {
  closed: { Content: ClosedState, glow: "glow" },
  notJoined: { Content: JoinForm, glow: "glow", isLive: true },
  waiting: { Content: WaitingState, glow: "glow", isLive: true },
  called: { Content: CalledState, glow: "success", isLive: true },
  admitted: { Content: AdmittedState, glow: "success" },
  expired: { Content: ExpiredState, glow: "warning" },
};

const Queue = () => {
  const { t } = useTranslation();
  const { keepAwake } = useAdapters();
  const { isOffline } = useConnection();
  const isFocused = useIsFocused();
  const queueView = useQueueView();
  const phase = queueView.data?.phase;
  const { Content, glow = "glow", isLive = false } = PHASES[phase] ?? {};

  // A call cannot reach a phone that has locked and suspended the app.
  const keepsDisplayOn = isFocused && ACTIVE_QUEUE_STATES.includes(phase);
  useEffect(() => (keepsDisplayOn ? keepAwake.activate() : undefined), [keepAwake, keepsDisplayOn]);

  const liveTag = isLive && <Tag tone="success" icon={Radio} label={t("queue.live")} />;

  return (
    <Screen
      // Each phase starts at the top, wherever the last one was scrolled to.
      key={phase}
      glow={glow}
      header={<TabHeader title={t("queue.title")} right={isOffline ? <OfflineTag /> : liveTag} />}
      contentStyle={styles.content}
    >
      {isOffline && phase === "waiting" ? (
        <OfflineWaitingState />
      ) : (
        <ResourceView
          resources={[queueView]}
          skeleton={<QueueSkeleton />}
          offlineMessage={t("queue.offlineMessage")}
        >
          {(view) => <Content view={view} />}
        </ResourceView>
      )}
    </Screen>
  );
};

export default Queue;

const styles = StyleSheet.create({
  content: { gap: spacing.lg },
});
