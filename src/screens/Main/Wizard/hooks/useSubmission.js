import { useEffect, useRef, useState } from "react";
import { useDispatch, useSelector } from "react-redux";
import { selectPendingRequest, wizardClosed } from "@redux/slices/bookingSlice";
import { sendPendingRequest, submitReservation } from "@redux/thunks/bookingThunks";

const IDLE_STATE = { isSending: false, unresolvedError: null };

/**
 * Sends the wizard's request. After a failure with an unknown outcome, `unresolvedError` is set and
 * `submitBooking` resends the stored request instead of the one that it is given.
 */
const useSubmission = ({ onBooked, onRefused }) => {
  const dispatch = useDispatch();
  const hasPendingRequest = useSelector((state) => Boolean(selectPendingRequest(state)));
  const [state, setState] = useState(IDLE_STATE);
  const isRunning = useRef(false);
  const isMounted = useRef(false);

  useEffect(() => {
    isMounted.current = true;
    return () => {
      isMounted.current = false;
      dispatch(wizardClosed());
    };
  }, [dispatch]);

  const submitBooking = async (request) => {
    if (isRunning.current) {
      return;
    }
    isRunning.current = true;
    setState({ ...state, isSending: true });
    const outcome = await dispatch(
      hasPendingRequest ? sendPendingRequest() : submitReservation(request),
    );
    if (!outcome || !isMounted.current) {
      return;
    }
    if (outcome.reservationId) {
      // The button stays locked until the receipt has replaced the wizard.
      onBooked(outcome.reservationId);
      return;
    }
    isRunning.current = false;
    const { error } = outcome;
    setState({ isSending: false, unresolvedError: error.isOutcomeUnknown ? error : null });
    if (!error.isOutcomeUnknown) {
      onRefused(error);
    }
  };

  return { ...state, isLocked: state.isSending || state.unresolvedError !== null, submitBooking };
};

export default useSubmission;
