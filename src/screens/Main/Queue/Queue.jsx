import { useIsFocused } from "@react-navigation/native";
import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { ACTIVE_QUEUE_STATES } from "@khazri/domain/queueRules";
import useQueueView from "@components/queue/useQueueView";
import UnavailableState from "@components/UnavailableState";
import useAdapters from "@hooks/useAdapters";
import AdmittedState from "./AdmittedState";
import CalledState from "./CalledState";
import ClosedState from "./ClosedState";
import ExpiredState from "./ExpiredState";
import JoinForm from "./JoinForm";
import LeaveQueueSheet from "./LeaveQueueSheet";
import OfflineWaitingState from "./OfflineWaitingState";
import QueueLayout from "./QueueLayout";
import QueueSkeleton from "./QueueSkeleton";
import WaitingState from "./WaitingState";

const DEFAULT_GUEST_COUNT = 2;

const Queue = () => {
  const { t } = useTranslation();
  const { keepAwake } = useAdapters();
  const isFocused = useIsFocused();
  const { status, data: view } = useQueueView();
  const phase = view?.phase;
  // Held here, so that it outlasts the form while the connection is lost.
  const [guestCount, setGuestCount] = useState(DEFAULT_GUEST_COUNT);

  // A change of phase closes the sheet, which would otherwise cover the alert of a call.
  const [leaveSheetPhase, setLeaveSheetPhase] = useState(null);
  if (leaveSheetPhase !== null && leaveSheetPhase !== phase) {
    setLeaveSheetPhase(null);
  }
  const openLeaveSheet = () => setLeaveSheetPhase(phase);

  // A call cannot reach a phone that has locked and suspended the app.
  const keepsDisplayOn = isFocused && ACTIVE_QUEUE_STATES.includes(phase);
  useEffect(() => (keepsDisplayOn ? keepAwake.activate() : undefined), [keepAwake, keepsDisplayOn]);

  const renderContent = () => {
    if (status === "loading") {
      return <QueueSkeleton />;
    }
    if (status === "offline" && phase === "waiting") {
      return <OfflineWaitingState />;
    }
    if (status !== "ready") {
      const message = status === "offline" ? t("queue.offlineMessage") : undefined;
      return (
        <QueueLayout>
          <UnavailableState status={status} message={message} />
        </QueueLayout>
      );
    }
    return {
      closed: <ClosedState view={view} />,
      notJoined: <JoinForm view={view} guestCount={guestCount} onChange={setGuestCount} />,
      waiting: <WaitingState view={view} onLeave={openLeaveSheet} />,
      called: <CalledState view={view} onLeave={openLeaveSheet} />,
      admitted: <AdmittedState view={view} />,
      expired: <ExpiredState view={view} />,
    }[phase];
  };

  return (
    <>
      {renderContent()}
      <LeaveQueueSheet
        isVisible={leaveSheetPhase !== null}
        onClose={() => setLeaveSheetPhase(null)}
      />
    </>
  );
};

export default Queue;
