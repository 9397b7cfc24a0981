import { act, screen } from "@testing-library/react-native";
import { mockFunctions, rejectWithRefusal } from "@tests/app/support/mockFunctions";
import { renderScreen } from "@tests/app/support/renderScreen";
import ChangePassword from "./ChangePassword";

jest.mock("@api/services/sessionService", () => ({
  startAuthSession: async () => ({ userId: "leyla" }),
}));

const getSaveButton = () => screen.getByRole("button", { name: "Save password" });

const submitPasswords = async (user, newPassword, repeatedPassword = newPassword) => {
  await user.paste(screen.getByLabelText("Current password"), "old-password");
  await user.paste(screen.getByLabelText("New password"), newPassword);
  await user.paste(screen.getByLabelText("Repeat the new password"), repeatedPassword);
  await user.press(getSaveButton());
};

test("closes once the password is changed", async () => {
  mockFunctions({ changePassword: () => ({ customToken: "token" }) });
  const { user, getCurrentRoute } = await renderScreen(ChangePassword);
  await submitPasswords(user, "new-password");
  expect(getCurrentRoute().name).toBe("Previous");
});

test("refuses a password of 7 characters", async () => {
  const { user } = await renderScreen(ChangePassword);
  await submitPasswords(user, "1234567");
  expect(screen.getByRole("alert")).toHaveTextContent("At least 8 characters.");
});

test("refuses a repetition that differs", async () => {
  const { user } = await renderScreen(ChangePassword);
  await submitPasswords(user, "new-password", "new-passwort");
  expect(screen.getByText("The passwords don’t match.")).toBeOnTheScreen();
});

test("shows the server's refusal", async () => {
  mockFunctions({ changePassword: () => rejectWithRefusal("wrongPassword", "Not right.") });
  const { user } = await renderScreen(ChangePassword);
  await submitPasswords(user, "new-password");
  expect(screen.getByText("Not right.")).toBeOnTheScreen();
});

test("locks the button while the request is pending", async () => {
  mockFunctions({ changePassword: () => new Promise(() => {}) });
  const { user } = await renderScreen(ChangePassword);
  await submitPasswords(user, "new-password");
  expect(getSaveButton()).toBeBusy();
});

test("disables saving while offline", async () => {
  await renderScreen(ChangePassword, { isOffline: true });
  expect(getSaveButton()).toBeDisabled();
});

test("a late response closes no other screen", async () => {
  let resolveRequest;
  const response = new Promise((resolve) => {
    resolveRequest = resolve;
  });
  mockFunctions({ changePassword: () => response });
  const { user, navigation, getCurrentRoute } = await renderScreen(ChangePassword);
  await submitPasswords(user, "new-password");
  await user.press(screen.getByRole("button", { name: "Back" }));
  await act(async () => navigation.navigate("Venue"));

  await act(async () => resolveRequest({ customToken: "token" }));

  expect(getCurrentRoute().name).toBe("Venue");
});
