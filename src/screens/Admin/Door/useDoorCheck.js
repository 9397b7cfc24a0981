import { useState } from "react";
import { nanoid } from "@reduxjs/toolkit";
import { checkInReservation } from "@api/services/nightService";
import useAdapters from "@hooks/useAdapters";
import useConnection from "@hooks/useConnection";
import useServerAction from "@hooks/useServerAction";
import { createDoorResult, DOOR_OUTCOMES } from "./doorOutcomes";

/** Checks parties in. `result` is the DoorResult on screen; `lastResult` outlives its dismissal. */
const useDoorCheck = () => {
  const { haptics } = useAdapters();
  const connection = useConnection();
  const action = useServerAction(checkInReservation);
  const [lastResult, setLastResult] = useState(null);
  const [isResultVisible, setIsResultVisible] = useState(false);
  const [sentCode, setSentCode] = useState(null);

  const showResult = (result) => {
    haptics.trigger(DOOR_OUTCOMES[result.outcome].haptic);
    setLastResult({ ...result, id: nanoid() });
    setIsResultVisible(true);
  };

  const sendRequest = async (request) => {
    setSentCode(request.scannedCode);
    const actionResult = await action.run(request);
    // With neither, `run` skipped the request because another is in progress.
    if (actionResult.isSuccess || actionResult.error) {
      showResult(createDoorResult(request, actionResult));
    }
  };

  const checkIn = (request) =>
    connection.isOffline
      ? showResult({ outcome: "cannotCheck", request, reservationId: request.reservationId })
      : sendRequest(request);

  /** An equal request keeps its clientRequestId, so the server does not count a second scan. */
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
    sentCode,
    checkIn,
    retryCheck,
    showResult,
    dismissResult: () => setIsResultVisible(false),
    reopenResult: () => setIsResultVisible(true),
  };
};

export default useDoorCheck;
