import { useState } from "react";
import { nanoid } from "@reduxjs/toolkit";
import isEqual from "fast-deep-equal";
import { MINUTE_MS } from "@khazri/domain/businessDate";
import { checkInReservation } from "@api/services/nightService";
import useAdapters from "@hooks/useAdapters";
import useConnection from "@hooks/useConnection";
import useNow from "@hooks/useNow";
import useServerAction from "@hooks/useServerAction";
import { createDoorResult, DOOR_OUTCOMES } from "./doorOutcomes";

/** After this long, the code of an unanswered check counts as a second scan, not as a retry. */
const RETRY_WINDOW_MS = 2 * MINUTE_MS;

/** useServerAction reuses a clientRequestId only for an equal attempt, `startedAt` included. */
const sendAttempt = ({ request, clientRequestId }) =>
  checkInReservation({ ...request, clientRequestId });

/** Checks parties in. `result` is the DoorResult on screen; `lastResult` outlives its dismissal. */
const useDoorCheck = () => {
  const { haptics } = useAdapters();
  const connection = useConnection();
  const now = useNow();
  const action = useServerAction(sendAttempt);
  const [lastAttempt, setLastAttempt] = useState(null);
  const [lastResult, setLastResult] = useState(null);
  const [isResultVisible, setIsResultVisible] = useState(false);

  const showResult = (result) => {
    haptics.trigger(DOOR_OUTCOMES[result.outcome].haptic);
    setLastResult({ ...result, id: nanoid() });
    setIsResultVisible(true);
  };

  const sendRequest = async (request) => {
    const isRetry =
      isEqual(request, lastAttempt?.request) && now - lastAttempt.startedAt < RETRY_WINDOW_MS;
    const attempt = isRetry ? lastAttempt : { request, startedAt: now };
    setLastAttempt(attempt);
    const actionResult = await action.run(attempt);
    // With neither, `run` skipped the attempt because another is in progress.
    if (actionResult.isSuccess || actionResult.error) {
      showResult(createDoorResult(request, actionResult));
    }
  };

  const checkIn = (request) =>
    connection.isOffline
      ? showResult({ outcome: "cannotCheck", request, reservationId: request.reservationId })
      : sendRequest(request);

  const retryCheck = () => {
    if (connection.isOffline) {
      connection.retry();
    }
    sendRequest(lastResult.request);
  };

  return {
    result: isResultVisible ? lastResult : null,
    lastResult,
    isChecking: action.isPending,
    sentCode: lastAttempt?.request.scannedCode,
    checkIn,
    retryCheck,
    showResult,
    dismissResult: () => setIsResultVisible(false),
    reopenResult: () => setIsResultVisible(true),
  };
};

export default useDoorCheck;
