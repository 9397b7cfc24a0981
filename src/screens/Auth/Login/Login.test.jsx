import { screen } from "@testing-library/react-native";
import { Linking } from "react-native";
import { startAuthSession } from "@api/services/sessionService";
import { sessionLost, sessionRevoked } from "@redux/slices/sessionSlice";
import { buildReservation } from "@tests/app/support/builders";
import { createTestStore } from "@tests/app/support/createTestStore";
import {
  mockFunctions,
  rejectAsUnreachable,
  rejectWithRefusal,
} from "@tests/app/support/mockFunctions";
import { LOADING, renderScreen } from "@tests/app/support/renderScreen";
import Login from "./Login";

jest.mock("@api/services/sessionService", () => ({
  ...jest.requireActual("@api/services/sessionService"),
  startAuthSession: jest.fn(async () => ({ userId: "leyla" })),
}));

const renderLogin = (options) => renderScreen(Login, { isSignedIn: false, ...options });

const renderAfterSessionEnd = (action) => {
  const store = createTestStore({ resources: { activeReservations: [buildReservation()] } });
  store.dispatch(action);
  return renderScreen(Login, { store });
};

const submitCredentials = async (user) => {
  await user.paste(screen.getByLabelText("Phone or username"), "leyla");
  await user.paste(screen.getByLabelText("Password"), "secret-password");
  await user.press(screen.getByRole("button", { name: "Sign in" }));
};

test("signs in with the entered credentials", async () => {
  const { createSession } = mockFunctions({ createSession: () => ({ customToken: "token" }) });
  const { user, store } = await renderLogin();
  await submitCredentials(user);
  expect(createSession).toHaveBeenCalledWith({
    loginIdentifier: "leyla",
    password: "secret-password",
  });
  expect(store.getState().session.userId).toBe("leyla");
});

test("does not persist the session when remember me is off", async () => {
  mockFunctions({ createSession: () => ({ customToken: "token" }) });
  const { user } = await renderLogin();
  await user.press(screen.getByRole("switch", { name: "Remember me" }));
  await submitCredentials(user);
  expect(startAuthSession).toHaveBeenLastCalledWith({ customToken: "token", rememberMe: false });
});

test("marks each empty field", async () => {
  const { user } = await renderLogin();
  await user.press(screen.getByRole("button", { name: "Sign in" }));
  expect(screen.getAllByText("Fill this in.")).toHaveLength(2);
});

test("shows the server's refusal inline", async () => {
  mockFunctions({ createSession: () => rejectWithRefusal("invalidCredentials", "Not right.") });
  const { user } = await renderLogin();
  await submitCredentials(user);
  expect(screen.getByText("Not right.")).toBeOnTheScreen();
});

test("says when the server is unreachable", async () => {
  mockFunctions({ createSession: rejectAsUnreachable });
  const { user } = await renderLogin({ isOffline: true });
  await submitCredentials(user);
  expect(screen.getByText(/couldn’t reach the club/)).toBeOnTheScreen();
});

test("locks the button while the request is pending", async () => {
  mockFunctions({ createSession: () => new Promise(() => {}) });
  const { user } = await renderLogin();
  await submitCredentials(user);
  expect(screen.getByRole("button", { name: "Sign in" })).toBeBusy();
});

test("calls the club's phone for help", async () => {
  const openUrl = jest.spyOn(Linking, "openURL").mockResolvedValue();
  const { user } = await renderLogin();
  await user.press(screen.getByRole("button", { name: "Call the club" }));
  expect(openUrl).toHaveBeenCalledWith("tel:+994124040404");
});

test("refers to the desk until the venue is loaded", async () => {
  await renderLogin({ resources: { venue: LOADING } });
  expect(screen.getByText(/Ask at the desk/)).toBeOnTheScreen();
});

test("explains a revoked session", async () => {
  await renderAfterSessionEnd(sessionRevoked());
  expect(screen.getByText("Your session has ended. Please sign in again.")).toBeOnTheScreen();
});

test("offers no entry code after a revocation", async () => {
  await renderAfterSessionEnd(sessionRevoked());
  expect(screen.queryByText("Show my entry code")).toBeNull();
});

test("opens the cached entry code after a lost session", async () => {
  const { user, getCurrentRoute } = await renderAfterSessionEnd(sessionLost());
  await user.press(screen.getByText("Show my entry code"));
  expect(getCurrentRoute()).toMatchObject({
    name: "EntryCode",
    params: { reservationId: "reservation-1" },
  });
});
