import { screen } from "@testing-library/react-native";
import { mockFunctions } from "@tests/app/support/mockFunctions";
import { renderScreen } from "@tests/app/support/renderScreen";
import ChoosePassword from "./ChoosePassword";

jest.mock("@api/services/sessionService", () => ({
  startAuthSession: async () => ({ userId: "leyla" }),
  endAuthSession: jest.fn(),
}));

test("sends the new password without asking for the temporary one", async () => {
  const { changePassword } = mockFunctions({ changePassword: () => ({ customToken: "token" }) });
  const { user } = await renderScreen(ChoosePassword);
  await user.paste(screen.getByLabelText("New password"), "new-password");
  await user.paste(screen.getByLabelText("Repeat the new password"), "new-password");
  await user.press(screen.getByRole("button", { name: "Save password" }));
  expect(changePassword).toHaveBeenCalledWith({
    newPassword: "new-password",
    clientRequestId: expect.any(String),
  });
});

test("lets the member log out instead", async () => {
  const { user, store } = await renderScreen(ChoosePassword);
  await user.press(screen.getByRole("button", { name: "Log out" }));
  expect(store.getState().session.isSignedIn).toBe(false);
});
