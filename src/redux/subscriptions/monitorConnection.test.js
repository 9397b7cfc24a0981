import NetInfo from "@react-native-community/netinfo";
import { configureStore } from "@reduxjs/toolkit";
import { AppState } from "react-native";
import {
  fetchServerTime,
  restartNetwork,
  watchServerReachability,
} from "@api/services/connectionService";
import { NOW } from "@tests/app/support/builders";
import rootReducer from "../rootReducer";
import { reconnectRequested } from "../slices/connectionSlice";
import monitorConnection, {
  CONNECTION_TIMEOUT_MS,
  RECONNECT_INTERVAL_MS,
} from "./monitorConnection";

jest.mock("@api/services/connectionService");

let store;

const getConnection = () => store.getState().connection;
const reportReachability = (isReachable) => watchServerReachability.mock.lastCall[0](isReachable);
const reportNetwork = (isConnected, type = "wifi") =>
  NetInfo.addEventListener.mock.lastCall[0]({ isConnected, type });
const reportAppState = (appState) => AppState.addEventListener.mock.lastCall[1](appState);

beforeEach(() => {
  jest.clearAllMocks();
  fetchServerTime.mockResolvedValue(NOW);
  store = configureStore({ reducer: rootReducer });
  monitorConnection(store);
});

afterEach(() => jest.clearAllTimers());

test("is online once the server answers", () => {
  reportReachability(true);
  expect(getConnection().status).toBe("online");
});

test("is offline when the server stays silent at launch", () => {
  jest.advanceTimersByTime(CONNECTION_TIMEOUT_MS);
  expect(getConnection().status).toBe("offline");
});

test("is offline at once when the phone has no network", () => {
  reportReachability(true);
  reportNetwork(false);
  expect(getConnection().status).toBe("offline");
});

test("stays online through an interruption shorter than the timeout", () => {
  reportReachability(true);
  reportReachability(false);
  jest.advanceTimersByTime(CONNECTION_TIMEOUT_MS - 1);
  expect(getConnection().status).toBe("online");
});

test("reconnects when the phone's network returns", () => {
  reportNetwork(false);
  reportNetwork(true);
  expect(restartNetwork).toHaveBeenCalledTimes(1);
});

test("reconnects when the phone moves from Wi-Fi to mobile data", () => {
  reportReachability(true);
  reportNetwork(true, "wifi");
  reportNetwork(true, "cellular");
  expect(restartNetwork).toHaveBeenCalledTimes(1);
});

test("reconnects on return from the background", () => {
  reportReachability(true);
  reportAppState("background");
  reportAppState("active");
  expect(restartNetwork).toHaveBeenCalledTimes(1);
});

test("keeps the connection through a system prompt", () => {
  reportReachability(true);
  reportAppState("inactive");
  reportAppState("active");
  expect(restartNetwork).not.toHaveBeenCalled();
});

test("reconnects by itself while offline", () => {
  jest.advanceTimersByTime(RECONNECT_INTERVAL_MS);
  expect(restartNetwork).toHaveBeenCalledTimes(1);
});

test("ends a manual retry at the timeout", () => {
  jest.advanceTimersByTime(CONNECTION_TIMEOUT_MS);
  store.dispatch(reconnectRequested());
  jest.advanceTimersByTime(CONNECTION_TIMEOUT_MS);
  expect(getConnection().isReconnecting).toBe(false);
});

test("measures the offset of a wrong clock", async () => {
  fetchServerTime.mockResolvedValue(NOW + 3600000);
  reportReachability(true);
  await jest.advanceTimersByTimeAsync(0);
  expect(getConnection().clockOffset).toBe(3600000);
});
