import { screen } from "@testing-library/react-native";
import { savePreferences } from "@api/services/accountService";
import { buildManagerProfile } from "@tests/app/support/builders";
import { mockFunctions, rejectWithRefusal } from "@tests/app/support/mockFunctions";
import { pressButtonsInOrder } from "@tests/app/support/pressButtonsInOrder";
import {
  advanceTime,
  FAILED,
  LOADING,
  renderScreen,
  SHEET_ANIMATION_MS,
} from "@tests/app/support/renderScreen";
import { createFakeAdapters } from "../../../../dev/fakes/createFakeAdapters";
import Profile from "./Profile";

jest.mock("@api/services/accountService", () => ({
  ...jest.requireActual("@api/services/accountService"),
  savePreferences: jest.fn(async () => {}),
}));
jest.mock("@api/services/sessionService", () => ({ endAuthSession: jest.fn() }));

const pressInSheet = async (user, name) => {
  await advanceTime(SHEET_ANIMATION_MS);
  await pressButtonsInOrder(user, [name]);
};

const renderWithPermission = (permission) => {
  const adapters = createFakeAdapters();
  adapters.notifier.setPermission(permission);
  return renderScreen(Profile, { adapters });
};

const getNotificationToggle = () => screen.getByRole("switch", { name: /Notifications/ });

const choosePhoto = async (pickPhoto) => {
  const adapters = createFakeAdapters({ imagePicker: { pickPhoto } });
  const { user } = await renderScreen(Profile, { adapters });
  await user.press(screen.getByRole("button", { name: "Change photo" }));
  await pressInSheet(user, "Choose a photo");
};

test("shows the member's name and phone", async () => {
  await renderScreen(Profile);
  expect(screen.getByText("Leyla Məmmədova")).toBeOnTheScreen();
  expect(screen.getByText("+994 50 123 45 67")).toBeOnTheScreen();
});

test("shows a skeleton while the profile loads", async () => {
  await renderScreen(Profile, { resources: { profile: LOADING } });
  expect(screen.getByLabelText("Loading")).toBeOnTheScreen();
});

test("keeps log out available when the profile fails to load", async () => {
  await renderScreen(Profile, { resources: { profile: FAILED } });
  expect(screen.getByRole("button", { name: "Retry" })).toBeOnTheScreen();
  expect(screen.getByText("Log out")).toBeOnTheScreen();
});

test("shows the offline tag", async () => {
  await renderScreen(Profile, { isOffline: true });
  expect(screen.getByText("Offline")).toBeOnTheScreen();
});

test("shows initials when there is no photo", async () => {
  await renderScreen(Profile);
  expect(screen.getByText("LM")).toBeOnTheScreen();
});

test("saves the chosen language", async () => {
  const { user } = await renderScreen(Profile);
  await user.press(screen.getByRole("tab", { name: "Русский" }));
  expect(savePreferences).toHaveBeenLastCalledWith("leyla", { language: "ru" });
});

test("turns notifications off at once", async () => {
  const { user } = await renderWithPermission("granted");
  await user.press(getNotificationToggle());
  expect(getNotificationToggle()).not.toBeChecked();
});

test("shows notifications as off until the permission is requested", async () => {
  await renderWithPermission("undetermined");
  expect(getNotificationToggle()).not.toBeChecked();
});

test("turning notifications on requests the permission", async () => {
  const { user, adapters } = await renderWithPermission("undetermined");
  await user.press(getNotificationToggle());
  expect(adapters.notifier.getState().permission).toBe("granted");
});

test("refers to the system settings when permission is denied", async () => {
  await renderWithPermission("denied");
  expect(screen.getByRole("button", { name: "Open settings" })).toBeOnTheScreen();
});

test("uploads the picked photo", async () => {
  const { setProfilePhoto } = mockFunctions({ setProfilePhoto: () => ({}) });
  await choosePhoto(async () => "jpeg-data");
  expect(setProfilePhoto).toHaveBeenCalledWith(
    expect.objectContaining({ photoBase64: "jpeg-data" }),
  );
});

test("shows why a photo is refused", async () => {
  mockFunctions({ setProfilePhoto: () => rejectWithRefusal("photoTooLarge", "Too large.") });
  await choosePhoto(async () => "jpeg-data");
  expect(screen.getByText("Too large.")).toBeOnTheScreen();
});

test("explains a denied photo permission", async () => {
  await choosePhoto(() => Promise.reject({ code: "permission" }));
  expect(screen.getByText(/Allow access to photos/)).toBeOnTheScreen();
});

test("signs out after confirmation", async () => {
  const { user, store } = await renderScreen(Profile);
  await user.press(screen.getByText("Log out"));
  await pressInSheet(user, "Yes, log out");
  expect(store.getState().session.isSignedIn).toBe(false);
});

test("does not offer deletion to root", async () => {
  const profile = buildManagerProfile({ username: "root" });
  await renderScreen(Profile, { resources: { profile } });
  expect(screen.queryByText("Delete account")).toBeNull();
});
