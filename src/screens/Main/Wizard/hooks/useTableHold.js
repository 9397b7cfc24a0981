import { useEffect, useRef, useState } from "react";
import { useStore } from "react-redux";
import { holdTable, releaseTableHold } from "@api/services/floorService";
import { selectUserId } from "@redux/selectors";

/**
 * Sends hold requests one at a time, so that the server's last hold is the last one asked for and
 * `close` can release a hold whose reply is still on its way.
 */
const createHoldQueue = (store) => {
  const userId = selectUserId(store.getState());
  let lastRequest = Promise.resolve();
  let holdId = null;

  /** Resolves with the response or `{ error }`, or with null if the user has changed. */
  const enqueueRequest = (sendRequest) => {
    lastRequest = lastRequest
      .then(() => (selectUserId(store.getState()) === userId ? sendRequest() : null))
      .catch((error) => ({ error }));
    return lastRequest;
  };

  return {
    requestHold: (target) =>
      enqueueRequest(async () => {
        const response = await holdTable(target);
        holdId = response.holdId ?? holdId;
        return response;
      }),
    // A hold whose release fails lapses by itself.
    close: () => enqueueRequest(() => holdId && releaseTableHold({ holdId })),
  };
};

/**
 * Holds one table in the background and releases it on unmount.
 *
 * - `hold`: the last granted `{ businessDate, tableId, holdId, expiresAt }`.
 * - `unconfirmedTarget`: the `{ businessDate, tableId }` of a request with no reply so far.
 */
const useTableHold = ({ onRefused }) => {
  const store = useStore();
  const [queue] = useState(() => createHoldQueue(store));
  const [hold, setHold] = useState(null);
  const [unconfirmedTarget, setUnconfirmedTarget] = useState(null);
  const latestOnRefused = useRef(onRefused);

  useEffect(() => {
    latestOnRefused.current = onRefused;
    return () => {
      latestOnRefused.current = null;
    };
  });

  useEffect(
    () => () => {
      queue.close();
    },
    [queue],
  );

  const requestHold = async (target) => {
    setUnconfirmedTarget(target);
    const outcome = await queue.requestHold(target);
    if (!outcome || outcome.error?.isOutcomeUnknown) {
      return;
    }
    setUnconfirmedTarget((current) => (current === target ? null : current));
    if (outcome.error) {
      latestOnRefused.current?.(outcome.error, target);
    } else if (outcome.holdId) {
      setHold({ ...target, holdId: outcome.holdId, expiresAt: Date.parse(outcome.expiresAt) });
    }
  };

  return { hold, unconfirmedTarget, requestHold };
};

export default useTableHold;
