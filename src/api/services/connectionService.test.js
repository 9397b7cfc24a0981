import { onSnapshot } from "firebase/firestore";
import { LISTENER_RETRY_DELAY_MS, watchServerReachability } from "./connectionService";

jest.mock("firebase/firestore", () => ({ onSnapshot: jest.fn(() => () => {}) }));
jest.mock("../firestoreReads", () => ({ getDocumentReference: jest.fn() }));

const failListener = () => onSnapshot.mock.lastCall[3](new Error("Permission denied."));

beforeEach(() => onSnapshot.mockClear());

test("listens again after an error ends the listener", () => {
  watchServerReachability(jest.fn());
  failListener();
  jest.advanceTimersByTime(LISTENER_RETRY_DELAY_MS);
  expect(onSnapshot).toHaveBeenCalledTimes(2);
});

test("does not listen again once it is stopped", () => {
  const stopWatching = watchServerReachability(jest.fn());
  failListener();
  stopWatching();
  jest.advanceTimersByTime(LISTENER_RETRY_DELAY_MS);
  expect(onSnapshot).toHaveBeenCalledTimes(1);
});
