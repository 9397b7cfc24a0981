import { useCallback, useState } from "react";
import { StyleSheet, View } from "react-native";
import { getQueueEntryState } from "@khazri/domain/queueRules";
import useResource from "@hooks/useResource";
import QueueCallAlert from "./QueueCallAlert";
import useQueueClock from "./useQueueClock";

/**
 * Covers `children` while the user has a call that they have not acknowledged. It is not a modal,
 * because iOS cannot present one while a sheet is open; the screen beneath keeps its state.
 */
const QueueCallHost = ({ children }) => {
  const { data: queueEntry } = useResource("latestQueueEntry");
  const now = useQueueClock(queueEntry);
  const [acknowledgedCalledAt, setAcknowledgedCalledAt] = useState(null);

  const isCalled = Boolean(queueEntry) && getQueueEntryState(queueEntry, now) === "called";
  const calledAt = queueEntry?.calledAt;
  const isAlertVisible = isCalled && calledAt !== acknowledgedCalledAt;
  const acknowledgeCall = useCallback(() => setAcknowledgedCalledAt(calledAt), [calledAt]);

  return (
    <>
      {/* Not collapsable, so that toggling aria-hidden never moves the native screens. */}
      <View collapsable={false} aria-hidden={isAlertVisible} style={styles.content}>
        {children}
      </View>
      {isAlertVisible && <QueueCallAlert queueEntry={queueEntry} onAcknowledge={acknowledgeCall} />}
    </>
  );
};

export default QueueCallHost;

const styles = StyleSheet.create({
  content: { flex: 1 },
});
