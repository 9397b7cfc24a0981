import { screen } from "@testing-library/react-native";
import { Share } from "react-native";
import { getResourceKey } from "@redux/resourceKey";
import { buildManagerProfile, buildProfile } from "@tests/app/support/builders";
import { mockFunctions, rejectWithRefusal } from "@tests/app/support/mockFunctions";
import { FAILED, LOADING, renderScreen } from "@tests/app/support/renderScreen";
import MemberForm from "./MemberForm";

const renderNewMember = (options) =>
  renderScreen(MemberForm, { resources: { profile: buildManagerProfile() }, ...options });

const renderEditor = (member, { isRestricted, ...options } = {}) =>
  renderScreen(MemberForm, {
    params: { userId: "leyla" },
    resources: {
      profile: buildManagerProfile({ isRestricted }),
      [getResourceKey("profile", { userId: "leyla" })]: member,
    },
    ...options,
  });

const submitNewMember = async (respond, phone = "050 765 43 21") => {
  const { createMember } = mockFunctions({ createMember: respond });
  const view = await renderNewMember();
  await view.user.paste(screen.getByLabelText("Full name"), "Rəşad Hüseynov");
  await view.user.paste(screen.getByLabelText("Phone"), phone);
  await view.user.press(screen.getByRole("button", { name: "Create member" }));
  return { ...view, createMember };
};

const respondWithPassword = () => ({ userId: "rashad", temporaryPassword: "wind-4821" });

const refusePhone = () =>
  rejectWithRefusal("phoneTaken", "Taken.", { fieldPath: "phone", userId: "leyla" });

test("creates a member with a normalized phone", async () => {
  const { createMember } = await submitNewMember(respondWithPassword);
  expect(createMember.mock.calls[0][0]).toMatchObject({
    displayName: "Rəşad Hüseynov",
    phone: "+994507654321",
    username: null,
  });
});

test("marks an invalid phone", async () => {
  await submitNewMember(respondWithPassword, "050 12");
  expect(screen.getByRole("alert")).toHaveTextContent("Enter a number like 050 123 45 67");
});

test("shows the temporary password", async () => {
  await submitNewMember(respondWithPassword);
  expect(screen.getByText("wind-4821")).toBeOnTheScreen();
});

test("sends the temporary password through the share sheet", async () => {
  const share = jest.spyOn(Share, "share").mockResolvedValue({});
  const { user } = await submitNewMember(respondWithPassword);
  await user.press(screen.getByRole("button", { name: "Send the password" }));
  expect(share.mock.lastCall[0].message).toContain(
    "Phone: +994 50 765 43 21\nTemporary password: wind-4821",
  );
});

test("offers nothing to share when a replay returns no password", async () => {
  await submitNewMember(() => ({ userId: "rashad", temporaryPassword: null }));
  expect(screen.getByText(/already in use/)).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: "Send the password" })).toBeNull();
});

test("shows a taken phone's refusal at its field", async () => {
  await submitNewMember(refusePhone);
  expect(screen.getByLabelText("Phone")).toHaveProp("accessibilityHint", "Taken.");
});

test("opens the member who holds a taken phone", async () => {
  const { user, getCurrentRoute } = await submitNewMember(refusePhone);
  await user.press(screen.getByRole("button", { name: "Open member" }));
  expect(getCurrentRoute()).toMatchObject({ name: "MemberDetail", params: { userId: "leyla" } });
});

test("asks before discarding typed text", async () => {
  const { user } = await renderNewMember();
  await user.paste(screen.getByLabelText("Full name"), "Rəşad");
  await user.press(screen.getByRole("button", { name: "Back" }));
  expect(screen.getByText("Discard your changes?")).toBeOnTheScreen();
});

test("cannot create a member offline", async () => {
  await renderNewMember({ isOffline: true });
  expect(screen.getByRole("button", { name: "Create member" })).toBeDisabled();
});

test("saves an edited name with the other fields unchanged", async () => {
  const { updateMember } = mockFunctions({ updateMember: () => ({}) });
  const { user } = await renderEditor(buildProfile());
  await user.paste(screen.getByLabelText("Full name"), "Leyla Əliyeva");
  await user.press(screen.getByRole("button", { name: "Save" }));
  expect(updateMember.mock.calls[0][0]).toMatchObject({
    userId: "leyla",
    displayName: "Leyla Əliyeva",
    phone: "+994501234567",
    username: "leyla",
  });
});

test("does not let a restricted admin edit", async () => {
  await renderEditor(buildProfile(), { isRestricted: true });
  expect(screen.getByText("Managers only")).toBeOnTheScreen();
});

test("says when the account is deleted", async () => {
  await renderEditor(null);
  expect(screen.getByText("This account is gone")).toBeOnTheScreen();
});

test("shows a skeleton while loading", async () => {
  await renderEditor(LOADING);
  expect(screen.getByLabelText("Loading")).toBeOnTheScreen();
});

test("says when loading fails", async () => {
  await renderEditor(FAILED);
  expect(screen.getByText("That didn’t load")).toBeOnTheScreen();
});

test("says when it is offline with nothing loaded", async () => {
  await renderEditor(LOADING, { isOffline: true });
  expect(screen.getByText("No connection")).toBeOnTheScreen();
});
