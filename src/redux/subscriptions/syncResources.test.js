import { createTestStore } from "@tests/app/support/createTestStore";
import { connectionLost, foregroundChanged, reconnectRequested } from "../slices/connectionSlice";
import { resourceReleased, resourceRequested } from "../slices/resourceRequestsSlice";
import { signedIn, signedOut } from "../slices/sessionSlice";
import syncResources from "./syncResources";

const mockOpenListeners = new Set();

jest.mock("../resourceDefinitions", () => {
  const defineResource = (name, options) => ({
    ...options,
    subscribe: (params, observer) => {
      const listener = { name, params, observer };
      mockOpenListeners.add(listener);
      return () => mockOpenListeners.delete(listener);
    },
  });
  return {
    venue: defineResource("venue", { isResident: true, isPublic: true }),
    profile: defineResource("profile", { isResident: true }),
    reservation: defineResource("reservation"),
    polledFloor: defineResource("polledFloor", { isPolled: true }),
  };
});

const findListeners = (name) => [...mockOpenListeners].filter((listener) => listener.name === name);

let store;
let stopSyncing;

const requestResource = (name, options) =>
  store.dispatch(resourceRequested({ requestId: "first", key: name, name, ...options }));

beforeEach(() => {
  store = createTestStore();
  stopSyncing = syncResources(store);
});

afterEach(() => stopSyncing());

test("keeps only public listeners after a sign-out", () => {
  store.dispatch(signedOut());
  expect([...mockOpenListeners].map(({ name }) => name)).toEqual(["venue"]);
});

test("restarts private listeners for the next user", () => {
  store.dispatch(signedIn({ userId: "ilqar" }));
  expect(findListeners("profile").map(({ params }) => params.userId)).toEqual(["ilqar"]);
});

test("shares one listener between two requests", () => {
  requestResource("reservation");
  requestResource("reservation", { requestId: "second" });
  expect(findListeners("reservation")).toHaveLength(1);
});

test("closes the listener and discards its data after the last release", () => {
  requestResource("reservation");
  findListeners("reservation")[0].observer.onData({ id: "reservation-1" });
  store.dispatch(resourceReleased("first"));
  expect(findListeners("reservation")).toHaveLength(0);
  expect(store.getState().resources.reservation).toBeUndefined();
});

test("keeps the data of a paused request without its listener", () => {
  requestResource("polledFloor");
  findListeners("polledFloor")[0].observer.onData({ tables: [] });
  requestResource("polledFloor", { isPaused: true });
  expect(findListeners("polledFloor")).toHaveLength(0);
  expect(store.getState().resources.polledFloor.data).toEqual({ tables: [] });
});

test.each([
  ["in the background", foregroundChanged(false)],
  ["offline", connectionLost()],
])("does not poll %s", (_state, action) => {
  requestResource("polledFloor");
  store.dispatch(action);
  expect(findListeners("polledFloor")).toHaveLength(0);
});

test("keeps the loaded data when a listener fails", () => {
  findListeners("profile")[0].observer.onError({ kind: "unexpected" });
  expect(store.getState().resources.profile.data.id).toBe("leyla");
});

test("restarts a failed listener on retry", () => {
  const [failedListener] = findListeners("profile");
  failedListener.observer.onError({ kind: "unexpected" });
  store.dispatch(reconnectRequested());
  expect(findListeners("profile")).toHaveLength(1);
  expect(mockOpenListeners.has(failedListener)).toBe(false);
});

test("leaves no listener open when it is stopped", () => {
  stopSyncing();
  expect(mockOpenListeners.size).toBe(0);
});
