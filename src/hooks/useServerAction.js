import { nanoid } from "@reduxjs/toolkit";
import isEqual from "fast-deep-equal";
import { useCallback, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { getErrorMessage } from "@utils/errorMessage";

const IDLE_STATE = { isPending: false, error: null };

/**
 * Sends one request at a time through `sendRequest`, adding a `clientRequestId`. While a
 * request's outcome is unknown, sending it again reuses its id, so a retry cannot act twice.
 *
 * `run(request)` never rejects. It resolves with `{ isSuccess, response, error, errorMessage }`.
 */
const useServerAction = (sendRequest) => {
  const { t } = useTranslation();
  const [state, setState] = useState(IDLE_STATE);
  const isRunning = useRef(false);
  const unresolvedAttempts = useRef([]);

  const run = useCallback(
    async (request = {}) => {
      if (isRunning.current) {
        return { isSuccess: false };
      }
      isRunning.current = true;
      const attempt = unresolvedAttempts.current.find((item) => isEqual(item.request, request)) ?? {
        request,
        clientRequestId: nanoid(),
      };
      unresolvedAttempts.current = unresolvedAttempts.current.filter((item) => item !== attempt);
      setState({ isPending: true, error: null });
      try {
        const response = await sendRequest({
          ...request,
          clientRequestId: attempt.clientRequestId,
        });
        setState(IDLE_STATE);
        return { isSuccess: true, response };
      } catch (error) {
        if (error.isOutcomeUnknown) {
          unresolvedAttempts.current.push(attempt);
        }
        setState({ isPending: false, error });
        return { isSuccess: false, error, errorMessage: getErrorMessage(error, t) };
      } finally {
        isRunning.current = false;
      }
    },
    [sendRequest, t],
  );

  const clearError = useCallback(() => setState((current) => ({ ...current, error: null })), []);

  return {
    run,
    clearError,
    isPending: state.isPending,
    error: state.error,
    errorMessage: state.error ? getErrorMessage(state.error, t) : undefined,
  };
};

export default useServerAction;
