import { useCallback } from "react";
import { useDispatch, useSelector } from "react-redux";
import { selectIsOffline } from "@redux/selectors";
import { reconnectRequested } from "@redux/slices/connectionSlice";

/** `retry` reconnects and restarts every failed resource. */
const useConnection = () => {
  const dispatch = useDispatch();
  const isOffline = useSelector(selectIsOffline);
  const isReconnecting = useSelector((state) => state.connection.isReconnecting);
  const retry = useCallback(() => dispatch(reconnectRequested()), [dispatch]);
  return { isOffline, isReconnecting, retry };
};

export default useConnection;
