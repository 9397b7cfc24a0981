import { endAuthSession, fetchClaims, watchAuthUserId } from "@api/services/sessionService";
import { buildProfile, NOW } from "@tests/app/support/builders";
import { createTestStore } from "@tests/app/support/createTestStore";
import { selectIsAdmin } from "../selectors";
import { connectionEstablished, connectionLost } from "../slices/connectionSlice";
import { resourceReceived } from "../slices/resourcesSlice";
import { authenticationFailed, authenticationStarted, signedOut } from "../slices/sessionSlice";
import monitorSession from "./monitorSession";

jest.mock("@api/services/sessionService");

const startMonitor = (storeOptions) => {
  const store = createTestStore(storeOptions);
  monitorSession(store);
  return {
    store,
    getSession: () => store.getState().session,
    deliverProfile: (data) => store.dispatch(resourceReceived({ key: "profile", data })),
    deliverAuthUserId: async (userId) => {
      watchAuthUserId.mock.lastCall[0](userId);
      await jest.runAllTimersAsync();
    },
  };
};

beforeEach(() => {
  jest.clearAllMocks();
  watchAuthUserId.mockReturnValue(() => {});
  fetchClaims.mockResolvedValue({ userId: "leyla", roleClaim: "guest", signedInAt: NOW });
});

test("signs in the user whom Auth restores without a cache", async () => {
  const { getSession, deliverAuthUserId } = startMonitor({ isSignedIn: false });
  await deliverAuthUserId("leyla");
  expect(getSession()).toMatchObject({ isSignedIn: true, userId: "leyla", roleClaim: "guest" });
});

test("marks the session as lost when Auth drops it", async () => {
  const { getSession, deliverAuthUserId } = startMonitor();
  await deliverAuthUserId(null);
  expect(getSession().endReason).toBe("lost");
});

test("keeps the session when the token cannot be refreshed", async () => {
  fetchClaims.mockRejectedValue(new Error("Network request failed."));
  const { getSession, deliverAuthUserId } = startMonitor();
  await deliverAuthUserId("leyla");
  expect(getSession().isSignedIn).toBe(true);
});

test("completes a sign-out that Auth has not finished", async () => {
  const { store, getSession, deliverAuthUserId } = startMonitor();
  store.dispatch(signedOut());
  await deliverAuthUserId("leyla");
  expect(getSession().isSignedIn).toBe(false);
  expect(endAuthSession).toHaveBeenCalledTimes(1);
});

test.each([
  ["is deleted", null],
  ["is disabled", buildProfile({ disabled: true })],
  ["has a later sessionsValidFrom", buildProfile({ sessionsValidFrom: NOW + 1000 })],
])("revokes the session when the profile %s", (_state, profile) => {
  const { getSession, deliverProfile } = startMonitor();
  deliverProfile(profile);
  expect(getSession().endReason).toBe("revoked");
});

test("does not revoke the session during the user's own password change", () => {
  const { store, getSession, deliverProfile } = startMonitor();
  store.dispatch(authenticationStarted());
  deliverProfile(buildProfile({ sessionsValidFrom: NOW + 1000 }));
  expect(getSession().isSignedIn).toBe(true);
});

test("refreshes the token when the user becomes an admin", async () => {
  fetchClaims.mockResolvedValue({ userId: "leyla", roleClaim: "admin", signedInAt: NOW });
  const { store, deliverProfile } = startMonitor();
  deliverProfile(buildProfile({ role: "admin" }));
  await jest.runAllTimersAsync();
  expect(selectIsAdmin(store.getState())).toBe(true);
});

test("repeats a failed token refresh on the next connection", async () => {
  fetchClaims.mockResolvedValue({ userId: "leyla", roleClaim: "admin", signedInAt: NOW });
  fetchClaims.mockRejectedValueOnce(new Error("Network request failed."));
  const { store, deliverProfile } = startMonitor();
  deliverProfile(buildProfile({ role: "admin" }));
  store.dispatch(connectionLost());
  store.dispatch(connectionEstablished());
  await jest.runAllTimersAsync();
  expect(selectIsAdmin(store.getState())).toBe(true);
});

test("marks the session as lost when Auth dropped it during a failed password change", async () => {
  const { store, getSession, deliverAuthUserId } = startMonitor();
  store.dispatch(authenticationStarted());
  await deliverAuthUserId(null);
  watchAuthUserId.mockImplementation((onChange) => {
    onChange(null);
    return () => {};
  });
  store.dispatch(authenticationFailed());
  expect(getSession().endReason).toBe("lost");
});
