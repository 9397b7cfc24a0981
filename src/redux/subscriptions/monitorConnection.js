import NetInfo from "@react-native-community/netinfo";
import { AppState } from "react-native";
import {
  fetchServerTime,
  restartNetwork,
  watchServerReachability,
} from "@api/services/connectionService";
import { selectIsOffline } from "../selectors";
import {
  clockOffsetMeasured,
  connectionEstablished,
  connectionLost,
  foregroundChanged,
} from "../slices/connectionSlice";
import observeStore from "./observeStore";

/** How long the server may stay silent before the app counts as offline. */
export const CONNECTION_TIMEOUT_MS = 4000;
export const RECONNECT_INTERVAL_MS = 20000;

/** A smaller difference is network latency, not a wrong clock. */
const MIN_CLOCK_OFFSET_MS = 5000;

/** Derives the connection status from Firestore, the phone's network and the app's state. */
const monitorConnection = (store) => {
  const isOffline = () => selectIsOffline(store.getState());
  let timeoutId = null;
  let lastNetworkType = null;

  const clearConnectionTimeout = () => {
    clearTimeout(timeoutId);
    timeoutId = null;
  };

  const startConnectionTimeout = () => {
    timeoutId ??= setTimeout(() => {
      timeoutId = null;
      store.dispatch(connectionLost());
    }, CONNECTION_TIMEOUT_MS);
  };

  const measureClockOffset = () =>
    fetchServerTime().then(
      (serverTime) => {
        const offset = serverTime - Date.now();
        store.dispatch(clockOffsetMeasured(Math.abs(offset) < MIN_CLOCK_OFFSET_MS ? 0 : offset));
      },
      // The device clock serves until the next connection.
      () => {},
    );

  const handleReachability = (isReachable) => {
    if (!isReachable) {
      startConnectionTimeout();
      return;
    }
    clearConnectionTimeout();
    if (store.getState().connection.status !== "online") {
      store.dispatch(connectionEstablished());
      measureClockOffset();
    }
  };

  const requestReconnect = () => {
    startConnectionTimeout();
    restartNetwork();
  };

  const reconnectIfOffline = () => {
    if (isOffline()) {
      requestReconnect();
    }
  };

  // A change of network or a stay in the background can break the stream with no error, and the
  // SDK then takes up to a minute to notice. Both therefore reconnect even while online.
  const handleNetworkChange = ({ isConnected, type }) => {
    const hasTypeChanged = lastNetworkType !== null && type !== lastNetworkType;
    lastNetworkType = type;
    if (isConnected === false) {
      store.dispatch(connectionLost());
    } else if (hasTypeChanged || isOffline()) {
      requestReconnect();
    }
  };

  const handleAppState = (appState) => {
    const isForeground = appState !== "background";
    if (isForeground && !store.getState().connection.isForeground) {
      requestReconnect();
    }
    store.dispatch(foregroundChanged(isForeground));
  };

  // By default NetInfo probes a third-party URL; Firestore itself is the probe here.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  startConnectionTimeout();
  const appStateSubscription = AppState.addEventListener("change", handleAppState);
  const intervalId = setInterval(reconnectIfOffline, RECONNECT_INTERVAL_MS);
  const stopFunctions = [
    watchServerReachability(handleReachability),
    NetInfo.addEventListener(handleNetworkChange),
    observeStore(store, (state) => state.connection.reconnectCount, reconnectIfOffline),
    () => appStateSubscription.remove(),
    () => clearInterval(intervalId),
    clearConnectionTimeout,
  ];
  return () => stopFunctions.forEach((stop) => stop());
};

export default monitorConnection;
