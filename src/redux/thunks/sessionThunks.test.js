import { startAuthSession } from "@api/services/sessionService";
import { NOW } from "@tests/app/support/builders";
import { createTestStore } from "@tests/app/support/createTestStore";
import { mockFunctions } from "@tests/app/support/mockFunctions";
import { changePassword, signOut } from "./sessionThunks";

jest.mock("@api/services/sessionService");

const REQUEST = { newPassword: "caspian-wind" };

beforeEach(() => {
  mockFunctions({ changePassword: () => ({ customToken: "token" }) });
  startAuthSession.mockResolvedValue({
    userId: "leyla",
    roleClaim: "guest",
    signedInAt: NOW + 1000,
  });
});

test("a password change replaces the session", async () => {
  const store = createTestStore();
  await store.dispatch(changePassword(REQUEST));
  expect(store.getState().session.signedInAt).toBe(NOW + 1000);
});

test("a user who signs out during a password change stays signed out", async () => {
  const store = createTestStore();
  await Promise.all([store.dispatch(changePassword(REQUEST)), store.dispatch(signOut())]);
  expect(store.getState().session.isSignedIn).toBe(false);
});
